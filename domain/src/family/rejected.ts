import { definitionOf, type SyncRecord } from '../records/registry';
import { otherVersions } from '../sync/edit';
import { capitalized } from '../words';

function textOf(value: unknown): string {
  if (value == null || value === false) return '';
  return value === true ? 'Yes' : Array.isArray(value) ? value.join(', ') : String(value);
}

/** All that someone entered into a record, so that they know what dropping it would lose. */
export function typedIn(record: SyncRecord): { label: string; text: string }[] {
  const { fields, parents, links } = definitionOf(record.recordType) ?? {};
  return Object.keys(fields?.shape ?? {})
    .filter((field) => !parents?.[field] && !links?.[field] && field !== 'createdAt')
    .flatMap((field) => [
      { label: capitalized(field.replace(/[A-Z]/g, ' $&').toLowerCase()), text: textOf(record[field]) },
      ...otherVersions(record, field).map(({ text }) => ({ label: 'Another version', text: textOf(text) })),
    ])
    .filter(({ text }) => text !== '');
}
