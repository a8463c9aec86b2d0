import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountLines, spokenActions } from '@/src/components/common';
import { Figure, Label, Tag, toneOfChange, Touchable, Split } from '@/src/components/core';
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
      {...spokenActions([t('history.showDifference'), onHold])}
    >
      <AmountLines
        title={formats.date(entry.recordedAt)}
        value={{ amount: entry.amount, currencySymbol: symbol }}
        notes={[formats.time(entry.recordedAt), entry.comment]}
        aside={future && <Tag tone="warning" text={t('history.future')} />}
      />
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
  difference: {
    marginHorizontal: SPACE.lg,
    marginBottom: 10,
    padding: 10,
    borderRadius: 10,
    backgroundColor: colors.sunken,
  },
}));
