import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { fitnessTest } from './records';

/** Decides how a stored value is shown and typed. */
export type TestMeasure = ActiveRecord<'fitnessTest'>['measure'] | 'longDistance' | 'height';
export type TestGroup = 'ball' | 'athletic' | 'growth' | 'custom';

export interface FitnessTest {
  id: string;
  name: string;
  group: TestGroup;
  measure: TestMeasure;
  /** A test with `neither` has no best and no goal. */
  better: 'higher' | 'lower' | 'neither';
  /** The protocol in a few words: "Most in a row". */
  summary: string;
  instructions?: string;
  /** What a count counts. */
  countNoun?: readonly [singular: string, plural: string];
  countdownSec?: number;
  /** By how much, in stored units, a personal best must beat the previous best. */
  minGain?: number;
  /** The stored values that can be true. One outside is taken for a slip or a wrong unit. */
  range?: readonly [min: number, max: number];
}

export const HEIGHT_TEST_ID = 'height';

const BALL_COUNT = { group: 'ball', measure: 'count', better: 'higher' } as const;
const TOUCHES = ['touch', 'touches'] as const;

function createWallPassTest(foot: 'left' | 'right'): FitnessTest {
  return {
    ...BALL_COUNT,
    id: `wall-passes-${foot}`,
    name: `Wall passes, ${foot}`,
    summary: '30 seconds',
    instructions: `Stand 3\u00A0m (10\u00A0ft) from a wall. Pass against it with your ${foot} foot only.`,
    countNoun: ['pass', 'passes'],
    countdownSec: 30,
    range: [0, 150],
  };
}

/** In the order of a round. Results and goals store these ids, so they never change. */
const BUNDLED_TESTS: readonly FitnessTest[] = [
  {
    ...BALL_COUNT,
    id: 'juggling',
    name: 'Juggling',
    summary: 'Most in a row',
    instructions: 'Keep the ball up with your feet and thighs. Count your best run.',
    countNoun: TOUCHES,
  },
  {
    ...BALL_COUNT,
    id: 'toe-taps',
    name: 'Toe taps',
    summary: '20 seconds',
    instructions: 'Tap the top of the ball with one foot, then the other. Count every tap.',
    countNoun: TOUCHES,
    countdownSec: 20,
    range: [0, 300],
  },
  {
    ...BALL_COUNT,
    id: 'foundations',
    name: 'Foundations',
    summary: '20 seconds',
    instructions: 'Knock the ball between the insides of your feet. Count every touch.',
    countNoun: TOUCHES,
    countdownSec: 20,
    range: [0, 300],
  },
  createWallPassTest('left'),
  createWallPassTest('right'),
  {
    ...BALL_COUNT,
    id: 'figure-eight',
    name: 'Figure-eight dribble',
    summary: '20 seconds',
    instructions: 'Put two cones 5\u00A0m (16\u00A0ft) apart. Dribble an 8 around them. Each 8 is a lap.',
    countNoun: ['lap', 'laps'],
    countdownSec: 20,
    range: [0, 50],
  },
  {
    id: 'sprint-20m',
    name: '20 m sprint',
    group: 'athletic',
    measure: 'time',
    better: 'lower',
    summary: 'Best of two',
    instructions: 'Stand still, then sprint 20\u00A0m (22\u00A0yd). Use the same ground and timer each time.',
    // A smaller change is within the error of hand timing.
    minGain: 0.2,
    range: [2, 30],
  },
  {
    id: 'standing-jump',
    name: 'Standing jump',
    group: 'athletic',
    measure: 'length',
    better: 'higher',
    summary: 'Best of two',
    instructions: 'Jump forward off both feet and land on both. Measure to your back heel.',
    range: [0.2, 4],
  },
  {
    id: 'six-minute-run',
    name: 'Six-minute run',
    group: 'athletic',
    measure: 'longDistance',
    better: 'higher',
    summary: 'How far',
    instructions: 'Run laps of a loop that you have measured. Walking is fine too.',
    countdownSec: 360,
    range: [50, 3000],
  },
  {
    id: HEIGHT_TEST_ID,
    name: 'Height',
    group: 'growth',
    measure: 'height',
    better: 'neither',
    summary: 'Every three months',
    instructions: 'Stand barefoot with your heels to a wall, at the same time of day each time.',
    range: [0.7, 2.4],
  },
];

/** A measure or a direction from a newer release reads as a plain number that has no best. */
const convertCustomTest = memoize((record: ActiveRecord<'fitnessTest'>): FitnessTest => {
  const { shape } = fitnessTest.fields;
  const measure = shape.measure.options.includes(record.measure) ? record.measure : 'count';
  const better = shape.better.options.includes(record.better) ? record.better : 'neither';
  return {
    id: record.id,
    name: record.name,
    group: 'custom',
    measure,
    better,
    summary: { higher: 'Higher is better', lower: 'Lower is better', neither: '' }[better],
    countdownSec: measure === 'time' ? undefined : (record.countdownSec ?? undefined),
  };
});

const appendCustomTests = memoize((records: readonly ActiveRecord<'fitnessTest'>[]): readonly FitnessTest[] => [
  ...BUNDLED_TESTS,
  ...records
    .map(convertCustomTest)
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()) || compareText(a.id, b.id)),
]);

/** Returns the bundled tests, then the family's own by name. */
export function listTests(recordSet: RecordSet): readonly FitnessTest[] {
  return appendCustomTests(recordSet.list('fitnessTest'));
}

export function findTest(recordSet: RecordSet, testId: string | null | undefined): FitnessTest | undefined {
  return listTests(recordSet).find(({ id }) => id === testId);
}

/** The name, with the time limit that gives a count its meaning: "Toe taps, 20 s". */
export function getTestTitle({ name, measure, countdownSec }: FitnessTest): string {
  return measure === 'count' && countdownSec && !name.includes(',') ? `${name}, ${countdownSec}\u00A0s` : name;
}
