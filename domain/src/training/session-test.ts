import { type Day, shiftDay } from '../days';
import { findTest, type FitnessTest } from '../fitness-tests/catalogue';
import { getTestHistory } from '../fitness-tests/results';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import type { DrillNeed } from './drill';
import { listWeekSessions } from './history';

const DAYS_BETWEEN_TESTS = 5;
const DAYS_BETWEEN_GOAL_TESTS = 3;
const MAX_COUNTDOWN_SEC = 60;

/** The skill that each bundled test measures, and what the test needs. */
const TEST_PROFILES = new Map<string, { skillId: string; needs: readonly DrillNeed[] }>([
  ['juggling', { skillId: 'juggling', needs: [] }],
  ['toe-taps', { skillId: 'ball-mastery', needs: [] }],
  ['foundations', { skillId: 'ball-mastery', needs: [] }],
  ['wall-passes-right', { skillId: 'short-passing', needs: ['wall'] }],
  ['wall-passes-left', { skillId: 'short-passing', needs: ['wall'] }],
  ['figure-eight', { skillId: 'close-control', needs: ['space'] }],
  ['sprint-20m', { skillId: 'acceleration', needs: ['space', 'helper'] }],
  ['standing-jump', { skillId: 'strength', needs: ['helper'] }],
  ['six-minute-run', { skillId: 'stamina', needs: ['space'] }],
]);

export function getTestSkillId(testId: string | null | undefined): string | undefined {
  return TEST_PROFILES.get(testId ?? '')?.skillId;
}

interface TestOptions {
  openGoals: readonly ActiveRecord<'goal'>[];
  available: readonly DrillNeed[];
  /** The skills that the session practices. */
  skillIds: readonly string[];
}

/**
 * Returns the test that ends the session of `day`, if one is due: a goal's test every few days, and otherwise one in
 * the week's first session. A test of a practiced skill is preferred, then the one that has waited longest.
 */
export function chooseTest(
  recordSet: RecordSet,
  athleteId: string,
  day: Day,
  { openGoals, available, skillIds }: TestOptions,
): FitnessTest | undefined {
  const goalTestIds = openGoals.flatMap(({ testId }) => testId ?? []);
  const candidates = [...new Set([...goalTestIds, ...TEST_PROFILES.keys()])]
    .filter((id) => (TEST_PROFILES.get(id)?.needs ?? []).every((need) => available.includes(need)))
    .flatMap((id) => findTest(recordSet, id) ?? [])
    .filter(({ countdownSec, better }) => (countdownSec ?? 0) <= MAX_COUNTDOWN_SEC && better !== 'neither')
    .map((test) => ({ test, lastDay: getTestHistory(recordSet, athleteId, test, day).last?.date ?? '' }))
    .sort((a, b) => compareText(a.lastDay, b.lastDay));

  const goalCandidate = candidates.find(({ test }) => goalTestIds.includes(test.id));
  if (goalCandidate && goalCandidate.lastDay <= shiftDay(day, -DAYS_BETWEEN_GOAL_TESTS)) return goalCandidate.test;

  const lastTestDay = candidates.at(-1)?.lastDay ?? '';
  if (lastTestDay > shiftDay(day, -DAYS_BETWEEN_TESTS)) return undefined;
  if (listWeekSessions(recordSet, athleteId, day).length > 0) return undefined;
  return (candidates.find(({ test }) => skillIds.includes(getTestSkillId(test.id) ?? '')) ?? candidates[0])?.test;
}
