import type { Day } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getEventValues } from '@cleatbook/domain/schedule/date-values';
import { type OpenedEvent, openEvent, openNewEvent } from '@cleatbook/domain/schedule/event-form';
import { applySeenTexts, includeDraftRecord } from '@/store/drafts';
import type { Draft } from '@/store/settings/drafts';

interface EventTarget {
  athleteId: string;
  /** An event or one date of a series. Without it the form makes a new event on `day`. */
  id: string | undefined;
  day: Day;
}

/** Notes that were saved after the draft's author last looked must become another version, and not be replaced. */
function applyDraftView(opened: OpenedEvent, draft: Draft | undefined): OpenedEvent {
  const { seen, seriesDate } = opened;
  const hasOlderNotes = !!draft?.defaults && 'notes' in draft.changes;
  return {
    ...opened,
    seen: seen && applySeenTexts(seen, draft),
    seriesDate:
      seriesDate && hasOlderNotes
        ? { ...seriesDate, seenNotes: draft.defaults?.notes as string | undefined }
        : seriesDate,
  };
}

export function openEventEditor(
  recordSet: RecordSet,
  { athleteId, id, day }: EventTarget,
  draft: Draft | undefined,
  createId: () => string,
): OpenedEvent | undefined {
  if (!recordSet.get('athlete', athleteId)) return undefined;
  const eventId = id ?? draft?.id;
  const draftRecordSet = includeDraftRecord(recordSet, draft);
  const opened = eventId && openEvent(draftRecordSet, athleteId, eventId);
  if (opened) return applyDraftView(opened, draft);

  const exception = draftRecordSet.get('event', draft?.id);
  const defaults = draft?.defaults ?? (exception && getEventValues(exception));
  if (!draft || !defaults) return id ? undefined : openNewEvent(athleteId, createId(), day);

  // With an `id`, the draft is for a date that its series no longer has, and becomes a single event.
  const newEvent = openNewEvent(athleteId, id ? createId() : draft.id, day);
  return { ...newEvent, initial: { ...newEvent.initial, ...defaults, repeats: false } };
}
