import { memoize, compareText } from '../lists';
import type { RecordSet } from '../records/record-set';

const SHOWN = 3;

interface Placed {
  location?: string | null;
  updatedAt: string;
}

const lastUses = memoize((records: readonly Placed[]) => {
  const uses = new Map<string, string>();
  for (const { location, updatedAt } of records)
    if (location && updatedAt > (uses.get(location) ?? '')) uses.set(location, updatedAt);
  return [...uses];
});

/** The locations that were last typed for an athlete, newest first. */
export function recentPlaces(recordSet: RecordSet, athleteId: string): string[] {
  const uses = [...lastUses(recordSet.list('event', athleteId)), ...lastUses(recordSet.list('eventSeries', athleteId))];
  return [...new Set(uses.sort(([, a], [, b]) => compareText(b, a)).map(([place]) => place))].slice(0, SHOWN);
}
