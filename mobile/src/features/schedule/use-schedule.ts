import { findClubEvent } from '@cleatbook/domain/calendars/copies';
import { type Day, toDay } from '@cleatbook/domain/days';
import { openEvent } from '@cleatbook/domain/schedule/event-form';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { planDelete, type Scope, type WriteContext } from '@cleatbook/domain/schedule/writes';
import { createStore } from 'zustand';
import { useServices } from '@/services/context';
import { applyWrites } from '@/store/schedule';
import { ask } from '@/components/overlay/dialog';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { hideClubEvent } from '@/features/calendars/calendar-actions';
import { useUndoable } from '@/features/records/use-records';

type OccurrenceRef = Pick<Occurrence, 'id' | 'athleteId'>;

const DELETE_QUESTION = 'Delete only this one, or this one and all that come after it?';
const SCOPE_TITLES: Record<Scope, string> = { thisOne: 'This one', allFuture: 'All future' };

/** The date of the event that was saved last. The week view turns to it, so that a save is always seen. */
export const savedDay = createStore<{ day?: Day }>(() => ({}));

export function openOccurrence({ id, athleteId }: OccurrenceRef): void {
  open('/event-details', { athleteId, id });
}

export function askScope(
  verb: 'Change' | 'Delete',
  scopes: readonly Scope[],
  message: string,
): Promise<Scope | undefined> {
  if (!scopes.includes('allFuture')) return Promise.resolve('thisOne');
  return ask(
    { title: `${verb} repeating event`, message },
    scopes.map((value) => ({ value, title: SCOPE_TITLES[value], kind: verb === 'Delete' ? 'danger' : 'neutral' })),
  );
}

export function useWriteContext(): () => WriteContext {
  const { device } = useServices();
  const { recordStore, memberId } = useSession();
  return () => ({ recordSet: recordStore.recordSet, memberId, today: toDay(device.now()), createId: device.newId });
}

/** Deletes an entered event or hides a club's, with Undo. Answers false when the user backs out. */
export function useDeleteOccurrence(): (occurrence: OccurrenceRef) => Promise<boolean> {
  const getWriteContext = useWriteContext();
  const { records, recordStore } = useSession();
  const undoable = useUndoable();
  return async ({ id, athleteId }) => {
    if (findClubEvent(recordStore.recordSet, id)) {
      undoable('Event hidden', () => hideClubEvent(records, { id, athleteId }));
      return true;
    }
    const opened = openEvent(recordStore.recordSet, athleteId, id);
    if (!opened) return true;
    const scope = opened.seriesDate ? await askScope('Delete', ['thisOne', 'allFuture'], DELETE_QUESTION) : 'thisOne';
    if (!scope) return false;
    undoable(scope === 'thisOne' ? 'Event deleted' : 'Events deleted', () =>
      applyWrites(records, planDelete(getWriteContext(), opened, scope)),
    );
    return true;
  };
}
