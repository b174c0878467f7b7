import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { findOccurrence, type Occurrence } from '../schedule/occurrences';
import type { Task } from '../tasks';
import { findEventLog, type Log } from '../today/logging';
import { createTeamResolver } from './teams';

type TeamLog = Log | ActiveRecord<'gameLog'>;

export interface LogMove {
  recordType: TeamLog['recordType'];
  id: string;
  teamId: string | null;
}

/** An edit that may have given the occurrences `eventIds` another team. */
export interface TeamChange {
  before: RecordSet;
  after: RecordSet;
  athleteId: string;
  eventIds: readonly string[];
}

function listEventLogs(recordSet: RecordSet, event: Occurrence): TeamLog[] {
  const matchedLog = findEventLog(recordSet, event);
  const logs = [
    matchedLog ?? [],
    recordSet.listBy('workout', 'eventId', event.id),
    recordSet.listBy('gameReview', 'eventId', event.id),
    recordSet.listBy('gameLog', 'gameId', matchedLog?.id ?? event.id),
  ];
  return [...new Set<TeamLog>(logs.flat())];
}

/** The workouts, reviews and sideline logs that follow their event. One that the family gave another team stays. */
export function* planLogMoves({ before, after, athleteId, eventIds }: TeamChange): Task<LogMove[]> {
  const resolveTeam = createTeamResolver(before, athleteId);
  const moves: LogMove[] = [];
  for (const eventId of eventIds) {
    // Matching a log by its name reads the whole day's schedule, so each event is a step.
    yield;
    const [event, nextEvent] = [before, after].map((recordSet) => findOccurrence(recordSet, athleteId, eventId));
    if (!event || !nextEvent || event.teamId === nextEvent.teamId) continue;
    for (const { recordType, id, teamId, date } of listEventLogs(before, event)) {
      const hasEventTeam = !teamId || teamId === resolveTeam(event.teamId, date).id;
      if (hasEventTeam) moves.push({ recordType, id, teamId: nextEvent.teamId ?? null });
    }
  }
  return moves;
}
