import { shiftDay } from '@cleatbook/domain/days';
import { findNextWeekday } from '@cleatbook/domain/schedule/recurrence';
import type { SampleContext, SampleWeek } from './context';
import { isIndoorSeason } from './seasons';

const TEAM = { athleteId: 'mia', teamId: 'mia.indoor' };
const TEAM_NAME = 'Comets Indoor';
const CALENDAR_ID = 'indoor-league';
const HALL_NAME = 'Eastside Sports Hall';
const OPPONENTS = ['Westmere', 'Alder', 'Dunmore'];
const INTERVAL_WEEKS = 2;
/** Tuesday. */
const CLINIC_WEEKDAY = 2;

export function addClubCalendar({ add, today }: SampleContext): void {
  add('team', today, { athleteId: TEAM.athleteId, name: TEAM_NAME }, TEAM.teamId);
  add('calendarFeed', today, { ...TEAM, name: 'Indoor league' }, CALENDAR_ID);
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

/** Adds the second team's next two keeper clinics. The club has just moved the first and cancelled the second. */
export function addClubChanges({ add, today }: SampleContext): void {
  const movedDate = findNextWeekday(shiftDay(today, 1), CLINIC_WEEKDAY);
  const cancelledDate = shiftDay(movedDate, 7);
  const clinic = {
    athleteId: TEAM.athleteId,
    feedId: CALENDAR_ID,
    isRestored: true,
    type: 'training',
    title: 'Keeper clinic',
    location: HALL_NAME,
    changedAt: `${shiftDay(today, -1)}T08:00:00.000Z`,
  } as const;
  const movedTimes = { start: `${movedDate}T17:00`, end: `${movedDate}T17:45`, previousStart: `${movedDate}T16:00` };
  add('feedEvent', today, { ...clinic, ...movedTimes });
  const cancelledTimes = { start: `${cancelledDate}T16:00`, end: `${cancelledDate}T16:45` };
  add('feedEvent', today, { ...clinic, ...cancelledTimes, cancelled: true, wasCancelled: false });
}
