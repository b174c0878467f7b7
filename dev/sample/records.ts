import { shiftDay, weekStart } from '@cleatbook/domain/days';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { ATHLETES, CLUB_NAME, isTeenager, type SampleAthlete } from './athletes';
import { addClubCalendar, addClubGame } from './calendars';
import { type ContextOptions, createSampleContext, type SampleContext } from './context';
import { addCustomizations } from './customizations';
import { addTestResults } from './fitness-tests';
import { addFutsalGame, addFutsalTeam } from './futsal';
import { addLeagueGame } from './games';
import { addGoals } from './goals';
import { addEvaluation, addFormerMemberNote, addNote } from './notes';
import { addCoach, addProfile } from './reports';
import { addPractices } from './schedule';
import { addSeasonEnd } from './seasons';
import { addRatings } from './skills';
import { addTimeOff } from './time-off';
import { addHomePlan, addHomeSessions, addOwnDrill, addWorkouts } from './training';
import { addVideo } from './videos';

const FUTURE_WEEK_COUNT = 2;
const WEEKLY_GENERATORS = [
  addPractices,
  addTimeOff,
  addLeagueGame,
  addSeasonEnd,
  addClubGame,
  addFutsalGame,
  addVideo,
  addHomeSessions,
  addWorkouts,
  addTestResults,
  addRatings,
  addGoals,
  addNote,
  addEvaluation,
];

/** About a year of the sample family. */
export const YEAR_RECORD_COUNT = 2400;

export interface SampleOptions extends ContextOptions {
  count: number;
}

function addAthlete(context: SampleContext, athlete: SampleAthlete, index: number): void {
  const { add, today } = context;
  const { id, name, age, position, jerseyNumber } = athlete;
  const birth = { birthYear: Number(today.slice(0, 4)) - age, birthMonth: 1 };
  const createdAt = `${shiftDay(today, -365)}T12:0${index}:00.000Z`;
  add('athlete', today, { ...birth, name, position, jerseyNumber, club: CLUB_NAME, createdAt }, id);
  addHomePlan(context, athlete);
  addCoach(context, athlete);
  if (isTeenager(athlete)) addProfile(context, athlete);
}

/** Returns `count` records of two made-up athletes, week by week from two weeks ahead backward. */
export function createSampleRecords({ count, ...options }: SampleOptions): SyncRecord[] {
  const context = createSampleContext(options);
  const { records, today } = context;
  for (const [index, athlete] of ATHLETES.entries()) addAthlete(context, athlete, index);
  addClubCalendar(context);
  addFutsalTeam(context);
  addOwnDrill(context);
  addCustomizations(context);
  addFormerMemberNote(context);
  for (let weeksAgo = -FUTURE_WEEK_COUNT; records.length < count; weeksAgo++) {
    const monday = shiftDay(weekStart(today), -7 * weeksAgo);
    for (const athlete of ATHLETES)
      for (const addRecords of WEEKLY_GENERATORS) addRecords({ ...context, athlete, monday, weeksAgo });
  }
  return records.slice(0, count);
}
