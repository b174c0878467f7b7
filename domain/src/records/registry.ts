import type { z } from 'zod';
import { athlete } from '../athletes/records';
import { calendarFeed, feedEvent, feedEventNote } from '../calendars/records';
import { evaluation, evaluationMark } from '../evaluations/records';
import { family, formerMember, member } from '../family/records';
import { reportStop } from '../family/report-stop';
import { fitnessTest, testResult } from '../fitness-tests/records';
import { workout } from '../fitness/records';
import { gameReview } from '../games/records';
import { actionStep, goal } from '../goals/records';
import { note } from '../notes/records';
import { playerProfile } from '../profile/records';
import { coachContact, reportSchedule } from '../reports/records';
import { event, eventSeries } from '../schedule/records';
import { gameLog, gameLogEntry } from '../sideline/records';
import { skill, skillRating, skillSetting } from '../skills/records';
import type { Stamps } from '../sync/stamps';
import { season, team } from '../teams/records';
import { absence, timeOff } from '../time-off/records';
import { drill, drillSetting, homePlan } from '../training/records';
import { video, videoMoment } from '../videos/records';
import type { RecordDefinition } from './definition';

/** Parents come before their children. */
export const registry = {
  family,
  member,
  formerMember,
  athlete,
  team,
  season,
  skill,
  skillRating,
  skillSetting,
  evaluation,
  evaluationMark,
  note,
  eventSeries,
  event,
  calendarFeed,
  feedEvent,
  feedEventNote,
  timeOff,
  absence,
  drill,
  homePlan,
  fitnessTest,
  testResult,
  workout,
  goal,
  actionStep,
  gameReview,
  gameLog,
  gameLogEntry,
  video,
  videoMoment,
  drillSetting,
  reportStop,
  coachContact,
  reportSchedule,
  playerProfile,
};

type Registry = typeof registry;
export type RecordType = keyof Registry;
export const RECORD_TYPES = Object.keys(registry) as RecordType[];

export type Fields<Type extends RecordType> = z.output<Registry[Type]['fields']>;
export type FieldsInput<Type extends RecordType> = z.input<Registry[Type]['fields']>;
export type ServerFields<Type extends RecordType> = Registry[Type] extends { serverFields: infer Schema }
  ? Partial<z.output<Schema>>
  : unknown;

type Envelope<Type extends string> = {
  recordType: Type;
  id: string;
  updatedAt: string;
  updatedBy?: string;
  stamps?: Stamps;
};

/** A record that is not deleted. */
export type ActiveRecord<Type extends RecordType> = Envelope<Type> & { deleted: false } & Fields<Type> &
  ServerFields<Type>;

/** Any record or tombstone, including one of a type that only a newer release knows. */
export type SyncRecord = Envelope<string> & { deleted: boolean; [field: string]: unknown };

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(registry, type);
}

export function getDefinition(type: RecordType): RecordDefinition;
export function getDefinition(type: string): RecordDefinition | undefined;
export function getDefinition(type: string): RecordDefinition | undefined {
  return isRecordType(type) ? registry[type] : undefined;
}

/** What users call `count` records of a type. */
export function getNoun(type: string, count = 1): string {
  const { noun, plural } = getDefinition(type) ?? { noun: 'record', plural: 'records' };
  return count === 1 ? noun : plural;
}

export interface Parent {
  field: string;
  type: RecordType;
}

const parents = new Map<string, Parent[]>(
  RECORD_TYPES.map((child) => [
    child,
    Object.entries(getDefinition(child).parents ?? {}).map(([field, type]) => ({ field, type: type as RecordType })),
  ]),
);

/** The first is the owner. */
export function getParents(type: string): readonly Parent[] {
  return parents.get(type) ?? [];
}

export interface RecordRef {
  recordType: string;
  id: string;
}

export function getRecordKey({ recordType, id }: RecordRef): string {
  return `${recordType}/${id}`;
}
