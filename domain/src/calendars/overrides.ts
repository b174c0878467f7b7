import type { Fields } from '../records/registry';
import { onThisWall } from '../schedule/wall-time';

type FeedEvent = Fields<'feedEvent'>;
type Note = Partial<Fields<'feedEventNote'>>;

/**
 * Identifies what the club said when the family overrode the cancellation. "Cancelled" lapses when the club moves the
 * event, and "not cancelled" also when it changes the title, which is where clubs announce a cancellation.
 */
function getCancellationKey({ start, title }: FeedEvent, isCancelled: boolean): string {
  return isCancelled ? start : `${start} ${title}`;
}

export function applyOverrides(
  event: FeedEvent,
  note: Note,
): Pick<FeedEvent, 'type' | 'opponent' | 'homeAway' | 'cancelled'> {
  const hasCancellationOverride = note.cancellationKey === getCancellationKey(event, !!note.cancelled);
  return {
    type: note.type === 'other' ? null : (note.type ?? event.type),
    opponent: note.opponent ?? event.opponent,
    homeAway: note.homeAway ?? event.homeAway,
    cancelled: hasCancellationOverride ? !!note.cancelled : event.cancelled,
  };
}

/** The fields to save for the user's `changes`. A value that equals the club's is cleared, to follow the club again. */
export function getNoteChanges(event: FeedEvent, changes: Note): Note {
  const fields: Note = { ...changes, eventTitle: event.title, eventDate: onThisWall(event.start).slice(0, 10) };
  const clubValues = { ...event, type: event.type ?? 'other' };
  for (const field of ['type', 'opponent', 'homeAway', 'cancelled'] as const)
    if (field in changes && changes[field] === clubValues[field]) fields[field] = null;
  if (fields.cancelled !== undefined)
    fields.cancellationKey = fields.cancelled === null ? null : getCancellationKey(event, fields.cancelled);
  return fields;
}
