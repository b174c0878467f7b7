import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  dateField,
  decimalField,
  enumField,
  instant,
  integerField,
  NAME_LIMIT,
  recordId,
  textField,
} from '../records/fields';

export const MAX_COUNTDOWN_SEC = 3600;
export const MAX_TEST_VALUE = 1_000_000;

/** A family's own test. The bundled tests are not records, and share the space of test ids. */
export const fitnessTest = {
  noun: 'test',
  plural: 'tests',
  fields: z.object({
    name: textField('Name', NAME_LIMIT),
    /** A `distance` is shown in meters or yards, and a `length` in centimeters or inches. */
    measure: enumField('Measure', ['count', 'time', 'distance', 'length']),
    better: enumField('Better', ['higher', 'lower']),
    countdownSec: integerField('Time limit', 1, MAX_COUNTDOWN_SEC).nullish(),
  }),
  titleField: 'name',
  remover: 'parent',
} as const satisfies RecordDefinition;

/** A count, seconds or meters, whatever unit the family reads. */
export function testValueField(label: string): z.ZodNumber {
  return decimalField(label, 0, MAX_TEST_VALUE);
}

export const testResult = {
  noun: 'test result',
  plural: 'test results',
  fields: z.object({
    athleteId: recordId,
    testId: recordId,
    date: dateField('Date'),
    value: testValueField('Result'),
    /** Orders the results of one day. A correction leaves it unchanged. */
    createdAt: instant.nullish(),
  }),
  parents: { athleteId: 'athlete' },
  links: { testId: 'fitnessTest' },
} as const satisfies RecordDefinition;
