import { z } from 'zod';
import { calendarFeed, feedEvent } from './records';

export const CALENDAR_BYTE_LIMIT = 5 * 1024 * 1024;
export const CALENDAR_TOO_LARGE = 'That calendar is too large. The limit is 5 MB.';
export const EMPTY_CALENDAR = 'That calendar has no events from the last year or the next two.';

const NOT_A_LINK = 'Paste a calendar link that starts with https://, http:// or webcal://.';

/** Takes a link as it comes from a mail or an app: in brackets, without its scheme, or as webcal. */
export const feedLink = z
  .string(NOT_A_LINK)
  .max(2000, { error: 'A link can have up to 2,000 characters.', abort: true })
  .overwrite((pasted) =>
    pasted
      .trim()
      .replace(/^[<"]|[>"]$/g, '')
      .replace(/^webcals?:\/\/|^(?=[\w-]+\.[\w.-]+\/)/i, 'https://'),
  )
  .pipe(z.url({ protocol: /^https?$/, normalize: true, error: NOT_A_LINK }));

/** A time is an instant (`…Z`), a wall-clock time, or for an all-day event a date, with the last day as its end. */
export const clubEvent = feedEvent.fields.omit({ athleteId: true, feedId: true, sourceKey: true });
export type ClubEvent = z.infer<typeof clubEvent>;

export const calendarPreview = z.object({
  name: z.string().optional(),
  events: z.array(clubEvent),
  /** How many entries were left out because their dates could not be read. */
  unreadable: z.number(),
});
export type CalendarPreview = z.infer<typeof calendarPreview>;

export const linkRequest = z.object({ url: feedLink });

export type CalendarSource = { url: string } | { text: string };

export const newCalendar = calendarFeed.fields
  .extend({ url: feedLink.optional(), text: z.string().optional() })
  .refine(({ url, text }) => (url === undefined) !== (text === undefined), 'Give either a url or a text.');

export const calendarOutcome = z.object({
  id: z.string(),
  added: z.number(),
  changed: z.number(),
  removed: z.number(),
});
export type CalendarOutcome = z.infer<typeof calendarOutcome>;
