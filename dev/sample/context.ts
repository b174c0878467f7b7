import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { FieldsInput, RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import type { SampleAthlete } from './athletes';
import { Dice } from './dice';

const MAX_WRITE_OFFSET_MS = 40_000_000;

export interface ContextOptions {
  seed: string | number;
  today: Day;
  authorMemberId: string;
  /** Without it every week is in season, so that a benchmark gets the same mix of records on any date. */
  hasOffSeason?: boolean;
}

export interface SampleContext extends ContextOptions {
  random: Dice;
  /** What `add` has added. */
  records: SyncRecord[];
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

export function createSampleContext(options: ContextOptions): SampleContext {
  const { seed, today } = options;
  const random = new Dice(seed);
  const records: SyncRecord[] = [];
  const yesterday = shiftDay(today, -1);
  return {
    ...options,
    random,
    records,
    add(recordType, day, fields, id = random.id()) {
      const writeTime = Date.parse(day < today ? day : yesterday) - random.between(0, MAX_WRITE_OFFSET_MS);
      const updatedAt = new Date(writeTime).toISOString();
      records.push({ ...(fields as object), recordType, id, updatedAt, deleted: false });
      return id;
    },
    getId: (...keyParts) => new Dice([seed, ...keyParts].join('/')).id(),
  };
}
