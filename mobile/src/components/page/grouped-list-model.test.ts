import { expect, test } from 'vitest';
import { flattenGroups } from './grouped-list-model';

const add = { title: 'Add goal', onPress() {} };

test('only the outer rows of a group take its corners', () => {
  expect(flattenGroups([{ key: 'week', title: 'This week', items: ['a', 'b', 'c'] }])).toMatchObject([
    { kind: 'label' },
    { item: 'a', isFirst: true, isLast: false },
    { item: 'b', isFirst: false, isLast: false },
    { item: 'c', isFirst: false, isLast: true },
  ]);
});

test('an add row takes the bottom corners from the last item', () => {
  expect(flattenGroups([{ key: 'goals', items: ['a'], add }])).toMatchObject([
    { item: 'a', isLast: false },
    { kind: 'add', isFirst: false, isLast: true },
  ]);
});

test('an add row without items is a whole card', () => {
  expect(flattenGroups([{ key: 'goals', items: [], add }])).toMatchObject([
    { kind: 'add', isFirst: true, isLast: true },
  ]);
});

test('an empty group has no label', () => {
  expect(flattenGroups([{ key: 'hidden', title: 'Hidden events', items: [] }])).toEqual([]);
});
