import { LONG_TEXT_LIMIT } from '@cleatbook/domain/records/fields';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { compile } from 'html-to-text';
import type ICAL from 'ical.js';
import { getText } from './parser';

const MAX_ARRIVAL_MINUTES = 240;
const MAX_HTML_LENGTH = 5 * LONG_TEXT_LIMIT;
const HALF_DAY_MINUTES = 720;
const HTML_TAG = /<(br|\/(p|div|a|b|i|u|span|strong|li|html))\b[^<>]*>/i;
const ARRIVAL = String.raw`\b(?:arriv(?:e|al)|be there|meet|report|check[- ]?in)(?: time)?[ :]*(?:by|at least|at|@|is)? *`;
const ARRIVAL_DURATION = new RegExp(String.raw`${ARRIVAL}(\d{1,3}) ?(min|hour|hr)s?(?!s? (?:and )?\d)`, 'i');
const ARRIVAL_TIME = new RegExp(String.raw`${ARRIVAL}(\d{1,2})(?:[:.](\d\d)|(?= ?[ap]\.?m\b))`, 'i');

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** An event's description as plain text. Google Calendar writes it as HTML. */
export function getDescription(component: ICAL.Component): string | undefined {
  const source = getText(component, 'description', MAX_HTML_LENGTH)?.replaceAll('\uFFFD', '');
  const text = source && HTML_TAG.test(source) ? convertHtml(source) : source;
  return text?.replace(/\n{3,}/g, '\n\n').slice(0, LONG_TEXT_LIMIT);
}

/** Reads "Arrive 20 minutes early" or "Arrive by 8:45 AM" as minutes before `localStart`, the start at the venue. */
export function parseArrivalMinutes(text: string, localStart: number): number | undefined {
  const [, amount, unit] = ARRIVAL_DURATION.exec(text) ?? [];
  const [, hour, minute = 0] = ARRIVAL_TIME.exec(text) ?? [];
  let minutes = 0;
  if (unit) {
    minutes = Number(amount) * (/^h/i.test(unit) ? 60 : 1);
  } else if (hour) {
    const startMinute = Math.floor((localStart % millisecondsInDay) / millisecondsInMinute);
    // The limit is below twelve hours, so AM and PM need not be read.
    minutes = (startMinute - Number(hour) * 60 - Number(minute) + 2 * HALF_DAY_MINUTES) % HALF_DAY_MINUTES;
  }
  return minutes > 0 && minutes <= MAX_ARRIVAL_MINUTES ? minutes : undefined;
}
