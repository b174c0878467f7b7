import type { Day } from '../days';
import { formatDistance, type Unit } from '../fitness/distance';
import { formatOpponent, formatResult } from '../games/results';
import { formatProgress } from '../goals/progress';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, RecordType } from '../records/registry';
import { pluralize, signed } from '../words';
import { type Facts, factsIn, type GoalChange, type SkillChange } from './facts';
import type { DayRange } from './range';
import { type Almanac, listed, section, type Summary, type SummaryRow, type SummarySection, tally } from './summary';

/** All that a report reads. */
export const REPORT_TYPES: readonly RecordType[] = [
  'family',
  'athlete',
  'skill',
  'skillRating',
  'workout',
  'goal',
  'actionStep',
  'gameReview',
];

type DateWords = (day: Day) => string;

function sum<Field extends string>(entries: readonly { [Key in Field]?: number | null }[], field: Field): number {
  return entries.reduce((total, entry) => total + (entry[field] ?? 0), 0);
}

const trendOf = (change: number): SummaryRow['trend'] => (change === 0 ? undefined : change > 0 ? 'up' : 'down');
const isGain = ({ change }: SkillChange): boolean => change > 0;

function scoring(games: readonly ActiveRecord<'gameReview'>[]): string[] {
  const [goals, assists] = [sum(games, 'goals'), sum(games, 'assists')];
  return [...(goals ? [pluralize(goals, 'goal')] : []), ...(assists ? [pluralize(assists, 'assist')] : [])];
}

function skillSection({ skills }: Facts): SummarySection[] {
  const changed = skills.filter(({ before, after }) => before !== after);
  const same = skills.length - changed.length;
  const note = listed(skills.length && `${skills.length} rated`, same && `${same} unchanged`);
  return section({ title: 'Skills, 1 to 5 Stars', note, most: 5 }, changed, ({ name, before, after, change }) => ({
    title: name,
    value: before ? `${before} to ${after} (${signed(change)})` : `First rated ${after}`,
    trend: trendOf(change),
  }));
}

function gameSection({ games }: Facts, dateOf: DateWords): SummarySection[] {
  const note = games.length > 1 ? listed(`${sum(games, 'minutesPlayed')} min`, ...scoring(games)) : undefined;
  return section({ title: 'Games', note, most: 3 }, games, (game) => ({
    title: formatOpponent(game),
    detail: listed(
      dateOf(game.date),
      game.minutesPlayed != null && `${game.minutesPlayed} min`,
      ...scoring([game]),
      game.rating != null && `rated ${game.rating}/10`,
    ),
    value: formatResult(game) ?? '',
  }));
}

function workoutSection({ workouts }: Facts, dateOf: DateWords, unit: Unit): SummarySection[] {
  const distance = (km: number | null | undefined): string => (km ? formatDistance(km, unit) : '');
  const note = workouts.length > 1 ? listed(`${workouts.length} in all`, distance(sum(workouts, 'distanceKm'))) : '';
  return section({ title: 'Workouts', note, most: 4 }, workouts, (workout) => ({
    title: workout.title,
    detail: listed(dateOf(workout.date), workout.category, distance(workout.distanceKm)),
    value: `${workout.durationMin} min`,
  }));
}

function goalRow({ goal, skill, steps, status, progress, before }: GoalChange, dateOf: DateWords): SummaryRow {
  const { title, targetDate } = goal;
  if (status === 'achieved') return { title, value: 'Achieved', trend: 'up' };
  const done = !skill && steps.length && `${steps.filter((step) => step.done).length} of ${steps.length} steps done`;
  return {
    title,
    detail: listed(`${status === 'overdue' ? 'Was due' : 'Due'} ${dateOf(targetDate)}`, done),
    value: [...new Set([before, progress])].map(formatProgress).join(' to '),
    trend: trendOf(progress - before),
  };
}

/** The two things that a coach would most want to hear. */
function news({ skills, games, workouts, goals }: Facts): string {
  const moved = goals.find(({ hasMoved }) => hasMoved);
  const gain = skills.find(isGain);
  const played = scoring(games).join(' and ') || `${sum(games, 'minutesPlayed')} min`;
  const sentences = [
    moved?.status === 'achieved' && `Achieved “${moved.goal.title}”.`,
    gain && `${gain.name} is up to ${gain.after} stars.`,
    games.length && `${played} in ${pluralize(games.length, 'game')}.`,
    workouts.length && `${sum(workouts, 'durationMin')} min in ${pluralize(workouts.length, 'workout')}.`,
    !gain && skills.length && `${pluralize(skills.length, 'skill')} rated.`,
    moved && !moved.skill && moved.status !== 'achieved' && `Worked on “${moved.goal.title}”.`,
  ];
  return sentences.filter(Boolean).slice(0, 2).join(' ') || 'Nothing was logged on these days.';
}

/** The one report, wherever it is shown or sent. It reads no prose and no event, so neither can reach a coach. */
export function buildReport(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  range: DayRange,
  almanac: Almanac,
): Summary {
  const { from, to } = range;
  const facts = factsIn(recordSet, athlete.id, range, almanac);
  const dateOf: DateWords = (day) => (day.slice(0, 4) === to.slice(0, 4) ? almanac.monthDay : almanac.fullDate)(day);
  const dates = from === to ? almanac.fullDate(to) : `${dateOf(from)} – ${almanac.fullDate(to)}`;
  return {
    title: `${athlete.name}’s soccer report, ${dates}`,
    kind: 'Soccer Report',
    name: athlete.name,
    dates,
    lead: news(facts),
    figures: [
      tally(facts.skills.filter(isGain).length, 'Skill up', 'Skills up'),
      { value: sum(facts.workouts, 'durationMin'), title: 'Workout min' },
      tally(facts.games.length, 'Game'),
    ],
    sections: [
      ...skillSection(facts),
      ...gameSection(facts, dateOf),
      ...workoutSection(facts, dateOf, recordSet.list('family')[0]?.unit ?? 'km'),
      ...section({ title: 'Development Goals', most: 3 }, facts.goals, (goal) => goalRow(goal, dateOf)),
    ],
  };
}
