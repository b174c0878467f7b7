import { z } from 'zod';
import type { FieldValues, RecordDefinition } from '../records/definition';
import {
  arrayField,
  dateField,
  decimalField,
  enumField,
  integerField,
  longTextField,
  recordId,
  textField,
} from '../records/fields';
import { skillIds } from '../skills/records';

export const DURATION_LIMIT = 600;
export const DISTANCE_LIMIT_KM = 1000;
const MAX_SESSION_DRILLS = 20;

/** Release 1.0's one-tap log stored "cardio, intensity 5". No other workout of that release has an event. */
function repairOneTapLog(values: FieldValues, release: number): FieldValues | undefined {
  const { id, eventId, category, intensity, sets, reps, distanceKm } = values;
  if (release !== 1 || eventId !== id) return undefined;
  const isEffortEntered = category !== 'cardio' || intensity !== 5 || (sets ?? reps ?? distanceKm) != null;
  return isEffortEntered ? undefined : { category: null, intensity: null };
}

export const workout = {
  noun: 'workout',
  plural: 'workouts',
  fields: z.object({
    athleteId: recordId,
    eventId: recordId.nullish(),
    /** The family said that this is none of the day's scheduled events. */
    isUnscheduled: z.boolean().nullish(),
    category: enumField('Category', ['cardio', 'strength', 'agility', 'flexibility', 'speed']).nullish(),
    title: textField('Title'),
    /** The title was copied from the schedule, so a report withholds it although the workout has no `eventId`. */
    hasScheduleTitle: z.boolean().nullish(),
    /** The id of the deleted record that this one replaced, by which a report knows that it is not new. */
    formerId: recordId.nullish(),
    date: dateField('Date'),
    durationMin: integerField('Duration', 1, DURATION_LIMIT),
    intensity: integerField('Intensity', 1, 10).nullish(),
    sets: integerField('Sets', 0, 999).nullish(),
    reps: integerField('Reps', 0, 9999).nullish(),
    distanceKm: decimalField('Distance', 0, DISTANCE_LIMIT_KM).nullish(),
    notes: longTextField('Notes'),
    teamId: recordId.nullish(),
    /** Present only on a home session: the drills that were done, and the skills that they practiced. */
    drillIds: arrayField('Drills', recordId, MAX_SESSION_DRILLS).nullish(),
    skillIds,
    /** One drill that was started by itself. It does not count toward the week's home sessions. */
    isSingleDrill: z.boolean().nullish(),
  }),
  parents: { athleteId: 'athlete' },
  links: { formerId: 'workout', eventId: 'event', teamId: 'team', drillIds: 'drill', skillIds: 'skill' },
  indexedFields: ['date', 'eventId'],
  historyField: 'date',
  longText: ['notes'],
  titleField: 'title',
  repair: repairOneTapLog,
} as const satisfies RecordDefinition;
