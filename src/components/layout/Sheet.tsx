import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { useOverlay } from '@/src/hooks/useOverlay';
import { Label, RoundButton } from '../core';
import { Scrim } from './Scrim';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const MOTION = { duration: 180 };

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet, open for as long as it is mounted. Its content has no navigation context. */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useOverlay(onClose);
  return (
    <Portal>
      <Scrim title={title} onClose={onClose}>
        <View style={styles.column}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            topInset={insets.top + SPACE.xxl}
            animationConfigs={MOTION}
            handleComponent={null}
            backgroundComponent={Background}
            onClose={onClose}
          >
            <BottomSheetScrollView
              contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.md }}
            >
              <View style={styles.grip} />
              <View style={styles.header}>
                <Label role="heading" kind="heading" style={styles.title}>
                  {title}
                </Label>
                <RoundButton look="bare" icon={X} label={t('common.close')} onPress={onClose} />
              </View>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </Scrim>
    </Portal>
  );
}

const useStyles = makeStyles((colors) => ({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  grip: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingRight: 6 },
  title: { flex: 1 },
}));
