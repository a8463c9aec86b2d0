import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceSheet } from '@/src/components/common';
import { Figure, LinkRow, TickRow } from '@/src/components/core';
import { Sheet } from '@/src/components/layout';
import { changeSettings } from '@/src/domain/actions/settings';
import { hasTab } from '@/src/domain/book/lookup';
import { FAVORITES } from '@/src/domain/book/model';
import { TOTAL_MODES, type TotalMode } from '@/src/domain/book/settings';
import { summarizeTotal } from '@/src/domain/book/totals';
import { useAction } from '@/src/hooks/useAction';
import { useBook } from '@/src/hooks/useBook';
import { makeStyles } from '@/src/hooks/useLook';
import { useShownAmounts } from '@/src/hooks/useShownAmounts';
import { useTabName } from '@/src/hooks/useTabName';
import { useTotalLabel } from '../hooks/useTotal';

const SIDES = [
  { place: 0, title: 'total.firstTab', unpinned: 'total.openTab' },
  { place: 1, title: 'total.secondTab', unpinned: 'total.firstOtherTab' },
] as const;

type Side = (typeof SIDES)[number];

interface Props {
  openTabId: string | null;
  onClose: () => void;
}

/** The eight modes, each with its figure, and the two tabs that they compare. */
export function TotalModeSheet({ openTabId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { book } = useBook();
  const act = useAction();
  const shown = useShownAmounts();
  const labelOf = useTotalLabel();
  const tabName = useTabName();
  const [pinning, setPinning] = useState<Side | null>(null);
  const { compareTabIds, totalMode } = book.settings;
  const pinOf = ({ place }: Side): string | null =>
    hasTab(book, compareTabIds[place]) ? compareTabIds[place] : null;
  const pinName = (side: Side, tabId: string | null): string =>
    tabId === null ? t(side.unpinned) : tabName(tabId);

  function pin({ place }: Side, tabId: string | null): void {
    const [first, second] = compareTabIds;
    void act(changeSettings, { compareTabIds: place === 0 ? [tabId, second] : [first, tabId] });
  }

  function choose(mode: TotalMode): void {
    onClose();
    void act(changeSettings, { totalMode: mode });
  }

  if (pinning) {
    return (
      <ChoiceSheet
        title={t(pinning.title)}
        values={[null, FAVORITES, ...book.tabs.map((tab) => tab.id)]}
        value={pinOf(pinning)}
        labelOf={(tabId) => pinName(pinning, tabId)}
        onChange={(tabId) => pin(pinning, tabId)}
        onClose={() => setPinning(null)}
      />
    );
  }
  return (
    <Sheet title={t('total.sheetTitle')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('total.sheetTitle')} style={styles.modes}>
        {TOTAL_MODES.map((mode) => {
          const summary = summarizeTotal(book, openTabId, mode);
          const { amount, currencySymbol } = summary.sum;
          return (
            <TickRow
              key={mode}
              title={labelOf(summary)}
              checked={mode === totalMode}
              onPress={() => choose(mode)}
              figure={<Figure kind="label" text={shown.amount(amount, currencySymbol)} />}
            />
          );
        })}
      </View>
      {SIDES.map((side) => (
        <LinkRow
          key={side.place}
          title={t(side.title)}
          hint={pinName(side, pinOf(side))}
          onPress={() => setPinning(side)}
        />
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  modes: { borderBottomWidth: 1, borderBottomColor: colors.line },
}));
