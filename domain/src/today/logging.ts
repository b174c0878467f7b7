import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../days';
import { DURATION_LIMIT } from '../fitness/records';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { Fields, ActiveRecord } from '../records/registry';
import type { Occurrence } from '../schedule/occurrences';

/** The record types that say what became of an event. One made from an event takes its id, on every phone. */
export type LogType = 'workout' | 'gameReview';
export type Log = ActiveRecord<'workout'> | ActiveRecord<'gameReview'>;

const USUAL_MINUTES = 60;

/** Ordered by id, so that editing a log does not change which event it is matched to. */
export function logsOn(recordSet: RecordSet, athleteId: string, day: Day): Log[] {
  const familyLogs = [...recordSet.listBy('workout', 'date', day), ...recordSet.listBy('gameReview', 'date', day)];
  return familyLogs.filter((log) => log.athleteId === athleteId).sort((a, b) => compareText(a.id, b.id));
}

export function getLogType({ type, cancelled }: Occurrence): LogType | undefined {
  if (cancelled || !type || type === 'rest') return undefined;
  return type === 'game' ? 'gameReview' : 'workout';
}

function isNamedAfter(log: Log, { title, opponent }: Occurrence): boolean {
  if (log.recordType === 'workout') return log.title.toLowerCase() === title.toLowerCase();
  return (opponent ?? title).toLowerCase().includes(log.opponent.toLowerCase());
}

/**
 * The workout or review of each event that has one, by the event's id. One that was typed from scratch stands for an
 * event of its day too: first by name, and then any review for any game.
 */
export function matchLogsToEvents(recordSet: RecordSet, events: readonly Occurrence[]): Map<string, Log> {
  const found = new Map<string, Log>();
  const claim = (find: (event: Occurrence, type: LogType, free: Log[]) => Log | undefined): void => {
    for (const event of events) {
      const type = getLogType(event);
      if (!type || found.has(event.id)) continue;
      const taken = new Set(found.values());
      const free = logsOn(recordSet, event.athleteId, event.day).filter(
        (log) => log.recordType === type && !taken.has(log),
      );
      const log = find(event, type, free);
      if (log) found.set(event.id, log);
    }
  };
  claim(
    ({ id }, type, free) => (recordSet.get(type, id) as Log | undefined) ?? free.find(({ eventId }) => eventId === id),
  );
  claim((event, _, free) => free.find((log) => isNamedAfter(log, event)));
  claim((_, type, free) => (type === 'gameReview' ? free[0] : undefined));
  return found;
}

/** An event with no times, no length or the length of a camp says nothing of the time played, and counts as an hour. */
export function getEventMinutes({ start, end, allDay }: Occurrence): number {
  const minutes = differenceInMinutes(parseISO(end), parseISO(start));
  return allDay || minutes < 1 || minutes > DURATION_LIMIT ? USUAL_MINUTES : minutes;
}

export function getWorkoutDefaults(event: Occurrence): Fields<'workout'> {
  const { id: eventId, athleteId, title, day: date } = event;
  return { athleteId, eventId, title, date, category: 'cardio', durationMin: getEventMinutes(event), intensity: 5 };
}

/** Minutes and rating start unset, so that no guess reaches a coach. */
export function newReview(athleteId: string, today: Day, game: Occurrence | undefined): Partial<Fields<'gameReview'>> {
  const nil = { athleteId, teamScore: 0, oppScore: 0, goals: 0, assists: 0 };
  if (!game) return { ...nil, date: today, homeAway: 'home' };
  return { ...nil, eventId: game.id, date: game.day, opponent: game.opponent, homeAway: game.homeAway };
}
