import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/src/constants/tokens';
import { CardSlice, Label } from '../core';
import { LIST_SETTINGS } from './listSettings';

export interface RowGroup<Row> {
  title?: string;
  rows: readonly Row[];
}

type Line<Row> = string | { row: Row; first: boolean; last: boolean };

export type GroupedListHandle<Row> = FlashListRef<Line<Row>>;

interface Props<Row> {
  ref?: Ref<GroupedListHandle<Row>>;
  groups: readonly RowGroup<Row>[];
  renderRow: (row: Row) => ReactNode;
  /** Stands above the groups, and scrolls with them. */
  head?: ReactNode;
  onEndReached?: () => void;
}

function linesOf<Row>({ title, rows }: RowGroup<Row>): Line<Row>[] {
  const lines = rows.map((row, index) => ({
    row,
    first: index === 0,
    last: index === rows.length - 1,
  }));
  return title === undefined || rows.length === 0 ? lines : [title, ...lines];
}

/** A virtualised list of titled cards. A group without rows is left out. */
export function GroupedList<Row>({ groups, renderRow, head, ...list }: Props<Row>): ReactElement {
  return (
    <FlashList
      {...list}
      tabIndex={0}
      data={groups.flatMap(linesOf)}
      getItemType={(line) => typeof line}
      {...LIST_SETTINGS}
      contentContainerStyle={styles.content}
      ListHeaderComponent={head ? <View style={styles.head}>{head}</View> : null}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? (
          <Label role="heading" aria-level={2} kind="label" tone="muted" style={styles.title}>
            {line}
          </Label>
        ) : (
          <CardSlice first={line.first} last={line.last}>
            {renderRow(line.row)}
          </CardSlice>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  head: {
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  title: { paddingHorizontal: SPACE.lg + SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
