import { type Day, daysBetween, shiftDay } from '../days';
import { findTest, getTestTitle } from '../fitness-tests/catalogue';
import { getTestHistory, listPersonalBests, type PersonalBest } from '../fitness-tests/results';
import { formatTestValue, getValueParts } from '../fitness-tests/units';
import {
  formatProgress,
  getGoalProgress,
  type GoalProgress,
  hasGoalStarted,
  isOpen,
  listGoalProgress,
} from '../goals/progress';
import { getRecordKey } from '../records/registry';
import { getSkillChanges } from '../skills/changes';
import { pluralize } from '../words';
import { getEarliestDay, getFamilyUnit, isNewEntry, limitRows, type ReportRow, type ReportScope } from './rows';

/** More first ratings than this are an assessment, which gets one row. */
const MAX_FIRST_RATING_ROWS = 3;
/** A goal that is more overdue than this is listed only when it moves. */
const MAX_OVERDUE_DAYS = 28;

export function createPersonalBestRows(scope: ReportScope): ReportRow[] {
  const { recordSet, athleteId, range } = scope;
  const unit = getFamilyUnit(recordSet);
  const isNew = ({ result }: PersonalBest): boolean => isNewEntry(scope, result, result.date);
  const rows = listPersonalBests(recordSet, athleteId, range)
    .filter(isNew)
    .map((latest) => {
      const { test, result } = latest;
      const first = getTestHistory(recordSet, athleteId, test).personalBests.find(isNew) ?? latest;
      return {
        key: `best/${test.id}`,
        label: `${getTestTitle(test)}, new best`,
        value: `${getValueParts(test, first.previous.value, unit).number} to ${formatTestValue(test, result.value, unit)}`,
        isHighlighted: true,
        firstDay: first.result.date,
      };
    });
  return limitRows(scope, rows, 'new bests');
}

/** Gains, largest first, then drops, then first ratings. */
export function createSkillRows(scope: ReportScope): ReportRow[] {
  const changes: { row: ReportRow; change: number }[] = [];
  const firstRatingRows: ReportRow[] = [];
  for (const skillChange of getSkillChanges(scope.recordSet, scope.athleteId, scope.range)) {
    const { skill, after, ratings, isFirstRating } = skillChange;
    const reportedIndex = ratings.findIndex((rating) => !isNewEntry(scope, rating, rating.ratedAt));
    const firstDay = (reportedIndex < 0 ? ratings : ratings.slice(0, reportedIndex)).at(-1)?.ratedAt;
    if (!firstDay) continue;
    const before = ratings[reportedIndex]?.stars ?? skillChange.before;
    const row = { key: getRecordKey(skill), label: skill.name, value: pluralize(after, 'star'), firstDay };
    if (isFirstRating) firstRatingRows.push({ ...row, label: `${skill.name}, first rating` });
    else if (before !== after)
      changes.push({ row: { ...row, value: `${before} to ${row.value}` }, change: after - before });
  }
  const changeRows = changes.sort((a, b) => b.change - a.change).map(({ row }) => row);
  if (firstRatingRows.length <= MAX_FIRST_RATING_ROWS)
    return limitRows(scope, [...changeRows, ...firstRatingRows], 'skills');
  const assessmentRow = {
    key: 'firstRatings',
    label: 'First ratings',
    value: `${firstRatingRows.length} skills`,
    firstDay: getEarliestDay(firstRatingRows.map(({ firstDay }) => firstDay)),
  };
  return [...limitRows(scope, changeRows, 'skills'), assessmentRow];
}

function getLastDay({ range, today }: Pick<ReportScope, 'range' | 'today'>): Day {
  return range.to < today ? range.to : today;
}

/** Returns the goals that had begun by the report's last day, as they stood then. */
export function listStartedGoals(
  scope: Pick<ReportScope, 'recordSet' | 'athleteId' | 'range' | 'today'>,
): GoalProgress[] {
  const lastDay = getLastDay(scope);
  return listGoalProgress(scope.recordSet, scope.athleteId, lastDay).filter(
    ({ goal, status }) => status !== 'abandoned' && hasGoalStarted(goal, lastDay),
  );
}

function getGoalLabel({ recordSet, sharedGoalTitles }: ReportScope, { goal, skill }: GoalProgress): string {
  if (sharedGoalTitles?.includes(goal.title)) return `Goal: ${goal.title}`;
  const test = findTest(recordSet, goal.testId);
  const name = skill?.name ?? (test?.better === 'neither' ? undefined : test?.name);
  return name ? `Goal: ${name}` : 'Personal goal';
}

/** Undefined for a goal that had not begun before `firstDay`. */
function getPreviousProgress(
  { recordSet, reportedProgress }: ReportScope,
  { goal }: GoalProgress,
  firstDay: Day,
): number | undefined {
  if (reportedProgress) return reportedProgress.get(goal.id);
  const previousDay = shiftDay(firstDay, -1);
  return hasGoalStarted(goal, previousDay) ? getGoalProgress(recordSet, goal, previousDay).progress : undefined;
}

function createOpenGoalRow(scope: ReportScope, goalProgress: GoalProgress, firstDay: Day): ReportRow | undefined {
  const previousProgress = getPreviousProgress(scope, goalProgress, firstDay);
  const before = formatProgress(previousProgress ?? 0);
  const after = formatProgress(goalProgress.progress);
  const hasMoved = before !== after;
  if (!hasMoved && daysBetween(goalProgress.goal.targetDate, getLastDay(scope)) > MAX_OVERDUE_DAYS) return undefined;
  return {
    key: getRecordKey(goalProgress.goal),
    label: getGoalLabel(scope, goalProgress),
    value: hasMoved && previousProgress !== undefined ? `${before} to ${after}` : after,
    firstDay: hasMoved ? getLastDay(scope) : undefined,
  };
}

/** Goals that were achieved in the range, then those that moved since `firstDay`, then the other open ones. */
export function createGoalRows(scope: ReportScope, firstDay: Day): ReportRow[] {
  const goals = listStartedGoals(scope);
  const achievedRows = goals.flatMap((goalProgress) => {
    const { goal, achievedOn } = goalProgress;
    if (!achievedOn || !isNewEntry(scope, goal, achievedOn)) return [];
    const label = getGoalLabel(scope, goalProgress);
    return { key: getRecordKey(goal), label, value: 'Achieved', isHighlighted: true, firstDay: achievedOn };
  });
  const openRows = goals
    .filter(isOpen)
    .flatMap((goalProgress) => createOpenGoalRow(scope, goalProgress, firstDay) ?? [])
    .sort((a, b) => Number(!a.firstDay) - Number(!b.firstDay));
  return limitRows(scope, [...achievedRows, ...openRows], 'goals');
}
