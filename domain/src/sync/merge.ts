import { compareText } from '../lists';
import { getDefinition, type SyncRecord } from '../records/registry';
import {
  assemble,
  canonical,
  fieldsStamp,
  mapProse,
  plainFields,
  proseOf,
  serverOwned,
  takeApart,
  tombstone,
} from './parts';
import { mergeProse } from './prose';
import { newest } from './stamps';

/**
 * The one rule for two copies of a record, on the phone and on the server. `held` is the server's copy, and the
 * server-owned fields come from it alone.
 */
export function merge(held: SyncRecord | undefined, change: SyncRecord): SyncRecord {
  const type = change.recordType;
  const beats = (grave: SyncRecord, other: SyncRecord): boolean =>
    getDefinition(type)?.onDelete === 'final' || grave.updatedAt >= other.updatedAt;

  if (held?.deleted && beats(held, change)) return held;
  if (change.deleted) {
    return !held || beats(change, held)
      ? tombstone({ ...change, ...held }, newest([change.updatedAt, held?.updatedAt]))
      : held;
  }
  if (!held || held.deleted) return assemble(change, takeApart(change), {});

  const order =
    compareText(fieldsStamp(change), fieldsStamp(held)) ||
    compareText(canonical(plainFields(type, change)), canonical(plainFields(type, held)));
  const winner = order > 0 ? change : held;
  const prose = mapProse(type, (field) => mergeProse(proseOf(held, field), proseOf(change, field)));
  return assemble(held, { fields: plainFields(type, winner), fieldsAt: fieldsStamp(winner), prose }, serverOwned(held));
}
