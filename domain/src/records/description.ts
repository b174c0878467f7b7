import { capitalized } from '../words';
import type { FieldValues } from './definition';
import type { RecordSet } from './record-set';
import { getDefinition, getNoun, getParents } from './registry';

const MAX_LABEL_LENGTH = 60;

export interface RecordDescription {
  /** As in "Game review: Northside". */
  title: string;
  athleteId: string | undefined;
}

function getOwnLabel(type: string, values: FieldValues | undefined): string | undefined {
  const label = values?.[getDefinition(type)?.titleField ?? ''];
  if (typeof label !== 'string') return undefined;
  const characters = [...label.trim().replace(/\s+/g, ' ')];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH).join('')}…`
    : characters.join('');
}

/** A record without a label of its own, such as a rating, takes its parent's. */
function getLabel(recordSet: RecordSet, type: string, values: FieldValues): string | undefined {
  const parentLabels = getParents(type)
    .filter((parent) => parent.type !== 'athlete')
    .map((parent) => getOwnLabel(parent.type, recordSet.stored(parent.type, values[parent.field] as string)));
  return [getOwnLabel(type, values), ...parentLabels].find(Boolean);
}

export function findAthleteId(recordSet: RecordSet, type: string, values: FieldValues | undefined): string | undefined {
  const [owner] = getParents(type);
  if (!owner || !values) return undefined;
  const ownerId = values[owner.field] as string;
  return owner.type === 'athlete'
    ? ownerId
    : findAthleteId(recordSet, owner.type, recordSet.stored(owner.type, ownerId));
}

/** Names a record, a deleted record or a draft in a list of mixed types. */
export function describeRecord(recordSet: RecordSet, type: string, values: FieldValues): RecordDescription {
  const noun = capitalized(getNoun(type));
  const label = getLabel(recordSet, type, values);
  return { title: label ? `${noun}: ${label}` : noun, athleteId: findAthleteId(recordSet, type, values) };
}
