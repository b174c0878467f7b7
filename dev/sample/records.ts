import { type Day, shiftDay, weekStart } from '@cleatbook/domain/days';
import type { FieldsInput, RecordType, SyncRecord } from '@cleatbook/domain/records/registry';
import { CATALOGUE, KEEPER_SKILL_IDS } from '@cleatbook/domain/skills/catalogue';
import { createSampleClubEvents, SAMPLE_CALENDAR, SAMPLE_CALENDAR_ID } from './calendars';
import { Dice } from './dice';
import { createSampleTestResults } from './fitness-tests';
import { addFutsalTeam, addFutsalWeek } from './games';
import { addNotesWeek } from './notes';
import { createSampleProfile, createSampleReportSchedule } from './reports';
import { createSamplePracticeLogs, createSampleSegment } from './schedule';
import { createSampleTimeOff } from './time-off';
import { createSampleHomeSessions, SAMPLE_HOME } from './training';
import { CLIPS, GROUNDS, remark, STEPS, TAGS, TEAMS, WORKOUTS } from './words';

const ATHLETES = [
  {
    id: 'sam',
    name: 'Sam',
    age: 14,
    position: 'Midfielder',
    jerseyNumber: 8,
    weekdays: [2, 4],
    startTime: '17:00',
    endTime: '18:30',
    kickoff: 10,
  },
  {
    id: 'mia',
    name: 'Mia',
    age: 9,
    position: 'Forward',
    jerseyNumber: 11,
    weekdays: [1, 4],
    startTime: '16:30',
    endTime: '17:30',
    kickoff: 13,
  },
];
const SKILLS = CATALOGUE.filter(({ id, category }) => category !== 'Heading' && !KEEPER_SKILL_IDS.has(id));
const TERM_WEEKS = 16;

export interface SampleOptions {
  seed: string | number;
  today: Day;
  /** About 1,700 make a year. */
  count: number;
  authorMemberId: string;
}

