import { isKeeper } from '../athletes/position';
import { type Day, shiftDay } from '../days';
import { listReviews } from '../games/seasons';
import { getGoalProgress, hasGoalStarted, isOpen } from '../goals/progress';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getRecentRatings, getStarsOnDay } from '../skills/ratings';
import { MAX_STARS } from '../skills/star-meanings';
import type { Rotation } from './rotation';
import { getTestSkillId } from './session-test';

type Athlete = ActiveRecord<'athlete'>;

const MAX_OVERDUE_DAYS = 183;
const RECENT_GAME_DAYS = 14;
const RECENT_EVALUATION_DAYS = 365;
const MAX_LOW_MARK = 3;

/** Why a skill is in a session. */
export type Focus = { skillId: string } & (
  | { source: 'goal' }
  | { source: 'game'; day: Day }
  | { source: 'coach'; coachName: string }
  | { source: 'rating'; stars: number }
  | { source: 'basics' }
);

const CORE_SKILL_IDS = ['ball-mastery', 'close-control', 'first-touch', 'short-passing', 'turns'];
const KEEPER_BASICS = ['keeper-handling', 'keeper-footwork', 'keeper-shot-stopping', 'keeper-throwing'];
const DEFAULT_BASICS = ['1v1-moves', 'finishing', 'juggling', 'change-of-direction'];
/** The position is free text. The first match wins, so "Defensive midfielder" is a midfielder. */
const POSITION_BASICS: readonly [pattern: RegExp, skillIds: string[]][] = [
  [/mid|\bc[ad]?m\b/i, ['receiving-on-the-turn', 'scanning', 'through-balls', 'shielding']],
  [/defen|back|sweeper|\b[clr]b\b/i, ['1v1-defending', 'pressing', 'tackling', 'long-passing']],
  [/wing|\b[lr]w\b/i, ['1v1-moves', 'crossing', 'speed-dribbling', 'finishing']],
  [/forward|striker|attack|\b(st|cf)\b/i, ['finishing', 'first-time-shots', '1v1-moves', 'weak-foot-finishing']],
];

function getPositionBasics(athlete: Athlete): string[] {
  if (isKeeper(athlete)) return KEEPER_BASICS;
  return POSITION_BASICS.find(([pattern]) => pattern.test(athlete.position ?? ''))?.[1] ?? DEFAULT_BASICS;
}

/** Returns the goals that are being worked on, soonest first. One that is overdue by half a year has been forgotten. */
export function listOpenGoals(recordSet: RecordSet, athleteId: string, day: Day): ActiveRecord<'goal'>[] {
  const minTargetDate = shiftDay(day, -MAX_OVERDUE_DAYS);
  return recordSet
    .list('goal', athleteId)
    .filter((goal) => goal.targetDate >= minTargetDate && hasGoalStarted(goal, day))
    .filter((goal) => isOpen(getGoalProgress(recordSet, goal, day)))
    .sort((a, b) => compareText(a.targetDate, b.targetDate) || compareText(a.id, b.id));
}

function listGoalFocuses(openGoals: readonly ActiveRecord<'goal'>[]): Focus[] {
  return openGoals.flatMap((goal): Focus[] => {
    const skillId = goal.skillId ?? getTestSkillId(goal.testId);
    return skillId ? [{ source: 'goal', skillId }] : [];
  });
}

/** The newest game comes first, so that a skill marked twice is credited to it. */
function listGameFocuses(recordSet: RecordSet, athleteId: string, day: Day): Focus[] {
  return [...listReviews(recordSet, athleteId, { from: shiftDay(day, -RECENT_GAME_DAYS), to: day })]
    .sort((a, b) => compareText(b.date, a.date))
    .flatMap(({ skillIds, date }) =>
      (skillIds ?? []).map((skillId): Focus => ({ source: 'game', skillId, day: date })),
    );
}

