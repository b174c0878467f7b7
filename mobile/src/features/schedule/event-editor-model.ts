import type { Day } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { newEvent, type OpenedEvent, openEvent } from '@cleatbook/domain/schedule/event-form';
import { applySeenTexts, includeDraftRecord } from '@/store/drafts';
import type { Draft } from '@/store/settings/drafts';

interface EventTarget {
  athleteId: string;
  /** An event or one date of a series. Without it the form makes a new event on `day`. */
  id: string | undefined;
  day: Day;
}

export function openEventEditor(
  recordSet: RecordSet,
  { athleteId, id, day }: EventTarget,
  draft: Draft | undefined,
  createId: () => string,
): OpenedEvent | undefined {
  if (!recordSet.get('athlete', athleteId)) return undefined;
  const eventId = id ?? draft?.id;
  const opened = eventId && openEvent(includeDraftRecord(recordSet, draft), athleteId, eventId);
  if (opened) return { ...opened, seen: opened.seen && applySeenTexts(opened.seen, draft) };
  if (!draft?.defaults) return id ? undefined : newEvent(athleteId, createId(), day);

  // With an `id`, the draft is for a date that its series no longer has, and becomes a single event.
  const newOpened = newEvent(athleteId, id ? createId() : draft.id, day);
  return { ...newOpened, initial: { ...newOpened.initial, ...draft.defaults, repeats: false } };
}
