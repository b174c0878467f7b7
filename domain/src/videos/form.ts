import { z } from 'zod';
import type { Fields, FieldsInput } from '../records/registry';
import { allowUnknownValues } from '../records/unknown-values';
import { formatOffset, parseOffset } from './offsets';
import { video, videoMoment } from './records';
import { parseTags } from './tags';

/** A video as its form holds it: the tags as one text, and the name of a clip that was just picked. */
export type VideoInput = Omit<FieldsInput<'video'>, 'tags'> & { tags: string; clip?: string };
export type VideoOutput = Fields<'video'> & { clip?: string };

export function createVideoSchema(
  initial: Partial<VideoInput>,
  needsClip: boolean,
): z.ZodType<VideoOutput, VideoInput> {
  const fields = allowUnknownValues(video.fields.safeExtend({ clip: z.string().optional() }), initial).refine(
    ({ source, clip }) => source !== 'upload' || clip || !needsClip,
    { path: ['clip'], error: 'Choose a clip.', when: () => true },
  );
  // What was entered for the other source stays in the form, and out of the record.
  const parseInput = ({ tags, ...input }: VideoInput): z.input<typeof fields> => ({
    ...input,
    tags: parseTags(tags),
    ...(input.source === 'link' && { url: input.url ?? '', clip: undefined, durationSec: null }),
    ...(input.source === 'upload' && { url: null }),
  });
  return z.transform(parseInput).pipe(fields);
}

/** A moment as its form holds it, with the time as text. */
export type MomentInput = Omit<FieldsInput<'videoMoment'>, 'offsetSec'> & { offsetSec: string };

/** `durationSec` is the video's length, if that is known. */
export function createMomentSchema(durationSec = Infinity): z.ZodType<Fields<'videoMoment'>, MomentInput> {
  const offsetSec = z
    .string('Time is required.')
    .trim()
    .min(1, 'Time is required.')
    .transform(parseOffset)
    .pipe(
      z
        .number('Time must be minutes and seconds, like 12:05.')
        .max(durationSec, { error: () => `Time must be within the clip, which ends at ${formatOffset(durationSec)}.` }),
    );
  return videoMoment.fields.extend({ offsetSec });
}
