import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, radius, space } from '@/theme/tokens';
import { ListBody, type ListFrameProps } from './body';
import { Divider, IsOnCardContext } from './card';
import { flattenGroups, type ListEntry, type ListGroup } from './grouped-list-model';
import { AddRow } from './row';
import { RowBoundary } from './row-boundary';
import { Section, type SectionProps } from './section';

export type Group<Item> = ListGroup<Item> & Pick<SectionProps, 'end' | 'isCurrent'>;

interface Props<Item> extends ListFrameProps {
  /** A group with no items and no `add` row is left out. */
  groups: readonly Group<Item>[];
  /** Unique within a group. */
  getKey(item: Item): string;
  /** Returns a `Row` or a `RowFrame`. Rows are recycled: keep their state in FlashList's `useRecyclingState`. */
  renderRow(item: Item): ReactNode;
}

/** Calls `renderRow` under the row's error boundary. */
function ItemRow<Item>({ item, renderRow }: { item: Item } & Pick<Props<Item>, 'renderRow'>): ReactNode {
  return renderRow(item);
}

/** A page's content when it grows with the family's data: labelled cards of rows, of which only those in view are drawn. */
export function GroupedList<Item>({ groups, getKey, renderRow, ...frame }: Props<Item>): ReactNode {
  const renderEntry = (entry: ListEntry<Item, Group<Item>>): ReactNode => {
    const { title = '', end, isCurrent, add } = entry.group;
    if (entry.kind === 'label') {
      return (
        <View style={styles.spaced}>
          <Section title={title} end={end} isCurrent={isCurrent} />
        </View>
      );
    }
    return (
      <View style={[styles.slice, entry.isFirst && styles.first, entry.isLast && [styles.last, styles.spaced]]}>
        <View style={entry.isFirst && styles.withoutDivider}>
          <IsOnCardContext value>
            <RowBoundary>
              {entry.kind === 'row' ? <ItemRow item={entry.item} renderRow={renderRow} /> : add && <AddRow {...add} />}
            </RowBoundary>
          </IsOnCardContext>
          <Divider />
        </View>
      </View>
    );
  };
  return (
    <ListBody
      {...frame}
      items={flattenGroups<Item, Group<Item>>(groups)}
      gap={0}
      getKey={(entry) => `${entry.group.key}/${entry.kind}/${entry.kind === 'row' ? getKey(entry.item) : ''}`}
      getItemType={(entry) => entry.kind}
      render={renderEntry}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: space.card },
  slice: { backgroundColor: color.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  withoutDivider: { marginTop: -1 },
});
