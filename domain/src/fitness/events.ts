import type { Day } from '../days';
import { includesName, isSameName } from '../games/names';
import type { RecordSet } from '../records/record-set';
import { findOccurrence, type Occurrence, occurrencesBetween } from '../schedule/occurrences';
import { findEventLog, getLogType } from '../today/logging';

/** The values of a workout, or of its unfinished form, that decide its event. */
interface WorkoutLink {
  athleteId: string;
  date: Day;
  title?: string;
  eventId?: string | null;
  isUnscheduled?: boolean | null;
}

export interface EventChoice {
  /** The practices and training of the workout's day that no other workout stands for. */
  events: Occurrence[];
  /** The chosen event, or else the only one whose title has the workout's title in it. */
  selected: Occurrence | undefined;
}

function findEventByTitle(events: readonly Occurrence[], title: string | undefined): Occurrence | undefined {
  const exactMatches = events.filter((event) => isSameName(event.title, title));
  const matches = exactMatches.length > 0 ? exactMatches : events.filter((event) => includesName(event.title, title));
  return matches.length === 1 ? matches[0] : undefined;
}

export function getEventChoice(recordSet: RecordSet, workoutId: string, link: WorkoutLink): EventChoice {
  const { athleteId, date, eventId } = link;
  const events = occurrencesBetween(recordSet, athleteId, date, date, date).filter(
    (event) => getLogType(event) === 'workout' && (findEventLog(recordSet, event)?.id ?? workoutId) === workoutId,
  );
  const linkedEvent = eventId ? findOccurrence(recordSet, athleteId, eventId) : undefined;
  if (linkedEvent) {
    const isListed = events.some(({ id }) => id === linkedEvent.id);
    return { events: isListed ? events : [linkedEvent, ...events], selected: linkedEvent };
  }
  return { events, selected: link.isUnscheduled ? undefined : findEventByTitle(events, link.title) };
}
