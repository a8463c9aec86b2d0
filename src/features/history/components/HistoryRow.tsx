import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spokenActions } from '@/src/components/common';
import { Figure, Label, Tag, toneOfAmount, toneOfChange, Touchable } from '@/src/components/core';
import { Split } from '@/src/components/layout';
import { LONG_PRESS_MS, SPACE } from '@/src/constants/tokens';
import { differenceOf } from '@/src/domain/book/entries';
import type { EntryLine } from '@/src/domain/book/model';
import { makeStyles } from '@/src/hooks/useLook';
import { useServices } from '@/src/hooks/useServices';

interface Props {
  entry: EntryLine;
  symbol: string;
  future: boolean;
  /** It was long-pressed, and shows its difference. */
  held: boolean;
  onHold: () => void;
  onPress: () => void;
}

export function HistoryRow({ entry, symbol, future, held, onHold, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formats } = useServices();
  const difference = differenceOf(entry);
  return (
    <Touchable
      testID="history-entry"
      delayLongPress={LONG_PRESS_MS}
      onLongPress={onHold}
      onPress={onPress}
      style={styles.row}
      {...spokenActions({ [t('history.showDifference')]: onHold })}
    >
      <Split
        end={
          <Figure tone={toneOfAmount(entry.amount)} text={formats.amount(entry.amount, symbol)} />
        }
      >
        <Label>{formats.date(entry.recordedAt)}</Label>
      </Split>
      <Split end={future && <Tag tone="warning" text={t('history.future')} />}>
        <Label kind="caption" tone="muted">
          {[formats.time(entry.recordedAt), entry.comment].filter(Boolean).join(' · ')}
        </Label>
      </Split>
      {held && (
        <View aria-live="polite" style={styles.difference}>
          <Split
            end={
              difference !== null && (
                <Figure tone={toneOfChange(difference)} text={formats.change(difference)} />
              )
            }
          >
            <Label kind="caption">
              {t(difference === null ? 'history.firstEntry' : 'history.difference')}
            </Label>
          </Split>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: 10, userSelect: 'none' },
  difference: {
    marginTop: SPACE.xs,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.sunken,
  },
}));
