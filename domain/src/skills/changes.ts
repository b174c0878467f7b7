import type { Day } from '../days';
import { groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getMean } from './levels';
import { getRatingHistory, type Rating } from './ratings';
import type { SkillCategory } from './records';
import { getVisibleSkills } from './visibility';

interface DayRange {
  from: Day;
  to: Day;
}

export interface RatingChange {
  /** The level when the range began or, if the skill had none, its first rating inside the range. */
  before: number;
  /** The level when the range ended. */
  after: number;
  change: number;
  /** The day from which `before` is the level in this range. */
  since: Day;
  /** The skill's only rating is inside the range, so there is nothing to compare it with. */
  isFirstRating: boolean;
  /** The ratings inside the range, newest first. */
  ratings: readonly Rating[];
}

export interface SkillChange extends RatingChange {
  skill: ActiveRecord<'skill'>;
}

/** Returns how `history` changed over a range of days, or `undefined` if it has no rating by the range's end. */
export function getRatingChange(history: readonly Rating[], { from, to }: DayRange): RatingChange | undefined {
  const earlierIndex = history.findIndex(({ ratedAt }) => ratedAt < from);
  const earlier = history[earlierIndex];
  const ratings = (earlier ? history.slice(0, earlierIndex) : history).filter(({ ratedAt }) => ratedAt <= to);
  const baseline = earlier ?? ratings.at(-1);
  if (!baseline) return undefined;

  // A first rating that was lowered on its own day was a mistake.
  const corrected = ratings.find(({ ratedAt }) => ratedAt === baseline.ratedAt) ?? baseline;
  const before = Math.min(baseline.stars, corrected.stars);
  const after = (ratings[0] ?? baseline).stars;
  const since = earlier ? from : baseline.ratedAt;
  return { before, after, change: after - before, since, isFirstRating: !earlier && ratings.length === 1, ratings };
}

/** Returns the change of each visible skill that has a rating by the end of `range`, in display order. */
export function getSkillChanges(recordSet: RecordSet, athleteId: string, range: DayRange): SkillChange[] {
  return getVisibleSkills(recordSet, athleteId).flatMap((skill) => {
    const change = getRatingChange(getRatingHistory(recordSet, athleteId, skill.id), range);
    return change ? { skill, ...change } : [];
  });
}

export interface CategoryChange {
  category: SkillCategory;
  skillCount: number;
  before: number | undefined;
  after: number | undefined;
}

export interface ChangeSummary {
  /** The skills that went up, biggest gain first. */
  gains: SkillChange[];
  /** The averages of the skills that can be compared, so that a first rating moves neither. */
  categories: CategoryChange[];
  /** The earliest day that a comparison starts from. */
  since: Day | undefined;
}

export function summarizeChanges(changes: readonly SkillChange[]): ChangeSummary {
  const comparable = changes.filter(({ isFirstRating }) => !isFirstRating);
  const categories = [...groupBy(comparable, ({ skill }) => skill.category)].map(([category, skills]) => ({
    category,
    skillCount: skills.length,
    before: getMean(skills.map(({ before }) => before)),
    after: getMean(skills.map(({ after }) => after)),
  }));
  const gains = comparable.filter(({ change }) => change > 0).sort((a, b) => b.change - a.change || b.after - a.after);
  return { gains, categories, since: comparable.map(({ since }) => since).sort()[0] };
}
