import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { SampleContext, SampleWeek } from './context';

const TEAM = { athleteId: 'sam', teamId: 'sam.futsal' };
const SEASON_MONTHS = ['11', '12', '01', '02'];
const OPPONENTS = ['City Futsal', 'Harbor Five', 'Northgate'];
const RESULTS = [
  { teamScore: 2, oppScore: 1, minutesPlayed: 31, goals: 1, assists: 1, rating: 8 },
  { teamScore: 3, oppScore: 3, teamShootoutScore: 4, oppShootoutScore: 3 },
  { teamScore: 2, oppScore: 5, minutesPlayed: 20, skillIds: ['close-control'] },
  { feeling: 'happy' as const, reflection: 'The ball is so much faster indoors.' },
];

function isInSeason(day: Day): boolean {
  return SEASON_MONTHS.includes(day.slice(5, 7));
}

export function addFutsalTeam({ add, today }: SampleContext): void {
  add('team', today, { athleteId: TEAM.athleteId, name: 'Futsal' }, TEAM.teamId);
}

/** Adds the unscheduled game of every other Sunday in winter, and the end of each season. */
export function addFutsalGame({ add, athlete, monday, weeksAgo }: SampleWeek): void {
  const date = shiftDay(monday, 6);
  if (athlete.id !== TEAM.athleteId || weeksAgo % 2 !== 1 || !isInSeason(date)) return;
  const gameIndex = (weeksAgo - 1) / 2;
  const opponent = OPPONENTS[gameIndex % OPPONENTS.length];
  add('gameReview', date, { ...TEAM, ...RESULTS[gameIndex % RESULTS.length], date, opponent, homeAway: 'neutral' });
  if (!isInSeason(shiftDay(date, 14)))
    add('season', date, { ...TEAM, startDate: `${Number(date.slice(0, 4)) - 1}-11-01`, endDate: date });
}
