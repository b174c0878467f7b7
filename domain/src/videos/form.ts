import { z } from 'zod';
import type { Fields, FieldsInput } from '../records/registry';
import { video } from './records';
import { readTags } from './tags';

/** A video as its form holds it: the tags as typed, and the name of a clip that was just picked. */
export type VideoEntry = Omit<FieldsInput<'video'>, 'tags'> & { tags: string; clip?: string };
export type EnteredVideo = Fields<'video'> & { clip?: string };

export function videoForm(needsClip: boolean): z.ZodType<EnteredVideo, VideoEntry> {
  const entered = video.fields
    .safeExtend({ clip: z.string().optional() })
    .refine(({ source, clip }) => source !== 'upload' || clip || !needsClip, {
      path: ['clip'],
      error: 'Choose a clip.',
      when: () => true,
    });
  // What was entered for the other source stays in the form, and out of the record.
  const read = ({ tags, ...entry }: VideoEntry): z.input<typeof entered> => ({
    ...entry,
    tags: readTags(tags),
    ...(entry.source === 'link' ? { url: entry.url ?? '', clip: undefined, durationSec: null } : { url: null }),
  });
  return z.transform(read).pipe(entered);
}
