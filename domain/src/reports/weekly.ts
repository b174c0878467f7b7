import { type Day, daysBetween, shiftDay } from '../days';
import { isOpen } from '../goals/progress';
import type { RecordSet } from '../records/record-set';
import { type ActiveRecord, getRecordKey } from '../records/registry';
import { getTeam } from '../teams/teams';
import { listStartedGoals } from './progress-rows';
import { type DayRange, getLastDays, isWithin } from './range';
import type { Recipient } from './recipients';
import type { Coverage } from './records';
import { assembleReport, listRows, type Report } from './report';
import type { ReportScope } from './rows';

const MAX_SECTION_ROWS = 6;
/** An entry that is logged later than this is not reported, and a longer gap between reports starts afresh. */
const MAX_LATE_DAYS = 28;

export interface WeeklyReport {
  /** Undefined when nothing is new to the recipient. */
  report: Report | undefined;
  /** The recipient's coverage once `report` has been sent. */
  coverage: Coverage;
  /** The coverage if sending fails. A first report has an empty one, so that the next report includes its days. */
  previousCoverage: Coverage;
}

/** Returns the dates of all the entries that a weekly report on `day` can depend on. */
export function getWeeklyWindow(day: Day): DayRange {
  return { from: shiftDay(day, -2 * MAX_LATE_DAYS), to: shiftDay(day, MAX_LATE_DAYS) };
}

function listEntryKeys(scope: ReportScope, range: DayRange): string[] {
  const { recordSet, athleteId } = scope;
  const entries = [
    ...(['workout', 'gameReview', 'testResult'] as const).flatMap((type) =>
      recordSet.list(type, athleteId).filter(({ date }) => isWithin(range, date)),
    ),
    ...recordSet.list('skillRating', athleteId).filter(({ ratedAt }) => isWithin(range, ratedAt)),
    ...listStartedGoals(scope).flatMap(({ goal, achievedOn }) =>
      achievedOn && isWithin(range, achievedOn) ? goal : [],
    ),
  ];
  return entries.map(getRecordKey).sort();
}

function createCoverage(scope: ReportScope, question: string | undefined): Coverage {
  const { from, to } = scope.range;
  const range = getLastDays(Math.min(MAX_LATE_DAYS, daysBetween(from, to) + 1), to);
  const openGoals = listStartedGoals(scope).filter(isOpen);
  return {
    ...range,
    entryKeys: listEntryKeys(scope, range),
    goalProgress: openGoals.map(({ goal, progress }) => [goal.id, progress]),
    ...(question !== undefined && { question }),
  };
}

/**
 * Builds what the server sends to `recipient` on `day`, and what the phone previews: the entries that this recipient has
 * not had. They are tracked by id and not by timestamp, since an edit renews a timestamp and an offline phone delivers
 * an old one.
 */
export function buildWeeklyReport(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  { coach, channel }: Recipient,
  day: Day,
): WeeklyReport {
  const schedule = recordSet.get('reportSchedule', athlete.id);
  const stored = coach.coverage?.[channel];
  const previous = stored && Math.abs(daysBetween(stored.to, day)) <= MAX_LATE_DAYS ? stored : undefined;
  const lastDay = previous && previous.to > day ? previous.to : day;
  const newDays = getLastDays(previous ? Math.max(1, daysBetween(previous.to, lastDay)) : 7, lastDay);
  const previousCoverage = previous ?? { from: newDays.from, to: shiftDay(newDays.from, -1), entryKeys: [] };
  const scope: ReportScope = {
    recordSet,
    athleteId: athlete.id,
    range: { from: previousCoverage.from, to: lastDay },
    today: lastDay,
    teamId: getTeam(recordSet, coach, lastDay).id,
    sharedGoalTitles: schedule?.sharedGoalTitles,
    sharesTimeOff: schedule?.sharesTimeOff,
    sharesOtherTeams: schedule?.sharesOtherTeams,
    maxRowCount: MAX_SECTION_ROWS,
    reportedKeys: new Set(previous?.entryKeys),
    reportedProgress: previous?.goalProgress && new Map(previous.goalProgress),
  };
  const report = assembleReport(scope, athlete.name, newDays.from);
  if (!listRows(report).some(({ firstDay }) => firstDay))
    return { report: undefined, coverage: createCoverage(scope, previous?.question), previousCoverage };

  const question = schedule?.question ?? undefined;
  const signature = schedule?.signature ?? recordSet.get('member', schedule?.updatedBy)?.displayName;
  return {
    report: { ...report, question: question === previous?.question ? undefined : question, signature },
    coverage: createCoverage(scope, question),
    previousCoverage,
  };
}
