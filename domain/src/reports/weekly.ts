import { type Day, daysBetween, shiftDay } from '../days';
import { isOpen } from '../goals/progress';
import { getOrCreate } from '../lists';
import type { RecordSet } from '../records/record-set';
import { type ActiveRecord, getRecordKey } from '../records/registry';
import { listStartedGoals } from './progress-rows';
import { type DayRange, getLastDays, isWithin } from './range';
import { listRecipients, listRecipientTeamIds, type Recipient } from './recipients';
import type { Coverage } from './records';
import { assembleReport, listRows, type Report } from './report';
import type { ReportScope } from './rows';

const MAX_SECTION_ROWS = 6;
/** An entry that is logged later than this is not reported, and a longer gap between reports starts afresh. */
const MAX_LATE_DAYS = 28;

export interface WeeklyReport {
  /** Undefined when nothing is new to the recipient. */
  report: Report | undefined;
  /** Returns the recipient's coverage once `report` has been sent. */
  getNextCoverage(): Coverage;
  /** The coverage if sending fails. A first report has an empty one, so that the next report includes its days. */
  previousCoverage: Coverage;
}

/** Returns the dates of all the entries that a weekly report on `day` can depend on. */
export function getWeeklyWindow(day: Day): DayRange {
  return { from: shiftDay(day, -2 * MAX_LATE_DAYS), to: shiftDay(day, MAX_LATE_DAYS) };
}

export function listSharedGoalTitles(recordSet: RecordSet, athleteId: string): string[] {
  const withheldGoals = recordSet.list('goal', athleteId).filter(({ isTitleWithheld }) => isTitleWithheld);
  const titles = recordSet.get('reportSchedule', athleteId)?.sharedGoalTitles ?? [];
  return titles.filter((title) => !withheldGoals.some((goal) => goal.title === title));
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

function createCoverage(scope: ReportScope, address: string, question: string | undefined): Coverage {
  const { from, to } = scope.range;
  const range = getLastDays(Math.min(MAX_LATE_DAYS, daysBetween(from, to) + 1), to);
  const openGoals = listStartedGoals(scope).filter(isOpen);
  return {
    ...range,
    address,
    entryKeys: listEntryKeys(scope, range),
    goalProgress: openGoals.map(({ goal, progress }) => [goal.id, progress]),
    question,
  };
}

function getPreviousCoverage({ coach, channel, address }: Recipient, day: Day): Coverage {
  const createEmptyCoverage = (from: Day): Coverage => ({ address, from, to: shiftDay(from, -1), entryKeys: [] });
  const stored = coach.coverage?.[channel];
  if (!stored || Math.abs(daysBetween(stored.to, day)) > MAX_LATE_DAYS)
    return createEmptyCoverage(getLastDays(7, day).from);
  if (stored.address === address) return stored;
  // A mail server also accepts mail to a mistyped address, so a corrected one gets the last report's week again.
  const weekStart = getLastDays(7, stored.to).from;
  return createEmptyCoverage(weekStart > stored.from ? weekStart : stored.from);
}

/**
 * Builds what the server sends to `recipient` on `day`, and what the phone previews: the entries that this recipient has
 * not had. They are tracked by id and not by timestamp, since an edit renews a timestamp and an offline phone delivers
 * an old one.
 */
export function buildWeeklyReport(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  recipient: Recipient,
  day: Day,
): WeeklyReport {
  const schedule = recordSet.get('reportSchedule', athlete.id);
  const previous = getPreviousCoverage(recipient, day);
  const lastDay = previous.to > day ? previous.to : day;
  const scope: ReportScope = {
    recordSet,
    athleteId: athlete.id,
    range: { from: previous.from, to: lastDay },
    today: lastDay,
    teamIds: listRecipientTeamIds(recordSet, recipient),
    sharedGoalTitles: listSharedGoalTitles(recordSet, athlete.id),
    sharesTimeOff: schedule?.sharesTimeOff,
    sharesOtherTeams: schedule?.sharesOtherTeams,
    maxRowCount: MAX_SECTION_ROWS,
    reportedKeys: new Set(previous.entryKeys),
    reportedProgress: previous.goalProgress && new Map(previous.goalProgress),
  };
  const report = assembleReport(scope, athlete.name, previous.to < day ? shiftDay(previous.to, 1) : lastDay);
  const hasNews = listRows(report).some(({ firstDay }) => firstDay);
  const question = hasNews ? (schedule?.question ?? undefined) : previous.question;
  const signature = schedule?.signature ?? recordSet.get('member', schedule?.updatedBy)?.displayName;
  const newQuestion = question === previous.question ? undefined : question;
  return {
    report: hasNews ? { ...report, question: newQuestion, signature } : undefined,
    getNextCoverage: () => createCoverage(scope, recipient.address, question),
    previousCoverage: previous,
  };
}

/** Returns each recipient to whom something is new on `day`. Those with the same team and coverage share one report. */
export function listPendingReports(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  day: Day,
): { recipient: Recipient; report: Report }[] {
  const reports = new Map<string, Report | undefined>();
  return listRecipients(recordSet, athlete.id).flatMap((recipient) => {
    const cacheKey = JSON.stringify({
      ...getPreviousCoverage(recipient, day),
      address: undefined,
      teamIds: listRecipientTeamIds(recordSet, recipient),
    });
    const report = getOrCreate(reports, cacheKey, () => buildWeeklyReport(recordSet, athlete, recipient, day).report);
    return report ? { recipient, report } : [];
  });
}
