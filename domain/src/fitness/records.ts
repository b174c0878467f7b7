import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  enumField,
  dateField,
  decimalField,
  textField,
  longTextField,
  recordId,
  integerField,
} from '../records/fields';

export const DURATION_LIMIT = 600;
export const DISTANCE_LIMIT_KM = 1000;

export const workout = {
  noun: 'workout',
  plural: 'workouts',
  fields: z.object({
    athleteId: recordId,
    eventId: recordId.nullish(),
    category: enumField('Category', ['cardio', 'strength', 'agility', 'flexibility', 'speed']),
    title: textField('Title'),
    date: dateField('Date'),
    durationMin: integerField('Duration', 1, DURATION_LIMIT),
    intensity: integerField('Intensity', 1, 10),
    sets: integerField('Sets', 0, 999).nullish(),
    reps: integerField('Reps', 0, 9999).nullish(),
    distanceKm: decimalField('Distance', 0, DISTANCE_LIMIT_KM).nullish(),
    notes: longTextField('Notes'),
  }),
  parents: { athleteId: 'athlete' },
  links: { eventId: 'event' },
  longText: ['notes'],
  titleField: 'title',
} as const satisfies RecordDefinition;