/** Two made-up athletes, and as many of their weeks as it takes, from the next two backward. */
export function sampleRecords({ seed, today, count, authorMemberId }: SampleOptions): SyncRecord[] {
  const dice = new Dice(seed);
  const records: SyncRecord[] = [];
  const sometimes = (percent: number): string | undefined => (dice.chance(percent) ? remark(dice) : undefined);

  function add<Type extends RecordType>(recordType: Type, day: Day, fields: FieldsInput<Type>, id = dice.id()): string {
    const updatedAt = new Date(
      Date.parse(day < today ? day : shiftDay(today, -1)) - dice.between(0, 40_000_000),
    ).toISOString();
    records.push({ ...(fields as object), recordType, id, updatedAt, deleted: false });
    return id;
  }

  function addGame(athleteId: string, date: Day, kickoff: number): void {
    const game = { athleteId, opponent: dice.pick(TEAMS), homeAway: dice.pick(['home', 'away'] as const) };
    const times = { start: `${date}T${kickoff}:00`, end: `${date}T${kickoff + 1}:30` };
    const eventId = add('event', date, {
      ...game,
      ...times,
      type: 'game',
      title: 'Game',
      location: dice.pick(GROUNDS),
    });
    // One game of the last week is left for Today to offer.
    if (date >= (athleteId === 'mia' ? shiftDay(today, -7) : today)) return;
    const teamScore = dice.between(0, 4);
    const goals = dice.between(0, Math.min(2, teamScore));
    const figures = {
      teamScore,
      goals,
      assists: dice.between(0, Math.min(1, teamScore - goals)),
      oppScore: dice.between(0, 3),
    };
    const prose = {
      strengths: sometimes(80),
      improve: sometimes(70),
      coachFeedback: sometimes(40),
      reflection: sometimes(50),
    };
    const gameId = add('gameReview', date, {
      ...game,
      ...figures,
      ...prose,
      eventId,
      date,
      minutesPlayed: 5 * dice.between(6, 14),
      rating: dice.between(5, 9),
    });
    const url = `https://${dice.pick(['www.youtube.com/results?search_query', 'vimeo.com/search?q'])}=soccer+drill+${dice.between(1, 999)}`;
    const kind = dice.pick([{ kind: 'game', gameId }, { kind: 'training' }] as const);
    add('video', date, {
      ...kind,
      athleteId,
      source: 'link',
      url,
      title: dice.pick(CLIPS),
      date,
      tags: [dice.pick(TAGS)],
      highlight: dice.chance(25),
    });
  }

  function addDay(athleteId: string, date: Day, weeksAgo: number): void {
    if (dice.chance(60)) {
      const workout = dice.pick(WORKOUTS);
      const amount =
        workout.category === 'cardio'
          ? { distanceKm: dice.between(20, 70) / 10 }
          : dice.chance(40) && { sets: 3, reps: dice.between(8, 15) };
      add('workout', date, {
        ...workout,
        ...amount,
        athleteId,
        date,
        durationMin: 5 * dice.between(3, 10),
        intensity: dice.between(3, 9),
        notes: sometimes(20),
      });
    }
    for (let left = dice.pick([0, 0, 1, 2, 3]); left > 0; left--) {
      const stars = Math.max(1, dice.between(3, 4) + Number(dice.chance(10)) - Math.min(2, Math.floor(weeksAgo / 8)));
      add('skillRating', date, {
        athleteId,
        skillId: dice.pick(SKILLS).id,
        stars,
        ratedAt: date,
        notes: sometimes(40),
        authorMemberId,
      });
    }
  }

  function addGoal(athleteId: string, startDate: Day): void {
    const skill = dice.pick(SKILLS);
    const aim = dice.chance(70)
      ? { skillId: skill.id, title: `Better ${skill.name.toLowerCase()}` }
      : { title: 'Talk more on defense' };
    const goalId = add('goal', startDate, {
      ...aim,
      athleteId,
      currentLevel: 2,
      targetLevel: 5,
      startDate,
      targetDate: shiftDay(startDate, 70),
    });
    for (const [order, text] of STEPS.slice(dice.between(1, 3)).entries())
      add('actionStep', startDate, { goalId, text, order, done: dice.chance(50) });
  }

  for (const [index, { id, name, age, position, jerseyNumber }] of ATHLETES.entries()) {
    const createdAt = `${today}T00:0${index}:00.000Z`;
    add(
      'athlete',
      today,
      { name, birthYear: Number(today.slice(0, 4)) - age, position, jerseyNumber, club: 'Riverside SC', createdAt },
      id,
    );
    add('homePlan', today, { athleteId: id, available: SAMPLE_HOME }, id);
    const coachId = add('coachContact', today, {
      athleteId: id,
      name: 'Coach Rivera',
      email: 'rivera@example.com',
      phone: '+12025550143',
    });
    add('reportSchedule', today, createSampleReportSchedule(id, coachId), id);
    add('playerProfile', today, createSampleProfile(id, Number(today.slice(0, 4)) - age), id);
  }
  add('calendarFeed', today, SAMPLE_CALENDAR, SAMPLE_CALENDAR_ID);
  addFutsalTeam(add, today);
  for (let weeksAgo = -2; records.length < count; weeksAgo++) {
    const monday = shiftDay(weekStart(today), -7 * weeksAgo);
    addFutsalWeek(add, monday, weeksAgo);
    for (const event of createSampleClubEvents(monday, weeksAgo)) add('feedEvent', monday, event, `club-${monday}`);
    for (const { id: athleteId, age, weekdays, startTime, endTime, kickoff } of ATHLETES) {
      if (weeksAgo % TERM_WEEKS === 0) {
        const term = {
          startDate: shiftDay(monday, -7 * (TERM_WEEKS - 1)),
          endDate: weeksAgo > 0 ? shiftDay(monday, 6) : undefined,
        };
        const practice: FieldsInput<'eventSeries'> = {
          ...term,
          athleteId,
          type: 'practice',
          title: 'Practice',
          weekdays,
          startTime,
          endTime,
          location: dice.pick(GROUNDS),
        };
        const seriesId = add('eventSeries', term.startDate, practice);
        if (weeksAgo === 0) {
          add('eventSeries', today, createSampleSegment(seriesId, practice, today));
          for (const log of createSamplePracticeLogs(seriesId, practice, today))
            add('workout', log.date, log, log.eventId);
        }
      }
      for (const entry of createSampleTimeOff(athleteId, monday, weeksAgo)) add('timeOff', monday, entry);
      for (const workout of createSampleHomeSessions(athleteId, monday, today)) add('workout', monday, workout);
      addNotesWeek(add, athleteId, monday, weeksAgo);
      if (weeksAgo % 4 === 1) addGoal(athleteId, monday);
      for (const result of createSampleTestResults({ id: athleteId, age }, { monday, weeksAgo, today }))
        add('testResult', result.date, result);
      addGame(athleteId, shiftDay(monday, 5), kickoff);
      for (let day = 0; day < 7 && shiftDay(monday, day) < today; day++)
        addDay(athleteId, shiftDay(monday, day), weeksAgo);
    }
  }
  return records.slice(0, count);
}
