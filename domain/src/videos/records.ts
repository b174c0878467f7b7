import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { choice, day, flag, line, prose, recordId } from '../records/fields';

export const video = {
  fields: z.object({
    athleteId: recordId,
    kind: choice('Kind', ['training', 'game']),
    source: choice('Source', ['link', 'upload']),
    url: z
      .url({ protocol: /^https?$/, normalize: true })
      .max(2000)
      .nullish(),
    title: line('Title'),
    date: day('Date'),
    tags: z.array(line('Tag', 30)).max(20).default([]),
    notes: prose('Notes'),
    highlight: flag('Highlight'),
    gameId: recordId.nullish(),
  }),
  serverFields: z.object({ storageKey: z.string(), uploadState: z.enum(['pending', 'done']) }),
  parents: { athleteId: 'athlete' },
  links: { gameId: 'gameReview' },
  prose: ['notes'],
} as const satisfies RecordDefinition;
