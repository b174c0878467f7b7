import { getDefinition, type SyncRecord } from '../records/registry';
import { otherVersions } from '../sync/edit';
import { capitalized } from '../words';

/** Any other field is called what its name says. */
const LABELS: Record<string, string | undefined> = {
  ratedAt: 'Date',
  homeAway: 'Home or away',
  oppScore: 'Opponent score',
  durationMin: 'Minutes',
  distanceKm: 'Distance in km',
};
/** The app fills these in. */
const UNTYPED = ['createdAt', 'isCustom', 'sortOrder', 'order', 'notesSeen', 'durationSec', 'clipMissing'];

function textOf(value: unknown): string {
  if (value == null || value === false) return '';
  return value === true ? 'Yes' : Array.isArray(value) ? value.join(', ') : String(value);
}

/** All that someone entered into a record, so that they know what dropping it would lose. */
export function typedIn(record: SyncRecord): { label: string; text: string }[] {
  const { fields, parents, links } = getDefinition(record.recordType) ?? {};
  return Object.keys(fields?.shape ?? {})
    .filter((field) => !parents?.[field] && !links?.[field] && !UNTYPED.includes(field))
    .flatMap((field) => [
      {
        label: LABELS[field] ?? capitalized(field.replace(/[A-Z]/g, ' $&').toLowerCase()),
        text: textOf(record[field]),
      },
      ...otherVersions(record, field).map(({ text }) => ({ label: 'Another version', text: textOf(text) })),
    ])
    .filter(({ text }) => text !== '');
}
