import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { getAbsenceLabel } from '@cleatbook/domain/time-off/attendance';
import { listTimeOff } from '@cleatbook/domain/time-off/time-off';
import { type HomeAction, type HomeContext, type HomeRow, URGENCY } from '@/features/home/home-row';
import { endTimeOff, setAbsent } from './time-off-actions';

/** Returns the side key's "Didn't go". */
export function createAbsenceAction(event: Occurrence, { now }: HomeContext): HomeAction {
  const title = getAbsenceLabel(event, now);
  return {
    title,
    run: ({ session, runUndoable }) => runUndoable(`Marked “${title}”`, () => setAbsent(session, event, true)),
  };
}

/** One row for each athlete who is out today. It omits the reason, since Home is on view at the field. */
export function getTimeOffRows({ recordSet, athletes, today, formatDay }: HomeContext): HomeRow[] {
  return athletes.flatMap(({ id: athleteId }): HomeRow[] => {
    const [entry] = listTimeOff(recordSet, athleteId, today, today);
    if (!entry) return [];
    const { id, startDate, endDate } = entry;
    return [
      {
        id: `time-off:${athleteId}`,
        athleteId,
        urgency: URGENCY.none,
        title: 'Time off',
        details: [{ facts: [endDate ? `Last day ${formatDay(endDate)}` : `Since ${formatDay(startDate)}`] }],
        action: {
          title: 'End',
          run: ({ session, runUndoable }) => runUndoable('Time off ended', () => endTimeOff(session, athleteId, today)),
        },
        hasShortcut: true,
        open: ({ open }) => open('/time-off', { id }),
      },
    ];
  });
}
