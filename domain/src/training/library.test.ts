import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { CATALOGUE } from '../skills/catalogue';
import { DIAGRAM_HEIGHT, DIAGRAM_WIDTH, parsePoints } from './diagram';
import type { Drill } from './drill';
import { BUNDLED_DRILLS, isWarmUp, listSkillDrills } from './library';

/** These take a header, or a team and a referee. */
const UNPRACTICABLE_SKILL_IDS = [
  'heading-technique',
  'defensive-headers',
  'attacking-headers',
  'safe-challenges',
  'sportsmanship',
];

const listOffenders = (isOffender: (drill: Drill) => unknown) => BUNDLED_DRILLS.filter(isOffender).map(({ id }) => id);
const getText = ({ name, cue, levels }: Drill) => [name, cue, ...levels!].join(' ');

test('at least 60 drills are bundled besides the warm-ups', () => {
  expect(BUNDLED_DRILLS.filter((drill) => !isWarmUp(drill)).length).toBeGreaterThanOrEqual(60);
});

test.each(['id', 'name', 'cue'] as const)('no two drills share their %s', (field) => {
  expect(new Set(BUNDLED_DRILLS.map((drill) => drill[field])).size).toBe(BUNDLED_DRILLS.length);
});

test('every skill that can be practiced alone or with one helper is the main skill of a drill', () => {
  const mainSkillIds = new Set(BUNDLED_DRILLS.map(({ skillIds }) => skillIds[0]));
  expect(CATALOGUE.map(({ id }) => id).filter((id) => !mainSkillIds.has(id))).toEqual(UNPRACTICABLE_SKILL_IDS);
});

test('a drill names only skills of the catalogue', () => {
  expect(listOffenders(({ skillIds }) => skillIds.some((id) => !CATALOGUE.some((skill) => skill.id === id)))).toEqual(
    [],
  );
});

test('every drill has three different levels that fit one line of the display', () => {
  expect(listOffenders(({ levels }) => new Set(levels?.filter((text) => text.length <= 37)).size !== 3)).toEqual([]);
});

test('a cue is one or two short sentences', () => {
  expect(listOffenders(({ cue }) => !/^([^.!]+\.){1,2}$/.test(cue) || cue.length > 110)).toEqual([]);
});

test('no drill speaks of heading or weights', () => {
  expect(listOffenders((drill) => /\bhead|forehead|weight|dumbbell/i.test(getText(drill)))).toEqual([]);
});

test('a warm-up suits every athlete in every home', () => {
  expect(
    listOffenders((drill) => isWarmUp(drill) && (drill.needs.length > 0 || drill.minAge || drill.isIntense)),
  ).toEqual([]);
});

test.each(['wall', 'goal'] as const)('a diagram has a %s exactly when its drill needs one', (need) => {
  expect(listOffenders(({ needs, diagram }) => needs.includes(need) !== (diagram.target === need))).toEqual([]);
});

test('a diagram has a helper exactly when its drill needs one', () => {
  expect(
    listOffenders(({ needs, diagram }) => needs.includes('helper') !== !!(diagram.helper ?? diagram.helperFigure)),
  ).toEqual([]);
});

test.each(['wall', 'helper'] as const)('a cue names a %s exactly when its drill needs one', (need) => {
  expect(listOffenders(({ needs, cue }) => needs.includes(need) !== cue.includes(need))).toEqual([]);
});

test('every point lies inside its diagram', () => {
  const hasOutsidePoint = ({ diagram }: Drill) =>
    (JSON.stringify(diagram).match(/-?\d+,-?\d+/g) ?? [])
      .flatMap(parsePoints)
      .some(({ x, y }) => x < 0 || x > DIAGRAM_WIDTH || y < 0 || y > DIAGRAM_HEIGHT);
  expect(listOffenders(hasOutsidePoint)).toEqual([]);
});

test('a skill lists first the drills that the family can do at home', () => {
  const recordSet = createRecordSet(record('drill', { skillIds: ['finishing'], needs: ['goal'] }));
  const drills = listSkillDrills(recordSet, recordSet.get('athlete', 'sam')!, '2027-03-10', {
    skillId: 'finishing',
    available: [],
  });
  expect(drills.slice(0, 2).map(({ name }) => name)).toEqual(['Hit the cone', 'Garden slalom']);
});
