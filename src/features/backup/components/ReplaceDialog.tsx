import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Callout, Label } from '@/src/components/core';
import { ButtonRow, Dialog } from '@/src/components/layout';
import { RADIUS, SPACE } from '@/src/constants/tokens';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';
import { useMakeBackup } from '../hooks/useMakeBackup';
import type { RestoreProposal } from '../hooks/useRestore';

interface Props extends RestoreProposal {
  onCancel: () => void;
  onConfirm: () => void;
}

/** The backup's date and counts, beside what it will replace. */
export function ReplaceDialog({ content, present, onCancel, onConfirm }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formats } = useServices();
  const { making, make } = useMakeBackup();
  const written = (count: number): string => formats.amount(BigInt(count * 100));
  const rows = [
    ['', t('backup.here'), t('backup.inFile')],
    ...(['tabs', 'items', 'history'] as const).map((kind) => [
      t(`backup.counts.${kind}`),
      present ? written(present[kind]) : '—',
      written(content[kind].length),
    ]),
  ];

  return (
    <Dialog title={t('backup.replaceTitle')} onClose={onCancel}>
      <Label tone="muted">
        {t('backup.replaceMessage', {
          day: formats.date(content.exportedAt),
          time: formats.time(content.exportedAt),
        })}
      </Label>
      <View style={styles.table}>
        {rows.map(([name, here, inFile]) => (
          <View key={name} accessible style={styles.row}>
            <Label kind="caption" style={styles.name}>
              {name}
            </Label>
            <Label kind="caption" tone="muted" style={styles.count}>
              {here}
            </Label>
            <Label kind="label" style={styles.count}>
              {inFile}
            </Label>
          </View>
        ))}
      </View>
      {!present && <Callout text={t('backup.setAside')} />}
      {present && present.items > 0 && (
        <Button
          look="plain"
          label={t(making ? 'backup.making' : 'backup.makeFirst')}
          disabled={making}
          onPress={make}
        />
      )}
      <ButtonRow>
        <Button look="quiet" label={t('common.cancel')} onPress={onCancel} />
        <Button
          testID="confirm"
          look="danger"
          label={t('backup.replace')}
          disabled={making}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}

const useStyles = makeStyles((colors) => ({
  table: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.sunken,
  },
  row: { flexDirection: 'row', alignItems: 'baseline' },
  name: { flex: 1 },
  count: { flex: 1.2, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
