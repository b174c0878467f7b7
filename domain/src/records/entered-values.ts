import { getOtherVersions } from '../sync/long-text';
import { capitalized } from '../words';
import { getDefinition, type SyncRecord } from './registry';

/** Any other field's label is its name in words. */
const LABELS: Record<string, string | undefined> = {
  ratedAt: 'Date',
  homeAway: 'Home or away',
  oppScore: 'Opponent score',
  teamShootoutScore: 'Team penalties',
  oppShootoutScore: 'Opponent penalties',
  isStarter: 'Started',
  durationMin: 'Minutes',
  distanceKm: 'Distance in km',
  improve: 'Areas to improve',
  url: 'Link',
};
/** The app fills these in, as it does every field whose name ends in `Id` or `Ids`. */
const INTERNAL_FIELDS = [
  'createdAt',
  'isCustom',
  'sortOrder',
  'order',
  'notesSeen',
  'durationSec',
  'clipMissing',
  'isEnding',
  'followsSeries',
  'ownDate',
  'ownStartTime',
  'ownEndTime',
  'ownAllDay',
  'overrides',
  'firstDates',
  'stopDates',
  'includedDates',
  'excludedDates',
  'anchorDate',
  'replacedOverrides',
  'dayShift',
  'isUnscheduled',
  'clockOffsetSec',
  'replacedHashes',
  'source',
];

export interface EnteredValue {
  field: string;
  label: string;
  value: unknown;
}

function isBlank(value: unknown): boolean {
  return value == null || value === false || value === '' || (Array.isArray(value) && value.length === 0);
}

/** All that someone entered into a record, so that they know what dropping or erasing it would lose. */
export function listEnteredValues(record: SyncRecord): EnteredValue[] {
  return Object.keys(getDefinition(record.recordType)?.fields.shape ?? {})
    .filter((field) => !/Ids?$/.test(field) && !INTERNAL_FIELDS.includes(field))
    .flatMap((field) => [
      {
        field,
        label: LABELS[field] ?? capitalized(field.replace(/[A-Z]/g, ' $&').toLowerCase()),
        value: record[field],
      },
      ...getOtherVersions(record, field).map(({ text }) => ({ field, label: 'Another version', value: text })),
    ])
    .filter(({ value }) => !isBlank(value));
}
