import type { Day } from '../days';
import type { Unit } from '../fitness/distance';
import type { RecordSet } from '../records/record-set';
import type { RecordRef } from '../records/registry';
import { type DayRange, isWithin } from './range';

export interface ReportRow {
  /** Identifies the row in any range, so that a row that was left out stays out. */
  key: string;
  label: string;
  value?: string;
  isHighlighted?: boolean;
  /** The date of the row's earliest entry. A row with no news, such as a goal that has not moved, has none. */
  firstDay?: Day;
}

/** A workout, game review, rating, test result or achieved goal. */
export interface ReportEntry extends RecordRef {
  formerId?: string | null;
  teamId?: string | null;
}

export interface ReportOptions {
  range: DayRange;
  today: Day;
  /** Limits games and practices to one team's. */
  teamId?: string;
  /** The goal titles that may be printed. */
  sharedGoalTitles?: readonly string[] | null;
  sharesTimeOff?: boolean | null;
  sharesOtherTeams?: boolean | null;
}

export interface ReportScope extends Omit<ReportOptions, 'teamId'> {
  recordSet: RecordSet;
  athleteId: string;
  /** Limits games and practices to these teams'. */
  teamIds: readonly string[] | undefined;
  /** In each section. */
  maxRowCount: number;
  /** Whether an earlier report has accounted for an entry in `range`. */
  isReported?: (entry: ReportEntry, date: Day) => boolean;
  /** The progress that the reader last saw, by goal id. */
  reportedProgress?: ReadonlyMap<string, number>;
  /** The time off that the reader knows of. */
  reportedTimeOff?: readonly DayRange[];
}

export function isNewEntry({ range, isReported }: ReportScope, entry: ReportEntry, date: Day): boolean {
  return isWithin(range, date) && !isReported?.(entry, date);
}

export function getFamilyUnit(recordSet: RecordSet): Unit {
  return recordSet.list('family')[0]?.unit ?? 'km';
}

/** Joins the facts that are known: "60 min, 1 goal". */
export function joinFacts(...facts: (string | false | 0 | null | undefined)[]): string {
  return facts.filter(Boolean).join(', ');
}

export function getEarliestDay(days: readonly (Day | undefined)[]): Day | undefined {
  return days.reduce((earliest, day) => (day && (!earliest || day < earliest) ? day : earliest), undefined);
}

/** Returns a row for each item. Past `maxRowCount`, the last row sums up all the remaining items. */
export function createLimitedRows<Item>(
  { maxRowCount }: ReportScope,
  items: readonly Item[],
  createRow: (item: Item) => ReportRow,
  createSummaryRow: (remainingItems: readonly Item[]) => ReportRow,
): ReportRow[] {
  if (items.length <= maxRowCount) return items.map(createRow);
  return [...items.slice(0, maxRowCount - 1).map(createRow), createSummaryRow(items.slice(maxRowCount - 1))];
}

/** Like `createLimitedRows`, for rows that have no total. `plural` names them, as in "goals". */
export function limitRows(scope: ReportScope, rows: readonly ReportRow[], plural: string): ReportRow[] {
  return createLimitedRows(
    scope,
    rows,
    (row) => row,
    (remainingRows) => ({
      key: `more/${plural}`,
      label: `${remainingRows.length} more ${plural}`,
      firstDay: getEarliestDay(remainingRows.map(({ firstDay }) => firstDay)),
    }),
  );
}
