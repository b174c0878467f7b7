import { timerSchema } from '@cleatbook/domain/timer';
import { z } from 'zod';
import { defineSetting } from '../local-settings';

const testEntry = z.object({
  athleteId: z.string(),
  testId: z.string(),
  /** The day on which the entry last changed. */
  day: z.string(),
  /** Whether the test is a step of a whole round. */
  isInRound: z.boolean(),
  /** In stored units. */
  value: z.number().optional(),
  /** Present while the countdown or the stopwatch runs. */
  timer: timerSchema.optional(),
  isTimeUp: z.boolean().optional(),
  /** The stopwatch's times, in seconds. */
  tries: z.array(z.number()).optional(),
});
export type TestEntry = z.infer<typeof testEntry>;

/** The tests that were begun on this phone and not yet saved, the latest last. */
export const TEST_ENTRIES = defineSetting('testEntries', z.array(testEntry), []);
