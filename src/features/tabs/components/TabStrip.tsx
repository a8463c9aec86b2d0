import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { indexAt, LiftedRow, ReorderSlot, spanAt, useReorder } from '@/src/components/reorder';
import { DOUBLE_TAP_MS, SPACE } from '@/src/constants/tokens';
import { reorderTab } from '@/src/domain/actions/tabs';
import { colorIndexOf } from '@/src/domain/book/lookup';
import { FAVORITES, type Tab } from '@/src/domain/book/model';
import { useAction } from '@/src/hooks/useAction';
import { useDoubleTap } from '@/src/hooks/useDoubleTap';
import { useStripTrack } from '../hooks/useStripTrack';
import { AddTabButton } from './AddTabButton';
import { FavoritesChip } from './FavoritesChip';
import { TabChip, type TabChipEvents } from './TabChip';

interface Props {
  tabs: Tab[];
  openTabId: string | null;
  onOpen: (tabId: string) => void;
  onEdit: (tabId: string) => void;
}

export function TabStrip({ tabs, openTabId, onOpen, onEdit }: Props): ReactElement {
  const act = useAction();
  const { track, scrollProps, measure, reveal } = useStripTrack(tabs);
  const move = (tab: Tab, to: number): Promise<unknown> => act(reorderTab, tab.id, to);
  const { gesture, lifted, liftedPosition, shiftOf } = useReorder({
    axis: 'x',
    rows: tabs,
    track,
    onReorder: move,
  });
  const doubleTap = useDoubleTap(({ x }) => {
    const tab = spanAt(track, x) && tabs[indexAt(track, x)];
    if (tab) onEdit(tab.id);
  });
  const on: TabChipEvents = {
    open: onOpen,
    edit: onEdit,
    step: (tab, by) => move(tab, Math.max(0, tabs.indexOf(tab) + by)),
    measure,
  };

  const revealOpenTab = useEffectEvent(() => reveal(openTabId));
  useEffect(() => {
    // It waits, so that the tab does not slide from under the second tap of a double tap.
    const timer = setTimeout(revealOpenTab, 2 * DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [openTabId]);

  const chip = (tab: Tab): ReactElement => (
    <TabChip
      tab={tab}
      colorIndex={colorIndexOf(tabs, tab.id)}
      selected={tab.id === openTabId}
      on={on}
    />
  );

  return (
    <View style={styles.strip}>
      <View role="tablist" style={styles.tabs}>
        <FavoritesChip selected={openTabId === FAVORITES} onPress={() => onOpen(FAVORITES)} />
        <GestureDetector gesture={Gesture.Race(gesture, doubleTap)} touchAction="pan-x">
          <View collapsable={false} style={styles.window}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} {...scrollProps}>
              {tabs.map((tab, index) => (
                <ReorderSlot key={tab.id} axis="x" shift={shiftOf(index)} vacant={tab === lifted}>
                  {chip(tab)}
                </ReorderSlot>
              ))}
            </ScrollView>
            {lifted && (
              <LiftedRow axis="x" position={liftedPosition}>
                {chip(lifted)}
              </LiftedRow>
            )}
          </View>
        </GestureDetector>
      </View>
      <AddTabButton />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.lg },
  tabs: { flex: 1, flexDirection: 'row' },
  window: { flex: 1, overflow: 'hidden' },
});
