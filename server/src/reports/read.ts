import type { Day } from '@cleatbook/domain/days';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { type FieldList, REPORT_FIELDS, type ReportType, SETUP_FIELDS } from '@cleatbook/domain/reports/report-fields';
import { getWeeklyWindow } from '@cleatbook/domain/reports/coverage';
import type { Queryable } from '../db/database';
import type { FamilyTransaction } from '../db/family-transaction';
import { queryRecords } from '../db/read-records';
import { recordStatements } from '../db/record-statements';

/** Rating all 58 skills every month for twelve years makes 8,400 records, or 2.5 MB without their notes. */
const RECORD_LIMIT = 25_000;
const BYTE_LIMIT = 8 * 1024 ** 2;

/** $1: the family's id, $2: the athlete's id, $3, $4 and $5: the weekly window's `from`, `to` and `minDay`. */
const IS_ATHLETES = 'athlete_id = $2';

function selectColumn(column: string, type: ReportType, condition = 'true'): string {
  const { tableName } = recordStatements[type];
  return `select ${column} from ${tableName} where family_id = $1 and not deleted and ${IS_ATHLETES} and ${condition}`;
}

/** `is true` makes each `in` one hashed lookup per row. As a join, it could be planned as a nested loop. */
function isAmong(column: string, ...selects: string[]): string {
  return `${IS_ATHLETES} and (${column} in (${selects.join(' union ')})) is true`;
}

const IS_RECIPIENT = isAmong('id', selectColumn('unnest(recipient_ids)', 'reportSchedule'));
const COVERAGE_START = `min(least(coverage #>> '{email,from}', coverage #>> '{phone,from}'))::date`;
/** A late entry can have any date in a recipient's coverage. */
const FIRST_DAY = `greatest($5::date, least($3::date, (${selectColumn(COVERAGE_START, 'coachContact', IS_RECIPIENT)})))`;
const IS_RECENT = `date between ${FIRST_DAY} and $4`;
const HAS_RECENT_TITLE = isAmong('title', selectColumn('title', 'workout', IS_RECENT));

/** One record for each title of a recent workout is enough to tell that the title is on the schedule. */
function isTitleSample(type: ReportType, condition = 'true'): string {
  return isAmong('id', `${selectColumn('min(id)', type, `${HAS_RECENT_TITLE} and ${condition}`)} group by title`);
}

const REPORT_CONDITIONS: Record<ReportType, string> = {
  family: 'true',
  athlete: 'id = $2',
  reportSchedule: 'id = $2',
  coachContact: IS_RECIPIENT,
  member: `id in (${selectColumn('updated_by', 'reportSchedule')})`,
  team: IS_ATHLETES,
  skill: 'true',
  skillSetting: IS_ATHLETES,
  skillRating: isAmong(
    'skill_id',
    selectColumn('skill_id', 'goal'),
    selectColumn('skill_id', 'skillRating', `rated_at between ${FIRST_DAY} and $4`),
  ),
  fitnessTest: 'true',
  testResult: isAmong('test_id', selectColumn('test_id', 'goal'), selectColumn('test_id', 'testResult', IS_RECENT)),
  workout: `(${IS_ATHLETES} and ${IS_RECENT}) or (${isTitleSample('workout', '(event_id is not null or has_schedule_title)')})`,
  gameReview: `${IS_ATHLETES} and ${IS_RECENT}`,
  goal: IS_ATHLETES,
  actionStep: `(goal_id in (${selectColumn('id', 'goal')})) is true`,
  timeOff: `${IS_ATHLETES} and coalesce(end_date, $4) >= ${FIRST_DAY}`,
  eventSeries: isTitleSample('eventSeries'),
  event: isTitleSample('event'),
  calendarFeed: IS_ATHLETES,
  feedEvent: isTitleSample('feedEvent', isAmong('feed_id', selectColumn('id', 'calendarFeed'))),
};

/** One statement, and so one snapshot. Past a limit its records are null, which `queryRecords` refuses. */
function buildBoundedSelect(fieldList: FieldList, conditions: Partial<Record<string, string>>): string {
  const selects = Object.entries(fieldList).map(([type, fields]) =>
    recordStatements[type as ReportType].selectFieldsWhere(fields, `not deleted and (${conditions[type] ?? 'true'})`),
  );
  return `
    select case when count(*) over () <= ${RECORD_LIMIT} and sum(octet_length(record::text)) over () <= ${BYTE_LIMIT}
      then record end as record
    from (${selects.join(' union all ')} limit ${RECORD_LIMIT + 1}) records`;
}

const SELECT_SETUP = { name: 'report.selectSetup', text: buildBoundedSelect(SETUP_FIELDS, {}) };
const SELECT_REPORT = { name: 'report.selectRecords', text: buildBoundedSelect(REPORT_FIELDS, REPORT_CONDITIONS) };

/** Reads the fields that say who gets a report, and when. */
export async function readSetup({ client, familyId }: FamilyTransaction): Promise<RecordSet> {
  return RecordSet.empty.with(await queryRecords(client, { ...SELECT_SETUP, values: [familyId] }));
}

/** Reads what one athlete's weekly report on `day` needs. Throws a `ReadLimitError` if that is too much. */
export async function readReportRecords(
  client: Queryable,
  { familyId, athleteId, day }: { familyId: string; athleteId: string; day: Day },
): Promise<RecordSet> {
  const { from, to, minDay } = getWeeklyWindow(day);
  return RecordSet.empty.with(
    await queryRecords(client, { ...SELECT_REPORT, values: [familyId, athleteId, from, to, minDay] }),
  );
}
