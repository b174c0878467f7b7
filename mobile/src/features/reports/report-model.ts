import type { Day } from '@cleatbook/domain/days';
import { groupBy } from '@cleatbook/domain/lists';
import { getPeriodStart } from '@cleatbook/domain/periods';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { type DayRange, getLastDays } from '@cleatbook/domain/reports/range';
import { buildReport, filterRows, type Report } from '@cleatbook/domain/reports/report';
import { listPendingReports } from '@cleatbook/domain/reports/weekly';

/** A span that ends today, and so moves on at midnight, or two dates. */
export type ReportSpan = 7 | 30 | 'season' | DayRange;

export interface RowChoices {
  omittedKeys: readonly string[];
  sharesGoalTitles: boolean;
  sharesTimeOff: boolean;
}

export const DEFAULT_ROW_CHOICES: RowChoices = { omittedKeys: [], sharesGoalTitles: false, sharesTimeOff: false };

export function getSpanRange(span: ReportSpan, today: Day): DayRange {
  if (span === 'season') return { from: getPeriodStart(span, today), to: today };
  return typeof span === 'number' ? getLastDays(span, today) : span;
}

/** `report` is what the preview shows and what is shared. `fullReport` also has the rows that were left out. */
export function buildPreview(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  { span, today, teamId, choices }: { span: ReportSpan; today: Day; teamId: string | undefined; choices: RowChoices },
): { report: Report; fullReport: Report } {
  const sharedGoals = choices.sharesGoalTitles ? recordSet.list('goal', athlete.id) : [];
  const fullReport = buildReport(recordSet, athlete, {
    range: getSpanRange(span, today),
    today,
    teamId,
    sharedGoalTitles: sharedGoals.map(({ title }) => title),
    sharesTimeOff: choices.sharesTimeOff,
  });
  return { fullReport, report: filterRows(fullReport, ({ key }) => !choices.omittedKeys.includes(key)) };
}

interface WeeklyPreview {
  coaches: ActiveRecord<'coachContact'>[];
  report: Report;
}

/** Returns each different report that the server would send today, with the coaches who would get it. */
export function listWeeklyPreviews(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  today: Day,
): WeeklyPreview[] {
  const messages = listPendingReports(recordSet, athlete, today);
  return [...groupBy(messages, ({ report }) => JSON.stringify(report)).values()].flatMap((group) => {
    const report = group[0]?.report;
    return report ? { report, coaches: [...new Set(group.map(({ recipient }) => recipient.coach))] } : [];
  });
}
