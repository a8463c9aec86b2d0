import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Dialog } from '@/src/components/layout';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles, useLook } from '@/src/hooks/useLook';
import type { Restore } from '../hooks/useRestore';
import { ReplaceDialog } from './ReplaceDialog';

const stayOpen = (): void => undefined;

export function RestoreDialogs({ step, cancel, confirm }: Restore): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useLook();
  const styles = useStyles();
  if (!step) return null;
  if (step.name === 'asking')
    return <ReplaceDialog {...step} onCancel={cancel} onConfirm={() => confirm(step.content)} />;

  const title = t(`backup.${step.name}`);
  return (
    <Dialog title={title} onClose={stayOpen}>
      {step.name === 'checking' ? (
        <ActivityIndicator aria-label={title} color={colors.accent} />
      ) : (
        <View
          role="progressbar"
          aria-label={title}
          aria-valuenow={Math.round(100 * step.share)}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${100 * step.share}%` }]} />
        </View>
      )}
    </Dialog>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.sunken },
  done: { height: SPACE.sm, backgroundColor: colors.graph },
}));
