import { type Day, daysBetween, shiftDay } from '../days';
import { isOpen } from '../goals/progress';
import { compareText, groupBy, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import { createTeamResolver } from '../teams/teams';
import { listOtherTeamEntries } from './activity-rows';
import {
  addEntries,
  type DatedEntry,
  getEntryHash,
  hasEntry,
  hashRecordKey,
  listHashes,
  removeHashes,
  splitHashes,
} from './entry-hashes';
import { listStartedGoals } from './progress-rows';
import { type DayRange, getLastDays, isWithin } from './range';
import { listAddressContacts, type Recipient } from './recipients';
import type { Coverage } from './records';
import type { ReportEntry, ReportScope } from './rows';

/** An older entry is history. This bounds the coverage, which syncs, and what the server reads for a report. */
const MAX_LATE_DAYS = 366;
/** After a longer pause in the reports to an address, its coverage starts again. */
const MAX_PAUSE_DAYS = 28;
/** More than `MAX_OLD_ENTRIES` unreported entries of one type, each over `OLD_ENTRY_DAYS` old, are imported history. */
const MAX_OLD_ENTRIES = 20;
const OLD_ENTRY_DAYS = 90;
const TEAM_ENTRY_TYPES = ['workout', 'gameReview'] as const;

/** `covered`: sent, or history that is never sent. `otherTeam`: withheld, and counted in the hours with other teams. */
type EntryStatus = 'new' | 'covered' | 'otherTeam';
type EntryClassifier = (entry: ReportEntry, date: Day) => EntryStatus;
type EntryScope = Pick<ReportScope, 'recordSet' | 'athleteId' | 'range' | 'today'>;

const getHashSets = memoize(({ entryKeys = [], coveredHashes, otherTeamHashes }: Coverage) => ({
  coveredHashes: new Set([...listHashes(coveredHashes), ...entryKeys.map(hashRecordKey)]),
  otherTeamHashes: new Set(listHashes(otherTeamHashes)),
}));

function listEntries(scope: EntryScope): DatedEntry[] {
  const { recordSet, athleteId, range } = scope;
  return [
    ...([...TEAM_ENTRY_TYPES, 'testResult'] as const).flatMap((type) =>
      recordSet.list(type, athleteId).map((entry) => ({ entry, date: entry.date })),
    ),
    ...recordSet.list('skillRating', athleteId).map((entry) => ({ entry, date: entry.ratedAt })),
    ...listStartedGoals(scope).flatMap(({ goal, achievedOn }) => (achievedOn ? { entry: goal, date: achievedOn } : [])),
  ].filter(({ date }) => isWithin(range, date));
}

/** Returns the dates that a weekly report on `day` depends on. A recipient's coverage extends them back, up to `minDay`. */
export function getWeeklyWindow(day: Day): DayRange & { minDay: Day } {
  return { from: getLastDays(7, day).from, to: shiftDay(day, MAX_PAUSE_DAYS), minDay: shiftDay(day, -MAX_LATE_DAYS) };
}

/** A coach of several teams has a contact for each, and any of them may hold the address's coverage. */
function findStoredCoverage(recordSet: RecordSet, recipient: Recipient): Coverage | undefined {
  const { coach, channel, address } = recipient;
  const [latest] = listAddressContacts(recordSet, recipient)
    .flatMap(({ coverage }) => coverage?.[channel] ?? [])
    .filter((coverage) => coverage.address === address)
    .sort((a, b) => compareText(b.to, a.to));
  return latest ?? coach.coverage?.[channel];
}

/** Returns what `recipient` has had before the report of `day`. */
export function getCurrentCoverage(recordSet: RecordSet, recipient: Recipient, day: Day): Coverage {
  const { coach, address } = recipient;
  const stored = findStoredCoverage(recordSet, recipient);
  if (!stored || Math.abs(daysBetween(stored.failedOn ?? stored.to, day)) > MAX_PAUSE_DAYS) {
    const { from } = getLastDays(7, day);
    return { address, from, to: shiftDay(from, -1) };
  }
  if (stored.address === address) return stored;

  // A mail server also accepts mail to a mistyped address, so a corrected one gets the last report and its week again.
  const lastWeek = getLastDays(Math.min(7, daysBetween(stored.from, stored.to) + 1), stored.to);
  const lastWeekEntries = listEntries({ recordSet, athleteId: coach.athleteId, range: lastWeek, today: day });
  const resentHashes = new Set([
    ...splitHashes(stored.lastReportHashes),
    ...lastWeekEntries.map(({ entry }) => getEntryHash(entry)),
  ]);
  return {
    address,
    from: stored.from,
    to: shiftDay(lastWeek.from, -1),
    coveredHashes: removeHashes(stored.coveredHashes, resentHashes),
    otherTeamHashes: removeHashes(stored.otherTeamHashes, resentHashes),
    entryKeys: stored.entryKeys?.filter((key) => !resentHashes.has(hashRecordKey(key))),
    teamIds: stored.teamIds,
  };
}

/** Entries are tracked by id and not by timestamp, since an edit renews a timestamp and an offline phone delivers an old one. */
export function createEntryClassifier(scope: ReportScope, coverage: Coverage): EntryClassifier {
  const { recordSet, athleteId, range, teamIds } = scope;
  const { coveredHashes, otherTeamHashes } = getHashSets(coverage);
  const resolveTeam = createTeamResolver(recordSet, athleteId);
  const weekStart = getLastDays(7, range.to).from;

  const getTrackedStatus: EntryClassifier = (entry, date) => {
    // A goal that the last report showed as open is news when it is achieved, also for a second time.
    if (entry.recordType === 'goal' && scope.reportedProgress?.has(entry.id)) return 'new';
    if (hasEntry(coveredHashes, entry)) return 'covered';
    if (!TEAM_ENTRY_TYPES.some((type) => type === entry.recordType)) return 'new';
    const teamId = resolveTeam(entry.teamId, date).id;
    if (!teamIds?.includes(teamId)) return hasEntry(otherTeamHashes, entry) ? 'otherTeam' : 'new';
    const isNewTeam = coverage.teamIds !== undefined && !coverage.teamIds.includes(teamId);
    return isNewTeam && date < weekStart ? 'covered' : 'new';
  };

  const firstRecentDay = shiftDay(range.to, -OLD_ENTRY_DAYS);
  const importedEntries = new Set<ReportEntry>(
    TEAM_ENTRY_TYPES.flatMap((type) => {
      const oldEntries = recordSet
        .list(type, athleteId)
        .filter(({ date }) => date >= range.from && date < firstRecentDay)
        .filter((entry) => getTrackedStatus(entry, entry.date) === 'new');
      return oldEntries.length > MAX_OLD_ENTRIES ? oldEntries : [];
    }),
  );
  return (entry, date) => (importedEntries.has(entry) ? 'covered' : getTrackedStatus(entry, date));
}

/** Returns `coverage` as it is once the report of `scope` has been sent. A deleted entry stays, in case it is restored. */
export function advanceCoverage(scope: ReportScope, coverage: Coverage): Coverage {
  const getStatus = createEntryClassifier(scope, coverage);
  const withheldEntries = new Set<ReportEntry>(listOtherTeamEntries(scope));
  const entriesByStatus = groupBy(listEntries(scope), ({ entry, date }) =>
    withheldEntries.has(entry) ? 'otherTeam' : getStatus(entry, date),
  );
  const sentEntries = entriesByStatus.get('new') ?? [];
  const coveredEntries = sentEntries.concat(entriesByStatus.get('covered') ?? []);
  const sentHashes = sentEntries.map(({ entry }) => getEntryHash(entry));
  const openGoals = listStartedGoals(scope).filter(isOpen);
  return {
    ...scope.range,
    address: coverage.address,
    coveredHashes: addEntries(coverage.coveredHashes, coveredEntries, scope.range.from),
    otherTeamHashes: addEntries(coverage.otherTeamHashes, entriesByStatus.get('otherTeam') ?? [], scope.range.from),
    lastReportHashes: sentHashes.sort().join(''),
    teamIds: scope.teamIds && [...scope.teamIds],
    goalProgress: openGoals.map(({ goal, progress }) => [goal.id, progress]),
  };
}
