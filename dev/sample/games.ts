import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { FieldsInput, RecordType } from '@cleatbook/domain/records/registry';
import { type EntryKind, MINUTE_MS } from '@cleatbook/domain/sideline/timeline';

type AddRecord = <Type extends RecordType>(
  recordType: Type,
  day: Day,
  fields: FieldsInput<Type>,
  id?: string,
) => string;

const FUTSAL = { athleteId: 'sam', teamId: 'sam.futsal' };
const FUTSAL_MONTHS = ['11', '12', '01', '02'];
const OPPONENTS = ['City Futsal', 'Harbor Five', 'Northgate Indoor'];
/** Two halves of 20 minutes around a break of 5, in minutes since kick-off. */
const PRESSES: [number, EntryKind][] = [
  [0, 'periodStart'],
  [7, 'assist'],
  [14, 'off'],
  [17, 'opponentGoal'],
  [20, 'periodEnd'],
  [25, 'periodStart'],
  [28, 'on'],
  [39, 'goal'],
  [45, 'fullTime'],
];
/** The first is the result of `PRESSES`. */
const RESULTS = [
  { teamScore: 2, oppScore: 1, minutesPlayed: 31, goals: 1, assists: 1, rating: 8 },
  { teamScore: 3, oppScore: 3, teamShootoutScore: 4, oppShootoutScore: 3 },
  { teamScore: 2, oppScore: 5, minutesPlayed: 20, skillIds: ['close-control'] },
  { feeling: 'happy' as const, reflection: 'The ball is so much faster indoors.' },
];

export function addFutsalTeam(add: AddRecord, today: Day): void {
  add('team', today, { athleteId: FUTSAL.athleteId, name: 'Futsal' }, FUTSAL.teamId);
}

/** Adds the game of every second Sunday in winter, some with a sideline log, and the end of each season. */
export function addFutsalWeek(add: AddRecord, monday: Day, weeksAgo: number): void {
  const date = shiftDay(monday, 6);
  const isInSeason = (day: Day): boolean => FUTSAL_MONTHS.includes(day.slice(5, 7));
  if (weeksAgo < 1 || weeksAgo % 2 === 0 || !isInSeason(date)) return;
  const gameIndex = (weeksAgo - 1) / 2;
  const game = { ...FUTSAL, date, opponent: OPPONENTS[gameIndex % OPPONENTS.length] };
  const gameId = add('gameReview', date, { ...game, homeAway: 'neutral', ...RESULTS[gameIndex % RESULTS.length] });
  if (!isInSeason(shiftDay(date, 14)))
    add('season', date, { ...FUTSAL, startDate: `${Number(date.slice(0, 4)) - 1}-11-01`, endDate: date });
  if (gameIndex % RESULTS.length > 0) return;

  const toInstant = (minute: number): string =>
    new Date(Date.parse(`${date}T15:00Z`) + minute * MINUTE_MS).toISOString();
  const logId = add('gameLog', date, { ...game, gameId, periodCount: 2, isStarter: true, createdAt: toInstant(0) });
  for (const [minute, kind] of PRESSES) add('gameLogEntry', date, { logId, kind, occurredAt: toInstant(minute) });
}
