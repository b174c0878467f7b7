export interface ListGroup<Item> {
  key: string;
  /** The section label. A group without one is only a card. */
  title?: string;
  items: readonly Item[];
  /** The orange row that ends the card. */
  add?: { title: string; label?: string; onPress(): void };
}

export type ListEntry<Item, Group> =
  | { kind: 'label'; group: Group }
  | { kind: 'add'; group: Group; isFirst: boolean; isLast: true }
  | { kind: 'row'; group: Group; item: Item; isFirst: boolean; isLast: boolean };

/** Flattens groups into list entries. `isFirst` and `isLast` mark the rows that take the card's rounded corners. */
export function flattenGroups<Item, Group extends ListGroup<Item>>(groups: readonly Group[]): ListEntry<Item, Group>[] {
  const entries: ListEntry<Item, Group>[] = [];
  for (const group of groups) {
    const { title, items, add } = group;
    if (items.length === 0 && !add) continue;
    if (title) entries.push({ kind: 'label', group });
    const lastIndex = add ? -1 : items.length - 1;
    items.forEach((item, index) => {
      entries.push({ kind: 'row', group, item, isFirst: index === 0, isLast: index === lastIndex });
    });
    if (add) entries.push({ kind: 'add', group, isFirst: items.length === 0, isLast: true });
  }
  return entries;
}
