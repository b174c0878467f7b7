import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  booleanField,
  dateField,
  enumField,
  integerField,
  longTextField,
  recordId,
  textField,
} from '../records/fields';
import { pluralize } from '../words';
import { parseLink } from './links';
import { MAX_OFFSET_SEC } from './offsets';
import { normalizeTags } from './tags';

const TAG_LIMIT = 20;

const link = z
  .string('Link must be text.')
  .overwrite((input) => parseLink(input).url ?? input)
  .refine((input) => parseLink(input).url, { error: (issue) => parseLink(String(issue.input)).problem });

export const video = {
  noun: 'video',
  plural: 'videos',
  fields: z
    .object({
      athleteId: recordId,
      kind: enumField('Kind', ['training', 'game']),
      source: enumField('Source', ['link', 'upload']),
      url: link.nullish(),
      title: textField('Title'),
      date: dateField('Date'),
      tags: arrayField('Tags', textField('A tag', 30), TAG_LIMIT, `A video can have up to ${TAG_LIMIT} tags.`)
        .overwrite(normalizeTags)
        .default([]),
      notes: longTextField('Notes'),
      highlight: booleanField('Highlight'),
      gameId: recordId.nullish(),
      durationSec: integerField('Length', 0, MAX_OFFSET_SEC).nullish(),
      /** No phone is expected to send the clip, as when the video came from an export. */
      clipMissing: z.boolean().nullish(),
    })
    .refine(({ source, url }) => source !== 'link' || url != null, {
      path: ['url'],
      error: 'Link is required.',
    }),
  serverFields: z.object({
    storageKey: z.string(),
    uploadState: z.enum(['pending', 'done']),
    /** The upload that became the clip. It tells a phone whether its own file is the family's. */
    uploadId: z.string(),
    /** The length of the stored clip, where `durationSec` is that of the file last chosen. */
    clipDurationSec: z.number(),
  }),
  parents: { athleteId: 'athlete' },
  links: { gameId: 'gameReview' },
  historyField: 'date',
  longText: ['notes'],
  titleField: 'title',
  fieldGroups: [['source', 'url']],
  restore: {
    mode: 'merge',
    getOverrides: ({ source }) => (source === 'upload' ? { clipMissing: true } : undefined),
    getNote: (videoCount) => `Clips are not in the file, so ${pluralize(videoCount, 'video')} will show as missing.`,
  },
} as const satisfies RecordDefinition;

/** A note at an offset into a video. */
export const videoMoment = {
  noun: 'video moment',
  plural: 'video moments',
  fields: z.object({ videoId: recordId, offsetSec: integerField('Time', 0, MAX_OFFSET_SEC), text: textField('Note') }),
  parents: { videoId: 'video' },
  historyField: 'updatedAt',
  titleField: 'text',
} as const satisfies RecordDefinition;
