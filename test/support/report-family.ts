import { shiftDay } from '@cleatbook/domain/days';
import fc from 'fast-check';
import { record } from './records';

/** A Sunday. */
export const REPORT_DAY = '2027-03-14';
export const REPORT_SKILL_IDS = ['close-control', 'first-touch', 'keeper-diving'];

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) => fc.option(arbitrary, { freq: 2 });
const day = fc
  .oneof(fc.integer({ min: -8, max: 8 }), fc.integer({ min: -120, max: 40 }))
  .map((offset) => shiftDay(REPORT_DAY, offset));
const athleteId = fc.constantFrom('sam', 'sam', 'sam', 'mia');
const teamId = optional(fc.constantFrom('sam', 'futsal'));
const skillId = fc.constantFrom(...REPORT_SKILL_IDS);
const testId = fc.constantFrom('juggling', 'sprint-20m', 'height');
const title = fc.constantFrom('Hill sprints', 'Swim', 'U12 at the park', 'Yoga');
const count = optional(fc.nat(4));

const ENTRY_FIELDS = {
  skillRating: { athleteId, skillId, stars: fc.integer({ min: 1, max: 5 }), ratedAt: day },
  skillSetting: { id: fc.constant('sam:first-touch'), skillId: fc.constant('first-touch'), hidden: fc.boolean() },
  testResult: { athleteId, testId, date: day, value: fc.integer({ min: 2, max: 30 }) },
  workout: {
    athleteId,
    teamId,
    title,
    date: day,
    eventId: optional(fc.constant('gone')),
    hasScheduleTitle: fc.constantFrom(null, null, null, true),
    distanceKm: optional(fc.constantFrom(0.1, 2.35)),
    drillIds: optional(fc.constant(['toe-taps'])),
    skillIds: fc.subarray(REPORT_SKILL_IDS),
    isSingleDrill: fc.boolean(),
  },
  gameReview: {
    athleteId,
    teamId,
    date: day,
    eventId: optional(fc.constant('gone')),
    opponent: fc.constantFrom('Northside', 'Falcons 9:00 AM'),
    homeAway: fc.constantFrom('home', 'away'),
    teamScore: count,
    goals: count,
    assists: count,
    saves: count,
    teamShootoutScore: count,
    oppShootoutScore: count,
  },
  goal: {
    id: fc.constantFrom('goal-1', 'goal-2', 'goal-3'),
    skillId: optional(skillId),
    testId: optional(testId),
    baselineValue: fc.constant(5),
    targetValue: fc.constant(20),
    startDate: day,
    targetSetOn: optional(day),
    targetDate: day,
    status: fc.constantFrom('active', 'active', 'abandoned'),
  },
  actionStep: { goalId: fc.constantFrom('goal-1', 'goal-2'), done: fc.boolean(), doneOn: optional(day) },
  timeOff: { athleteId, startDate: day, endDate: optional(fc.constant(shiftDay(REPORT_DAY, 41))) },
  event: { athleteId, title },
  eventSeries: { athleteId, title },
};

/** What a family with two children and two teams might log around `REPORT_DAY`. */
export const loggedEntries = fc.uniqueArray(
  fc.oneof(
    ...Object.entries(ENTRY_FIELDS).map(([type, fields]) => ({
      weight: ['skillRating', 'testResult', 'workout'].includes(type) ? 4 : 1,
      arbitrary: fc
        .record({ id: fc.uuid(), ...fields })
        .map((values) => record(type as keyof typeof ENTRY_FIELDS, values)),
    })),
  ),
  { selector: ({ id }) => id, minLength: 10, maxLength: 50, size: 'max' },
);

export const sharingChoices = fc.record({ sharesTimeOff: fc.boolean(), sharesOtherTeams: fc.boolean() });

export const REPORT_FAMILY = [
  record('athlete', { position: 'Goalkeeper' }),
  record('athlete', { id: 'mia', name: 'Mia' }),
  record('team', { id: 'futsal', name: 'Futsal' }),
  record('coachContact', { id: 'club' }),
  record('coachContact', { id: 'futsal', teamId: 'futsal', name: 'Coach Chen', email: 'chen@club.example' }),
];
