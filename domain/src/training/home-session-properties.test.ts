import { record } from '@cleatbook/test/support/records';
import { createHomeWorkout, createTrainingArgs, TODAY } from '@cleatbook/test/support/training';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDay } from '../days';
import { CATALOGUE } from '../skills/catalogue';
import { getSwapChanges, planHomeSession, type SessionStep } from './home-session';
import { BUNDLED_DRILLS, isWarmUp } from './library';
import { DRILL_NEEDS } from './records';

const SKILL_IDS = CATALOGUE.map(({ id }) => id);
const HEADING_SKILL_IDS = CATALOGUE.filter(({ category }) => category === 'Heading').map(({ id }) => id);
const TEST_NEEDS: Record<string, string> = {
  'wall-passes-left': 'wall',
  'wall-passes-right': 'wall',
  'sprint-20m': 'space',
};

const skillId = fc.constantFrom(...SKILL_IDS);
const needs = fc.subarray([...DRILL_NEEDS]);
const marks = fc.array(fc.record({ skillId, stars: fc.integer({ min: 1, max: 5 }) }));
const familyArbitrary = fc.record({
  day: fc.nat(700).map((offset) => shiftDay(TODAY, offset)),
  age: fc.integer({ min: 3, max: 20 }),
  position: fc.constantFrom(null, 'Goalkeeper', 'Defender', 'Midfielder', 'Left wing', 'Forward'),
  durationMin: fc.constantFrom(10, 15, 20),
  available: needs,
  ratings: marks,
  coachMarks: marks,
  goalSkillIds: fc.array(skillId, { maxLength: 8 }),
  goalTestIds: fc.subarray(['juggling', 'six-minute-run', ...Object.keys(TEST_NEEDS)], { maxLength: 2 }),
  gameSkillIds: fc.array(skillId),
  hiddenSkillIds: fc.oneof(
    fc.subarray(SKILL_IDS, { maxLength: 3 }),
    fc.subarray(SKILL_IDS, { minLength: 55 }),
    fc.constant([]),
  ),
  ownDrills: fc.array(fc.record({ skillIds: fc.array(skillId, { maxLength: 3 }), needs }), { maxLength: 3 }),
  hasRecentSession: fc.boolean(),
  swap: fc.record({ index: fc.integer({ min: 1, max: 3 }), drill: fc.constantFrom(...BUNDLED_DRILLS) }),
});
type Family = typeof familyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createRecords(family: Family) {
  const { day, age, position, durationMin, available } = family;
  return [
    record('athlete', { position, birthYear: Number(day.slice(0, 4)) - age, birthMonth: 1 }),
    record('homePlan', { durationMin, available }),
    record('gameReview', { date: shiftDay(day, -3), skillIds: family.gameSkillIds }),
    record('evaluation', { id: 'evaluation', date: day }),
    ...family.coachMarks.map((mark) => record('evaluationMark', { ...mark, evaluationId: 'evaluation' })),
    ...family.ratings.map((rating, index) => record('skillRating', { ...rating, id: `rating-${index}` })),
    ...family.goalSkillIds.map((id) => record('goal', { skillId: id, targetDate: day })),
    ...family.goalTestIds.map((testId) =>
      record('goal', { id: testId, testId, targetDate: day, baselineValue: 1, targetValue: 9 }),
    ),
    ...family.hiddenSkillIds.map((id) => record('skillSetting', { skillId: id, hidden: true })),
    ...family.ownDrills.map((drill, index) => record('drill', { ...drill, id: `own-${index}` })),
    ...(family.hasRecentSession ? [createHomeWorkout(shiftDay(day, -1))] : []),
  ];
}

const planSession = (family: Family, day = family.day) =>
  planHomeSession(...createTrainingArgs(createRecords(family), day));
const getDrills = (steps: SessionStep[]) => steps.flatMap((step) => (step.kind === 'drill' ? step.drill : []));

/** The swap may name a drill that does not fit, as when the home setup changed on another phone. */
function planSwappedSession(family: Family) {
  const [recordSet, athlete, day] = createTrainingArgs(createRecords(family), family.day);
  const stepId = planHomeSession(recordSet, athlete, day)[family.swap.index]!.id;
  const changes = getSwapChanges(recordSet, athlete, day, { stepId, drillId: family.swap.drill.id });
  return planHomeSession(recordSet.with([{ ...recordSet.stored('homePlan', 'sam')!, ...changes }]), athlete, day);
}

function checkProperty(assertProperty: (family: Family) => void) {
  fc.assert(fc.property(familyArbitrary, assertProperty), { seed: 18, numRuns: 150 });
}

test('a session lasts exactly its minutes', () => {
  checkProperty((family) => {
    expect(planSwappedSession(family).reduce((total, step) => total + step.durationSec, 0)).toBe(
      60 * family.durationMin,
    );
  });
});

test('a session needs only what the family has at home', () => {
  checkProperty((family) => {
    const sessionNeeds = planSwappedSession(family).flatMap((step) =>
      step.kind === 'drill' ? step.drill.needs : (TEST_NEEDS[step.test.id] ?? []),
    );
    expect(family.available).toEqual(expect.arrayContaining(sessionNeeds));
  });
});

test('a session suits the athlete’s age', () => {
  checkProperty((family) => {
    expect(getDrills(planSwappedSession(family)).filter(({ minAge = 0 }) => minAge > family.age)).toEqual([]);
  });
});

test('a ten-year-old gets no drill for a heading skill', () => {
  checkProperty((family) => {
    const skillIds = getDrills(planSession({ ...family, age: 10 })).flatMap((drill) => drill.skillIds);
    expect(skillIds.filter((id) => HEADING_SKILL_IDS.includes(id))).toEqual([]);
  });
});

test('a field player gets no keeper drill', () => {
  checkProperty((family) => {
    const drills = getDrills(planSwappedSession({ ...family, position: 'Defender' }));
    expect(drills.filter(({ skillIds }) => skillIds[0]?.startsWith('keeper-'))).toEqual([]);
  });
});

test('a session starts with a warm-up', () => {
  checkProperty((family) => {
    expect(planSession(family).findIndex(isWarmUp)).toBe(0);
  });
});

test('a session repeats no drill', () => {
  checkProperty((family) => {
    const drills = getDrills(planSwappedSession(family));
    expect(new Set(drills).size).toBe(drills.length);
  });
});

test('a session has at most one intense drill', () => {
  checkProperty((family) => {
    expect(getDrills(planSession(family)).filter(({ isIntense }) => isIntense).length).toBeLessThanOrEqual(1);
  });
});

test('the order in which records arrived does not change the session', () => {
  checkProperty((family) => {
    expect(planHomeSession(...createTrainingArgs(createRecords(family).reverse(), family.day))).toEqual(
      planSession(family),
    );
  });
});

test('the next day has another session', () => {
  checkProperty((family) => {
    expect(getDrills(planSession(family, shiftDay(family.day, 1)))).not.toEqual(getDrills(planSession(family)));
  });
});
