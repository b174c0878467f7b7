import type { SkillCategory } from './records';

export const STAR_LEVELS = [1, 2, 3, 4, 5] as const;
export const MAX_STARS = 5;

/** These describe pressure, not talent, so they hold at any age. */
const BALL_SKILL_MEANINGS = ['Learning it', 'Does it unopposed', 'Light pressure', 'Does it in games', 'Every game'];

const CATEGORY_MEANINGS: Partial<Record<SkillCategory, readonly string[]>> = {
  Fitness: ['Just starting', 'Shows in drills', 'Part of a game', 'Most of a game', 'The whole game'],
  Teamwork: ['Learning it', 'When reminded', 'Without reminders', 'In tough games', 'Sets the example'],
};

/** Returns what a rating of `stars` means for a skill in `category`. */
export function getStarMeaning(category: SkillCategory, stars: number): string {
  return (CATEGORY_MEANINGS[category] ?? BALL_SKILL_MEANINGS)[stars - 1] ?? '';
}
