import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { FieldsInput } from '@cleatbook/domain/records/registry';

const TEAM_NAME = 'Comets Indoor';
const OPPONENTS = ['Westmere Lynx', 'Alder Pumas', 'Dunmore Foxes'];
const INTERVAL_WEEKS = 2;

export const SAMPLE_CALENDAR_ID = 'indoor-league';
export const SAMPLE_CALENDAR: FieldsInput<'calendarFeed'> = { athleteId: 'mia', name: 'Indoor league' };

/** A game every other Sunday. A phone may push a club event only as a restored one. */
export function createSampleClubEvents(monday: Day, weeksAgo: number): FieldsInput<'feedEvent'>[] {
  if (weeksAgo % INTERVAL_WEEKS !== 0) return [];
  const sunday = shiftDay(monday, 6);
  const opponent = OPPONENTS.at((weeksAgo / INTERVAL_WEEKS) % OPPONENTS.length);
  return [
    {
      athleteId: SAMPLE_CALENDAR.athleteId,
      feedId: SAMPLE_CALENDAR_ID,
      isRestored: true,
      type: 'game',
      title: `${TEAM_NAME} vs ${opponent}`,
      start: `${sunday}T15:00`,
      end: `${sunday}T15:50`,
      opponent,
      homeAway: 'home',
      location: 'Eastside Sports Hall',
      description: 'Flat shoes only. Arrive 20 minutes early.',
      arrivalMinutes: 20,
    },
  ];
}
