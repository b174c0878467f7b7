import { shortName } from '@cleatbook/domain/athletes/roster';
import type { Day } from '@cleatbook/domain/days';
import { listCoveredSegments } from '@cleatbook/domain/schedule/covered-notes';
import { type EventValues, type OpenedEvent, openEvent } from '@cleatbook/domain/schedule/event-form';
import type { Write } from '@cleatbook/domain/schedule/event-writes';
import { listScopes, planRevival, planSave } from '@cleatbook/domain/schedule/writes';
import type { TextVersion } from '@cleatbook/domain/sync/long-text';
import { useState } from 'react';
import { useServices } from '@/services/context';
import { applyWrites } from '@/store/schedule';
import type { FormSource, Outcome } from '@/components/form/sheet-form';
import { ask } from '@/components/overlay/dialog';
import { useSession } from '@/features/app/context';
import { useDraft } from '@/features/records/use-draft';
import { type EditableVersions, useOtherVersions } from '@/features/records/use-other-versions';
import { useCloseSheet } from '@/features/app/navigation';
import { useRecordSet, useUndoable } from '@/features/records/use-records';
import { saveTeamChange } from './event-actions';
import { openEventEditor } from './event-editor-model';
import { describeFutureChange } from './scope-wording';
import { askScope, savedDay, useDeleteOccurrence, useWriteContext } from './use-schedule';

export interface EventEditor extends FormSource<EventValues> {
  opened: OpenedEvent;
}

/** An event's own other versions, and the notes of any "all future" edit that another has covered. */
function useNoteVersions(opened: OpenedEvent | undefined): EditableVersions {
  const { records } = useSession();
  const recordSet = useRecordSet();
  const runUndoable = useUndoable();
  const own = useOtherVersions('event', opened?.id ?? '');
  const [taken, setTaken] = useState<TextVersion['text'][]>([]);
  const segments = opened ? listCoveredSegments(recordSet, opened.athleteId, opened.id) : [];
  const covered = new Map(segments.map(({ notes, updatedAt }) => [notes, { at: updatedAt, text: notes }]));
  // Notes are stamped apart, so clearing them leaves a segment's rank as it was.
  const clearNotes = (text: TextVersion['text']): void => {
    for (const { id, notes } of segments) if (notes === text) records.save('eventSeries', id, { notes: null });
  };
  return {
    list: (field) => [...own.list(field), ...[...covered.values()].filter(({ text }) => !taken.includes(text))],
    onTake: (field, version) =>
      covered.has(version.text) ? setTaken([...taken, version.text]) : own.onTake(field, version),
    onDismiss: (field, version) =>
      covered.has(version.text)
        ? runUndoable('Version dismissed', () => clearNotes(version.text))
        : own.onDismiss(field, version),
    dismissTaken() {
      own.dismissTaken();
      taken.forEach(clearNotes);
    },
  };
}

/** Joins the event form to a new event on `day`, a single event, or one date of a series. */
export function useEventEditor(athleteId: string, id: string | undefined, day: Day): EventEditor | undefined {
  const { device } = useServices();
  const session = useSession();
  const { records, recordStore } = session;
  const remove = useDeleteOccurrence();
  const getWriteContext = useWriteContext();
  const closeSheet = useCloseSheet();
  const { opened, draft, onDraft } = useDraft('event', id, (storedDraft) =>
    openEventEditor(recordStore.recordSet, { athleteId, id, day }, storedDraft, device.newId),
  );
  const versions = useNoteVersions(opened);
  if (!opened) return undefined;

  const commit = (values: EventValues, writes: Write[] | undefined): Outcome => {
    if (!writes) return false;
    const finishSave = (): void => {
      versions.dismissTaken();
      savedDay.setState({ day: values.date });
    };
    if ((values.teamId ?? null) !== (opened.initial.teamId ?? null))
      return saveTeamChange(session, opened, writes, getWriteContext().today).then(finishSave);
    applyWrites(records, writes);
    return finishSave();
  };
  const askForSeriesWrites = async (values: EventValues): Promise<Write[] | undefined> => {
    if (!openEvent(recordStore.recordSet, athleteId, opened.id)) {
      const question = { title: 'This one was deleted', message: 'Saving puts it back on the schedule.' };
      const isConfirmed = await ask(question, [{ value: true, title: 'Put it back' }]);
      return isConfirmed ? planRevival(getWriteContext(), opened, values) : undefined;
    }
    const scope = await askScope('Change', listScopes(opened, values), describeFutureChange(opened, values));
    return scope && planSave(getWriteContext(), opened, values, scope);
  };
  return {
    opened,
    initial: opened.initial,
    athleteName: shortName(recordStore.recordSet, athleteId),
    draft,
    onDraft,
    versions,
    onSave(values, changes) {
      if (!opened.seriesDate) return commit(values, planSave(getWriteContext(), opened, values, 'thisOne'));
      if (Object.keys(changes).length === 0) return true;
      return askForSeriesWrites(values).then((writes) => commit(values, writes));
    },
    remove: opened.isNew ? undefined : { title: 'Delete event', run: () => remove(opened) },
    onClose: closeSheet,
  };
}