function listCoachFocuses(recordSet: RecordSet, athleteId: string, day: Day, skillIds: ReadonlySet<string>): Focus[] {
  const firstDay = shiftDay(day, -RECENT_EVALUATION_DAYS);
  const [latest] = recordSet
    .list('evaluation', athleteId)
    .filter(({ id, date }) => date >= firstDay && date <= day && recordSet.list('evaluationMark', id).length > 0)
    .sort((a, b) => compareText(b.date, a.date) || compareText(a.id, b.id));
  if (!latest) return [];
  const marks = recordSet.list('evaluationMark', latest.id).filter(({ skillId }) => skillIds.has(skillId));
  return filterLowest(marks, MAX_LOW_MARK).map(({ skillId }) => ({
    source: 'coach',
    skillId,
    coachName: latest.coachName,
  }));
}

function listRatingFocuses(recordSet: RecordSet, athleteId: string, day: Day, skillIds: ReadonlySet<string>): Focus[] {
  const levels = [...skillIds].flatMap((skillId) => {
    const stars = getStarsOnDay(getRecentRatings(recordSet, athleteId, skillId, day), day);
    return stars === undefined ? [] : [{ source: 'rating' as const, skillId, stars }];
  });
  return filterLowest(levels, MAX_STARS - 1);
}

/** Returns the two items with the fewest stars and all that tie with them, without those above `maxStars`. */
function filterLowest<Item extends { stars: number }>(items: readonly Item[], maxStars: number): Item[] {
  const [, secondLowest = maxStars] = items.map(({ stars }) => stars).sort((a, b) => a - b);
  return items.filter(({ stars }) => stars <= Math.min(secondLowest, maxStars));
}

/** Returns the first item of each list, then the second of each, and so on. */
function interleave<Item>(lists: readonly (readonly Item[])[]): Item[] {
  const length = Math.max(...lists.map((list) => list.length));
  return Array.from({ length }, (_, index) => lists.flatMap((list) => list[index] ?? [])).flat();
}

interface FocusOptions {
  openGoals: readonly ActiveRecord<'goal'>[];
  /** The skills that have a suitable drill. */
  skillIds: ReadonlySet<string>;
  rotation: Rotation;
}

/**
 * Returns the skills to practice on `day`, the most important first. The sources take turns, and a skill belongs to the
 * first that names it. Each goal comes a second time before the basics fill what is left.
 */
export function listFocuses(recordSet: RecordSet, athlete: Athlete, day: Day, options: FocusOptions): Focus[] {
  const { openGoals, skillIds, rotation } = options;
  const unusedSkillIds = new Set(skillIds);
  const comparePracticeDays = (a: Focus | undefined, b: Focus | undefined): number =>
    compareText(
      rotation.getLastPracticeDay('skillIds', a?.skillId ?? ''),
      rotation.getLastPracticeDay('skillIds', b?.skillId ?? ''),
    );
  const claimSkills = (focuses: readonly Focus[]): Focus[] => {
    const claimed: Focus[] = [];
    for (const focus of focuses) {
      if (unusedSkillIds.has(focus.skillId)) claimed.push(focus);
      unusedSkillIds.delete(focus.skillId);
    }
    return claimed.sort((a, b) => comparePracticeDays(a, b) || rotation.compareShuffled(a.skillId, b.skillId));
  };

  const goals = claimSkills(listGoalFocuses(openGoals));
  const otherSources = [
    listGameFocuses(recordSet, athlete.id, day),
    listCoachFocuses(recordSet, athlete.id, day, skillIds),
    listRatingFocuses(recordSet, athlete.id, day, skillIds),
  ]
    .map(claimSkills)
    // A short session has no room for every source, so the one that has waited longest goes first.
    .sort(([a], [b]) => comparePracticeDays(a, b));
  const basics = [getPositionBasics(athlete), CORE_SKILL_IDS].map((ids) =>
    claimSkills(ids.map((skillId) => ({ source: 'basics', skillId }))),
  );
  return [...interleave([goals, ...otherSources]), ...goals, ...interleave(basics)];
}
