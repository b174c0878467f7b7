import { shortName } from '@cleatbook/domain/athletes/roster';
import type { Day } from '@cleatbook/domain/days';
import type { EventValues, OpenedEvent } from '@cleatbook/domain/schedule/event-form';
import { withCoveredNotes } from '@cleatbook/domain/schedule/series';
import { type Scope, scopesFor, writesToSave } from '@cleatbook/domain/schedule/writes';
import type { TextVersion } from '@cleatbook/domain/sync/long-text';
import { useState } from 'react';
import { applyWrites } from '@/store/schedule';
import type { FormSource } from '@/components/form/sheet-form';
import { useServices, useSession } from '@/features/app/context';
import { useDraft } from '@/features/records/use-draft';
import { type EditableVersions, useOtherVersions } from '@/features/records/use-other-versions';
import { useCloseSheet } from '@/features/app/navigation';
import { useRecordSet, useUndoable } from '@/features/records/use-records';
import { openEventEditor } from './event-editor-model';
import { askScope, useDeleteOccurrence, savedDay } from './use-schedule';

export interface EventEditor extends FormSource<EventValues> {
  opened: OpenedEvent;
}

/** An event's own other versions, and the notes of any "all future" edit that another has covered. */
function useNoteVersions(opened: OpenedEvent | undefined): EditableVersions {
  const { records } = useSession();
  const recordSet = useRecordSet();
  const undoable = useUndoable();
  const own = useOtherVersions('event', opened?.id ?? '');
  const [taken, setTaken] = useState<TextVersion['text'][]>([]);
  const segments = opened?.slot ? withCoveredNotes(recordSet, opened.athleteId, opened.slot) : [];
  const covered = new Map(segments.map(({ notes, updatedAt }) => [notes, { at: updatedAt, text: notes }]));
  // Notes are stamped apart, so clearing them leaves a segment's rank as it was.
  const clear = (text: TextVersion['text']): void => {
    for (const { id, notes } of segments) if (notes === text) records.save('eventSeries', id, { notes: null });
  };
  return {
    list: (field) => [...own.list(field), ...[...covered.values()].filter(({ text }) => !taken.includes(text))],
    onTake: (field, version) =>
      covered.has(version.text) ? setTaken([...taken, version.text]) : own.onTake(field, version),
    onDismiss: (field, version) =>
      covered.has(version.text)
        ? undoable('Version dismissed', () => clear(version.text))
        : own.onDismiss(field, version),
    dismissTaken() {
      own.dismissTaken();
      taken.forEach(clear);
    },
  };
}

/** Joins the event form to a new event on `day`, a single event, or one date of a series. */
export function useEventEditor(athleteId: string, id: string | undefined, day: Day): EventEditor | undefined {
  const { device } = useServices();
  const { records, recordStore } = useSession();
  const remove = useDeleteOccurrence();
  const closeSheet = useCloseSheet();
  const { opened, draft, onDraft } = useDraft('event', id, (storedDraft) =>
    openEventEditor(recordStore.recordSet, { athleteId, id, day }, storedDraft, device.newId),
  );
  const versions = useNoteVersions(opened);
  if (!opened) return undefined;

  const save = (values: EventValues, scope: Scope | undefined): boolean => {
    if (!scope) return false;
    applyWrites(records, writesToSave(recordStore.recordSet, opened, values, scope, device.newId));
    versions.dismissTaken();
    savedDay.setState({ day: values.date });
    return true;
  };
  return {
    opened,
    initial: opened.initial,
    athleteName: shortName(recordStore.recordSet, athleteId),
    draft,
    onDraft,
    versions,
    onSave(values, changes) {
      if (!opened.slot) return save(values, 'thisOne');
      if (Object.keys(changes).length === 0) return true;
      return askScope('Change', scopesFor(opened, opened.slot, values)).then((scope) => save(values, scope));
    },
    remove: opened.isNew ? undefined : { title: 'Delete event', run: () => remove(opened) },
    onClose: closeSheet,
  };
}
