import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spokenActions, SwipeRow } from '@/src/components/common';
import { Figure, Label, toneOfAmount, toneOfChange, Touchable, Split } from '@/src/components/core';
import { SPACE } from '@/src/constants/tokens';
import { ZERO } from '@/src/domain/amounts/cents';
import type { Extent } from '@/src/domain/amounts/scale';
import { differenceOf } from '@/src/domain/book/entries';
import type { Item } from '@/src/domain/book/model';
import type { Instant } from '@/src/domain/time';
import { useSetting } from '@/src/hooks/useBook';
import { useShownAmounts } from '@/src/hooks/useShownAmounts';
import type { RowEvents } from '../hooks/useBalances';
import { useOneOrTwoTaps } from '../hooks/useOneOrTwoTaps';
import { InlineBar } from './InlineBar';
import { ItemDetails } from './ItemDetails';
import { MarkButton } from './MarkButton';

interface Props {
  item: Item;
  counted: boolean;
  inFavorites: boolean;
  today: Instant;
  /** The range of the inline graphs, if they are on. */
  extent: Extent | null;
  on: RowEvents;
}

export const ItemRow = memo(function ItemRow({
  item,
  counted,
  inFavorites,
  today,
  extent,
  on,
}: Props): ReactElement {
  const { t } = useTranslation();
  const shown = useShownAmounts();
  const jumps = useSetting('doubleTapToJump') && inFavorites;
  const press = useOneOrTwoTaps(() => on.edit(item), jumps ? () => on.goToTab(item) : null);
  const change = shown.hidden ? null : differenceOf(item);

  return (
    <SwipeRow onSwipe={() => on.openActions(item)}>
      <View testID="item-row" style={styles.row}>
        <MarkButton item={item} on={on} />
        <Touchable
          onPress={press}
          style={styles.body}
          {...spokenActions(
            [t('main.actions'), () => on.openActions(item)],
            inFavorites && [t('main.goToTab'), () => on.goToTab(item)],
          )}
        >
          <Split
            end={
              <Figure
                testID="item-amount"
                tone={counted ? toneOfAmount(shown.hidden ? ZERO : item.amount) : 'muted'}
                text={shown.amount(item.amount, item.currencySymbol)}
              />
            }
          >
            <Label numberOfLines={2} tone={counted ? 'text' : 'muted'}>
              {item.name}
            </Label>
          </Split>
          <Split
            end={
              change !== null && (
                <Figure kind="caption" tone={toneOfChange(change)} text={shown.change(change)} />
              )
            }
          >
            <ItemDetails item={item} counted={counted} inFavorites={inFavorites} today={today} />
          </Split>
          {extent && !shown.hidden && <InlineBar amount={item.amount} extent={extent} />}
        </Touchable>
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingRight: SPACE.lg,
  },
});
