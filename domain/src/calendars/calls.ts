import { z } from 'zod';
import { recordId } from '../records/fields';
import { calendarFeed, feedEvent } from './records';

export const CALENDAR_BYTE_LIMIT = 5 * 1024 * 1024;
export const CALENDAR_TOO_LARGE = 'That calendar is too large. The limit is 5 MB.';
export const EMPTY_CALENDAR = 'That calendar has no events from the last year or the next two.';

const NOT_A_LINK = 'Paste a calendar link that starts with https://, http:// or webcal://.';
const SEVERAL_LINKS = 'That text has more than one link. Paste only the calendar’s.';
const LINK = /\b[a-z]+:\/\/[^\s<>"“”]+|(?<![\w@./-])[\w-]+(\.[\w-]+)*\.[a-z]{2,}\/[^\s<>"“”]*/gi;
const CALENDAR_LINK = /^webcal|\.ics\b|\bical|calendar/i;
const LINK_WITH_SPACES = /^[a-z]+:\/\/(?!.*(?::\/\/|\.ics\s)).*\S\.ics$/i;

/** The distinct links in `text`. If any look like a calendar's, only those. */
function findLinks(text: string): string[] {
  const matches = LINK_WITH_SPACES.exec(text.trim()) ?? text.match(LINK) ?? [];
  const links = matches.map((link) => link.replaceAll('&amp;', '&').replace(/[.,;:!?)\]'’…\u200b-\u200f]+$/, ''));
  const calendarLinks = links.filter((link) => CALENDAR_LINK.test(link));
  const httpLinks = (calendarLinks.length > 0 ? calendarLinks : links).map((link) =>
    link.replace(/^webcals?:\/\/|^(?![a-z]+:\/\/)/i, 'https://'),
  );
  return [...new Set(httpLinks)];
}

/** Takes a link as it comes from a mail or an app: inside a sentence, without its scheme, or as webcal. */
export const feedLink = z
  .string(NOT_A_LINK)
  .max(2000, { error: 'A link can have up to 2,000 characters.', abort: true })
  .refine((text) => findLinks(text).length <= 1, { error: SEVERAL_LINKS, abort: true })
  .overwrite((text) => findLinks(text)[0] ?? text)
  .pipe(z.url({ protocol: /^https?$/, normalize: true, error: NOT_A_LINK }));

/** A time is an instant (`…Z`), a local time, or for an all-day event a date, with the last day as its end. */
export const clubEvent = feedEvent.fields.pick({
  type: true,
  title: true,
  start: true,
  end: true,
  allDay: true,
  cancelled: true,
  location: true,
  opponent: true,
  homeAway: true,
  description: true,
  arrivalMinutes: true,
  venueStart: true,
  venueZone: true,
});
export type ClubEvent = z.infer<typeof clubEvent>;

/** The athlete's calendar that a previewed one is most likely a copy of. */
const calendarOverlap = z.object({
  id: z.string(),
  name: z.string(),
  hasLink: z.boolean(),
  isSameLink: z.boolean(),
  sharedCount: z.number(),
  /** How many of its future events a replacement would remove. */
  removedCount: z.number(),
  /** How many of its future events would move, and how many would be hidden, if the two are one schedule. */
  movedCount: z.number(),
  supersededCount: z.number(),
});
export type CalendarOverlap = z.infer<typeof calendarOverlap>;

export const calendarPreview = z.object({
  name: z.string().optional(),
  events: z.array(clubEvent),
  /** How many entries were left out because their dates could not be read. */
  unreadable: z.number(),
  titleContext: z.object({
    teamNames: z.array(z.string()),
    candidateNames: z.array(z.string()),
    hasDashMatchups: z.boolean(),
  }),
  overlap: calendarOverlap.optional(),
});
export type CalendarPreview = z.infer<typeof calendarPreview>;

export const linkRequest = z.object({ url: feedLink });

export type CalendarSource = { url: string } | { text: string };

export const newCalendar = calendarFeed.fields
  .extend({
    url: feedLink.optional(),
    text: z.string().optional(),
    /** The calendar to replace, or null for none. If absent, one is replaced only where that removes no event. */
    replaceId: recordId.nullish(),
  })
  .refine(({ url, text }) => (url === undefined) !== (text === undefined), 'Give either a url or a text.');

export type NewCalendar = z.input<typeof newCalendar>;

export const calendarOutcome = z.object({
  id: z.string(),
  added: z.number(),
  changed: z.number(),
  removed: z.number(),
});
export type CalendarOutcome = z.infer<typeof calendarOutcome>;
