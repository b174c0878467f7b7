import type { Day } from '@cleatbook/domain/days';
import type { FieldsInput, RecordType } from '@cleatbook/domain/records/registry';
import type { SampleAthlete } from './athletes';
import type { Dice } from './dice';

export interface SampleContext {
  today: Day;
  authorMemberId: string;
  random: Dice;
  /** Adds a record that was written on `day`, and returns its id. */
  add<Type extends RecordType>(recordType: Type, day: Day, fields: FieldsInput<Type>, id?: string): string;
  /** Returns the same id for the same `keyParts`, so that a record can link to one that is added later. */
  getId(...keyParts: (string | number)[]): string;
}

/** One week of one athlete. */
export interface SampleWeek extends SampleContext {
  athlete: SampleAthlete;
  monday: Day;
  /** Negative for a future week. */
  weeksAgo: number;
}
