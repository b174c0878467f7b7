import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { choice, day, decimal, line, prose, recordId, whole } from '../records/fields';

export const DURATION_LIMIT = 600;
export const DISTANCE_LIMIT_KM = 1000;

export const workout = {
  fields: z.object({
    athleteId: recordId,
    eventId: recordId.nullish(),
    category: choice('Category', ['cardio', 'strength', 'agility', 'flexibility', 'speed']),
    title: line('Title'),
    date: day('Date'),
    durationMin: whole('Duration', 1, DURATION_LIMIT),
    intensity: whole('Intensity', 1, 10),
    sets: whole('Sets', 0, 999).nullish(),
    reps: whole('Reps', 0, 9999).nullish(),
    distanceKm: decimal('Distance', 0, DISTANCE_LIMIT_KM).nullish(),
    notes: prose('Notes'),
  }),
  parents: { athleteId: 'athlete' },
  links: { eventId: 'event' },
  prose: ['notes'],
} as const satisfies RecordDefinition;
