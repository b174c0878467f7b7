import { shiftDay } from '@cleatbook/domain/days';
import type { SampleContext, SampleWeek } from './context';
import { isIndoorSeason } from './seasons';

export const FUTSAL_TEAM = { athleteId: 'sam', teamId: 'sam.futsal' };
const OPPONENTS = ['City Futsal', 'Harbor Five', 'Northgate'];
const RESULTS = [
  { teamScore: 2, oppScore: 1, minutesPlayed: 31, goals: 1, assists: 1, rating: 8 },
  { teamScore: 3, oppScore: 3, teamShootoutScore: 4, oppShootoutScore: 3 },
  { teamScore: 2, oppScore: 5, minutesPlayed: 20, skillIds: ['close-control'] },
  { feeling: 'happy' as const, reflection: 'The ball is so much faster indoors.' },
];

export function addFutsalTeam({ add, today }: SampleContext): void {
  add('team', today, { athleteId: FUTSAL_TEAM.athleteId, name: 'Futsal' }, FUTSAL_TEAM.teamId);
}

/** Adds the unscheduled game of every other Sunday in winter, and the end of each season. */
export function addFutsalGame({ add, athlete, monday, weeksAgo }: SampleWeek): void {
  const date = shiftDay(monday, 6);
  if (athlete.id !== FUTSAL_TEAM.athleteId || weeksAgo % 2 !== 1 || !isIndoorSeason(date)) return;
  const gameIndex = (weeksAgo - 1) / 2;
  const opponent = OPPONENTS[gameIndex % OPPONENTS.length];
  add('gameReview', date, {
    ...FUTSAL_TEAM,
    ...RESULTS[gameIndex % RESULTS.length],
    date,
    opponent,
    homeAway: 'neutral',
  });
  if (!isIndoorSeason(shiftDay(date, 14)))
    add('season', date, { ...FUTSAL_TEAM, startDate: `${Number(date.slice(0, 4)) - 1}-11-01`, endDate: date });
}
