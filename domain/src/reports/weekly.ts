import { type Day, shiftDay } from '../days';
import { getOrCreate } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { listSharedTimeOff } from './activity-rows';
import { advanceCoverage, createEntryClassifier, getCurrentCoverage, getWeeklyWindow } from './coverage';
import { listRecipients, listRecipientTeamIds, type Recipient } from './recipients';
import type { Coverage } from './records';
import { assembleReport, listRows, type Report } from './report';
import type { ReportScope } from './rows';

const MAX_SECTION_ROWS = 6;

export interface WeeklyReport {
  /** Undefined when nothing is new to the recipient. */
  report: Report | undefined;
  /** Returns the recipient's coverage once `report` has been sent. */
  getNextCoverage(): Coverage;
  /** The coverage if sending fails. A first report has an empty one, so that the next report includes its days. */
  rollbackCoverage: Coverage;
  /** Changes when a parent changes what this recipient may see. */
  sharingKey: string;
}

export function listSharedGoalTitles(recordSet: RecordSet, athleteId: string): string[] {
  const withheldGoals = recordSet.list('goal', athleteId).filter(({ isTitleWithheld }) => isTitleWithheld);
  const titles = recordSet.get('reportSchedule', athleteId)?.sharedGoalTitles ?? [];
  return titles.filter((title) => !withheldGoals.some((goal) => goal.title === title));
}

/** Builds what the server sends to `recipient` on `day`, and what the phone previews: the entries that are new to them. */
export function buildWeeklyReport(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  recipient: Recipient,
  day: Day,
): WeeklyReport {
  const schedule = recordSet.get('reportSchedule', athlete.id);
  const previous = getCurrentCoverage(recordSet, recipient, day);
  const lastDay = previous.to > day ? previous.to : day;
  const { minDay } = getWeeklyWindow(day);
  const clampDay = (date: Day): Day => (date > minDay ? date : minDay);
  const fullScope: ReportScope = {
    recordSet,
    athleteId: athlete.id,
    range: { from: clampDay(previous.from), to: lastDay },
    today: lastDay,
    teamIds: listRecipientTeamIds(recordSet, recipient),
    sharedGoalTitles: listSharedGoalTitles(recordSet, athlete.id),
    sharesTimeOff: schedule?.sharesTimeOff,
    sharesOtherTeams: schedule?.sharesOtherTeams,
    maxRowCount: MAX_SECTION_ROWS,
    reportedProgress: previous.goalProgress && new Map(previous.goalProgress),
    reportedTimeOff: previous.timeOff,
  };
  const getStatus = createEntryClassifier(fullScope, previous);
  const scope: ReportScope = { ...fullScope, isReported: (entry, date) => getStatus(entry, date) !== 'new' };
  const firstDay = previous.to < day ? clampDay(shiftDay(previous.to, 1)) : lastDay;
  const report = assembleReport(scope, athlete.name, firstDay);
  const hasNews = listRows(report).some(({ firstDay }) => firstDay);
  const question = hasNews ? (schedule?.question ?? undefined) : previous.question;
  const signature = schedule?.signature ?? recordSet.get('member', schedule?.updatedBy)?.displayName;
  const newQuestion = question === previous.question ? undefined : question;
  return {
    report: hasNews ? { ...report, question: newQuestion, signature } : undefined,
    getNextCoverage: () => ({
      ...advanceCoverage(scope, previous),
      timeOff: listSharedTimeOff(scope, firstDay),
      question,
    }),
    rollbackCoverage: { ...previous, failedOn: lastDay },
    sharingKey: JSON.stringify([
      scope.teamIds,
      scope.sharedGoalTitles,
      !!scope.sharesTimeOff,
      !!scope.sharesOtherTeams,
    ]),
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
      ...getCurrentCoverage(recordSet, recipient, day),
      address: undefined,
      teamIds: listRecipientTeamIds(recordSet, recipient),
    });
    const report = getOrCreate(reports, cacheKey, () => buildWeeklyReport(recordSet, athlete, recipient, day).report);
    return report ? { recipient, report } : [];
  });
}
