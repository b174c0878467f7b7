import type { RecordType } from '@cleatbook/domain/records/registry';

/** Maps a random whole number to a valid value of one field. */
type ValueGenerator = (seed: number) => unknown;

export interface TypeModel {
  /** Plain fields that users change, no two of them from one field group. */
  fields: Record<string, ValueGenerator>;
  longText: string[];
  maxTextLength: number;
  /** Field to record type. The first is the owner. */
  parents: Record<string, string>;
  writer: 'member' | 'parent' | 'server';
  idField?: string;
  isErasedOnDelete?: boolean;
}

function defineModel(fields: TypeModel['fields'], options: Partial<TypeModel> = {}): TypeModel {
  return { fields, longText: [], maxTextLength: 2000, parents: { athleteId: 'athlete' }, writer: 'member', ...options };
}

const text: ValueGenerator = (seed) => `Text ${seed}`;
const boolean: ValueGenerator = (seed) => seed % 2 === 0;
const date: ValueGenerator = (seed) => `2027-04-${10 + (seed % 20)}`;
const instant: ValueGenerator = (seed) => new Date(Date.UTC(2027, 2, 10, 15, 0, seed)).toISOString();
const integer =
  (min: number, max: number): ValueGenerator =>
  (seed) =>
    min + (seed % (max - min + 1));
const withNotes = { longText: ['notes'] };
const parentOnly = { writer: 'parent', isErasedOnDelete: true } as const;

/** Written out, so that the oracle takes nothing from the code that it checks. `VALID_FIELDS` has the other values. */
const models: Record<RecordType, TypeModel> = {
  family: defineModel({ name: text }, { parents: {} }),
  member: defineModel({ displayName: text }, { parents: {} }),
  formerMember: defineModel({ displayName: text }, { ...parentOnly, parents: {} }),
  reportStop: defineModel({}, { writer: 'server', parents: {} }),
  athlete: defineModel({ name: text, club: text }, { parents: {}, isErasedOnDelete: true }),
  team: defineModel({ name: text }),
  season: defineModel({ endDate: date }),
  skill: defineModel({ name: text, sortOrder: integer(0, 999) }, { parents: {} }),
  skillRating: defineModel(
    { stars: integer(1, 5) },
    { ...withNotes, parents: { athleteId: 'athlete', skillId: 'skill' } },
  ),
  skillSetting: defineModel({ hidden: boolean }, { parents: { athleteId: 'athlete', skillId: 'skill' } }),
  evaluation: defineModel({ coachName: text, date }, withNotes),
  evaluationMark: defineModel(
    { stars: integer(1, 5) },
    { ...withNotes, parents: { evaluationId: 'evaluation', skillId: 'skill' } },
  ),
  note: defineModel({ saidBy: text, date }, { longText: ['text'] }),
  eventSeries: defineModel({ title: text, location: text }, withNotes),
  event: defineModel({ title: text, location: text }, withNotes),
  calendarFeed: defineModel({ name: text }, parentOnly),
  feedEvent: defineModel({}, { writer: 'server', parents: { athleteId: 'athlete', feedId: 'calendarFeed' } }),
  feedEventNote: defineModel({ hidden: boolean }, withNotes),
  timeOff: defineModel({ startDate: date }, withNotes),
  absence: defineModel({ date }, { idField: 'eventId', isErasedOnDelete: true }),
  drill: defineModel({ name: text, cue: text }, { parents: {} }),
  homePlan: defineModel({ sessionsPerWeek: integer(1, 5) }, { idField: 'athleteId' }),
  fitnessTest: defineModel({ name: text }, { parents: {} }),
  testResult: defineModel({ value: integer(1, 999), date }),
  workout: defineModel({ title: text, durationMin: integer(1, 600), sets: integer(0, 999) }, withNotes),
  goal: defineModel({ title: text, targetDate: date }),
  actionStep: defineModel({ text, done: boolean }, { parents: { goalId: 'goal' } }),
  gameReview: defineModel(
    { opponent: text, teamScore: integer(1, 999), minutesPlayed: integer(0, 130) },
    { longText: ['strengths', 'improve', 'coachFeedback', 'reflection'] },
  ),
  gameLog: defineModel({ opponent: text }),
  gameLogEntry: defineModel({ occurredAt: instant }, { parents: { logId: 'gameLog' }, isErasedOnDelete: true }),
  video: defineModel({ title: text, highlight: boolean }, withNotes),
  videoMoment: defineModel({ text }, { parents: { videoId: 'video' } }),
  drillSetting: defineModel({ level: integer(1, 3) }),
  coachContact: defineModel({ name: text }, parentOnly),
  reportSchedule: defineModel(
    { hour: integer(0, 23), weekday: integer(0, 6) },
    { ...parentOnly, idField: 'athleteId' },
  ),
  playerProfile: defineModel({ school: text }, { longText: ['statement'], maxTextLength: 450, idField: 'athleteId' }),
};

export const MODELED_TYPES = Object.keys(models) as RecordType[];

export function getModel({ recordType }: { recordType: string }): TypeModel {
  return models[recordType as RecordType];
}
