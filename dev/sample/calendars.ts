import { shiftDay } from '@cleatbook/domain/days';
import type { SampleContext, SampleWeek } from './context';
import { isIndoorSeason } from './seasons';

const TEAM = { athleteId: 'mia', teamId: 'mia.indoor' };
const TEAM_NAME = 'Comets Indoor';
export const CALENDAR = { ...TEAM, name: 'Indoor league' };
export const CALENDAR_ID = 'indoor-league';
export const HALL_NAME = 'Eastside Sports Hall';
const OPPONENTS = ['Westmere', 'Alder', 'Dunmore'];
const INTERVAL_WEEKS = 2;

export function addClubCalendar({ add, today }: SampleContext): void {
  add('team', today, { athleteId: TEAM.athleteId, name: TEAM_NAME }, TEAM.teamId);
  add('calendarFeed', today, CALENDAR, CALENDAR_ID);
}

/** Adds the second team's game of every other Sunday. A phone may push a club event only as a restored one. */
export function addClubGame({ add, random, athlete, monday, weeksAgo, today, hasOffSeason }: SampleWeek): void {
  if (athlete.id !== TEAM.athleteId || weeksAgo % INTERVAL_WEEKS !== 0) return;
  const date = shiftDay(monday, 6);
  if (hasOffSeason && !isIndoorSeason(date)) return;
  const game = { opponent: OPPONENTS.at((weeksAgo / INTERVAL_WEEKS) % OPPONENTS.length), homeAway: 'home' as const };
  const eventId = add('feedEvent', monday, {
    ...game,
    athleteId: athlete.id,
    feedId: CALENDAR_ID,
    isRestored: true,
    type: 'game',
    title: `${TEAM_NAME} vs ${game.opponent}`,
    start: `${date}T15:00`,
    end: `${date}T15:50`,
    location: HALL_NAME,
    description: 'Flat shoes only. Arrive 20 minutes early.',
    arrivalMinutes: 20,
  });
  if (weeksAgo === 0)
    add('feedEventNote', monday, { athleteId: athlete.id, notes: 'Our turn to bring oranges' }, eventId);
  if (date >= today) return;
  const oppScore = random.between(0, 4);
  const figures = { teamScore: random.between(1, 5), oppScore, goalsConceded: oppScore, saves: random.between(3, 9) };
  add('gameReview', date, { ...TEAM, ...game, ...figures, eventId, date, minutesPlayed: 40 }, eventId);
}
