import { shiftDay } from '@cleatbook/domain/days';
import type { SampleContext, SampleWeek } from './context';
import { HIDDEN_SKILL_ID } from './customizations';
import { getJugglingCount } from './fitness-tests';
import { getStars, listRatedSkills, RATING_INTERVAL_WEEKS } from './skills';
import { ACTION_STEPS } from './words';

const INTERVAL_WEEKS = 4;
const DURATION_DAYS = 98;
/** The goal of this week aims two stars up, so it stands at half today. */
const HALFWAY_GOAL_WEEKS_AGO = 8;
const STEP_INTERVAL_DAYS = 12;
const JUGGLING_GOAL_WEEKS_AGO = 7;

/** Aims at a skill that gains a star at its next rating. Without one, the goal goes by its steps. */
function addSkillGoal({ add, random, athlete, monday, weeksAgo, today }: SampleWeek): void {
  const skill = listRatedSkills(athlete, weeksAgo)
    .filter(({ id }) => id !== HIDDEN_SKILL_ID)
    .find(({ id }) => getStars(athlete, id, weeksAgo - RATING_INTERVAL_WEEKS) > getStars(athlete, id, weeksAgo));
  const currentLevel = skill ? getStars(athlete, skill.id, weeksAgo) : 2;
  const goalId = add('goal', monday, {
    athleteId: athlete.id,
    skillId: skill?.id,
    title: skill ? `Better ${skill.name.toLowerCase()}` : 'Talk more on defense',
    currentLevel,
    targetLevel: Math.min(5, currentLevel + (weeksAgo === HALFWAY_GOAL_WEEKS_AGO ? 2 : 1)),
    targetSetOn: monday,
    startDate: monday,
    targetDate: shiftDay(monday, DURATION_DAYS),
  });
  const firstIndex = random.between(0, 2);
  for (const [order, text] of ACTION_STEPS.slice(firstIndex, firstIndex + 3).entries()) {
    const doneOn = shiftDay(monday, STEP_INTERVAL_DAYS * (order + 1));
    add('actionStep', monday, { goalId, text, order, ...(doneOn < today ? { done: true, doneOn } : { done: false }) });
  }
}

function addJugglingGoal({ add, athlete, monday, weeksAgo }: SampleWeek): void {
  const targetValue = 5 * Math.ceil(getJugglingCount(athlete, 0) / 5) + 5;
  add('goal', monday, {
    athleteId: athlete.id,
    title: `${targetValue} juggles`,
    testId: 'juggling',
    baselineValue: getJugglingCount(athlete, weeksAgo + 2),
    targetValue,
    currentLevel: 1,
    targetLevel: 2,
    targetSetOn: monday,
    startDate: monday,
    targetDate: shiftDay(monday, 7 * (weeksAgo + 6)),
  });
}

export function addGoals(week: SampleWeek): void {
  if (week.weeksAgo > 0 && week.weeksAgo % INTERVAL_WEEKS === 0) addSkillGoal(week);
  if (week.weeksAgo === JUGGLING_GOAL_WEEKS_AGO) addJugglingGoal(week);
}

export function addAbandonedGoal({ add, today }: SampleContext): void {
  const startDate = shiftDay(today, -200);
  const dates = { startDate, targetSetOn: startDate, targetDate: shiftDay(startDate, DURATION_DAYS) };
  const levels = { currentLevel: 1, targetLevel: 3 };
  add('goal', startDate, {
    ...dates,
    ...levels,
    athleteId: 'sam',
    title: 'Learn the rainbow flick',
    status: 'abandoned',
  });
}
