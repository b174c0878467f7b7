import { type Day, shiftDay } from '../days';
import type { RecordSet } from '../records/record-set';
import { openEvent } from './event-form';
import { LAST_DAY, occurrencesBetween } from './occurrences';
import { type Write, writesToDelete } from './writes';

/** Ends every series of a team after `lastDay`, with one write a series. Without `teamId`, those that name no team. */
export function planTeamRepeatsEnd(
  recordSet: RecordSet,
  { athleteId, teamId, lastDay }: { athleteId: string; teamId: string | undefined; lastDay: Day },
  createId: () => string,
): Write[] {
  const from = shiftDay(lastDay, 1);
  const firstIds = new Map<string, string>();
  for (const { id, source, ...occurrence } of occurrencesBetween(recordSet, athleteId, from, LAST_DAY, from)) {
    const isOfTeam = recordSet.get('team', occurrence.teamId)?.id === teamId;
    if (source.kind === 'series' && isOfTeam && !firstIds.has(source.seriesId)) firstIds.set(source.seriesId, id);
  }
  return [...firstIds.values()]
    .flatMap((id) => openEvent(recordSet, athleteId, id) ?? [])
    .flatMap((opened) => writesToDelete(opened, 'allFuture', createId));
}
