import { getMinutesUntilStart } from '@cleatbook/domain/games/pending';
import { formatResult } from '@cleatbook/domain/games/results';
import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import { formatShortLocation, formatShortTitle } from '@cleatbook/domain/schedule/short-text';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { type AgendaItem, isOn } from '@cleatbook/domain/today/agenda';
import { type Log, getEventMinutes, getWorkoutDefaults } from '@cleatbook/domain/today/logging';
import { getArrivalTime } from '@cleatbook/domain/today/overlaps';
import { pluralize } from '@cleatbook/domain/words';
import { createAbsenceAction } from '@/features/time-off/home-rows';
import { type HomeCommands, type HomeContext, type HomeHandler, type HomeRow, URGENCY } from '../home-row';

const STARTS_SOON_MINUTES = 120;

export function logWorkout(
  { session, runUndoable }: Pick<HomeCommands, 'session' | 'runUndoable'>,
  event: Occurrence,
): void {
  const defaults = getWorkoutDefaults(event);
  runUndoable(`Logged ${pluralize(defaults.durationMin, 'minute')}`, () =>
    session.records.save('workout', event.id, {}, { defaults }),
  );
}

function getLogSummary(log: Log): string {
  return log.recordType === 'workout' ? `Logged ${log.durationMin} min` : (formatResult(log) ?? 'Reviewed');
}

function getTimeFacts(event: Occurrence, { today, formatDay, formatTime }: HomeContext): string[] {
  const time = event.allDay ? 'All day' : formatTime(timeOfDay(event.start));
  if (event.day === today) return [time];
  if (event.day > today) return [formatDay(event.day), time];
  return [isOn(event, today) ? `Since ${formatDay(event.day)}` : formatDay(event.day)];
}

function getUpcomingUrgency(event: Occurrence, { now }: HomeContext): number {
  const isSoon = !event.allDay && getMinutesUntilStart(event, now) <= STARTS_SOON_MINUTES;
  return isSoon ? URGENCY.startsSoon : URGENCY.upcoming;
}

/** Returns an event's row. A source that offers something else for the event can spread it and keep its id. */
export function createEventRow({ event, overlap, log, excuse, offer }: AgendaItem, context: HomeContext): HomeRow {
  const { id, athleteId } = event;
  const timeFacts = getTimeFacts(event, context);
  const identity = { id: `event:${id}`, athleteId, title: formatShortTitle(context.recordSet, event) };
  if (log) {
    return {
      ...identity,
      urgency: URGENCY.none,
      isDone: true,
      details: [{ facts: timeFacts, value: getLogSummary(log) }],
      action: {
        title: 'Open',
        run: ({ open }) => open(log.recordType === 'workout' ? '/workout' : '/review', { id: log.id }),
      },
    };
  }

  const isOver = event.day < context.today && !isOn(event, context.today);
  const openEvent: HomeHandler = ({ open }) => open('/event-details', { athleteId, id });
  const status = event.cancelled ? 'Canceled' : excuse;
  const isUpcoming = !status && event.start > context.now;
  const arrival = isUpcoming && !!event.arrivalMinutes && context.formatTime(timeOfDay(getArrivalTime(event)));
  const row: HomeRow = {
    ...identity,
    urgency: isUpcoming ? getUpcomingUrgency(event, context) : URGENCY.none,
    value: offer === 'workout' ? `${getEventMinutes(event)} min` : undefined,
    details: [
      { facts: [...timeFacts, !isOver && formatShortLocation(event)], value: status },
      { facts: [arrival && `Arrive ${arrival}`, overlap && `Overlaps with ${overlap.names.join(' and ')}`] },
    ],
    action: { title: 'Open', run: openEvent },
    sideAction: offer || (isUpcoming && event.type !== 'rest') ? createAbsenceAction(event, context) : undefined,
  };
  if (!offer) return row;
  return {
    ...row,
    urgency: isOver ? URGENCY.overdue : URGENCY.dueToday,
    action:
      offer === 'workout'
        ? { title: 'Log', run: (commands) => logWorkout(commands, event) }
        : { title: 'Review', run: ({ open }) => open('/review', { id }) },
    hasShortcut: true,
    open: openEvent,
  };
}
