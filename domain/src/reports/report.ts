import type { Day } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { createAvailabilityRows, createGameRows, createHomeRows, createWorkoutRows } from './activity-rows';
import { createGoalRows, createPersonalBestRows, createSkillRows } from './progress-rows';
import { formatRange } from './range';
import { getEarliestDay, type ReportOptions, type ReportRow, type ReportScope } from './rows';

/** More than a page of the PDF holds. */
const MAX_SECTION_ROWS = 40;

export interface ReportSection {
  title: string;
  rows: ReportRow[];
}

/** A report in its final words. The preview, the text, the mail and the PDF only lay it out. */
export interface Report {
  /** For a subject line or a file name. */
  title: string;
  athleteName: string;
  /** "Mar 5 to 11" */
  dates: string;
  /** Of the last day. */
  year: string;
  sections: ReportSection[];
  question?: string;
  signature?: string;
}

export function listRows({ sections }: Pick<Report, 'sections'>): ReportRow[] {
  return sections.flatMap(({ rows }) => rows);
}

export function filterRows(report: Report, isIncluded: (row: ReportRow) => boolean): Report {
  const sections = report.sections.map(({ title, rows }) => ({ title, rows: rows.filter(isIncluded) }));
  return { ...report, sections: sections.filter(({ rows }) => rows.length > 0) };
}

/** The report's dates begin on `firstDay`, or on the date of an earlier entry that it includes. */
export function assembleReport(scope: ReportScope, athleteName: string, firstDay: Day): Report {
  const sections = [
    { title: 'Tests', rows: createPersonalBestRows(scope) },
    { title: 'At home', rows: createHomeRows(scope) },
    { title: 'Skills', rows: createSkillRows(scope) },
    { title: 'Workouts', rows: createWorkoutRows(scope) },
    { title: 'Games', rows: createGameRows(scope) },
    { title: 'Goals', rows: createGoalRows(scope, firstDay) },
    { title: 'Availability', rows: createAvailabilityRows(scope, firstDay) },
  ].filter(({ rows }) => rows.length > 0);
  const from = getEarliestDay([firstDay, ...listRows({ sections }).map((row) => row.firstDay)]) ?? firstDay;
  const dates = formatRange({ from, to: scope.range.to });
  const year = scope.range.to.slice(0, 4);
  return { title: `${athleteName}’s soccer report, ${dates}, ${year}`, athleteName, dates, year, sections };
}

/** Builds the report of a date range, which a family member shares from the phone. */
export function buildReport(recordSet: RecordSet, athlete: ActiveRecord<'athlete'>, options: ReportOptions): Report {
  const teamIds = options.teamId === undefined ? undefined : [options.teamId];
  const scope = { ...options, recordSet, athleteId: athlete.id, teamIds, maxRowCount: MAX_SECTION_ROWS };
  return assembleReport(scope, athlete.name, options.range.from);
}
