import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import ICAL from 'ical.js';
import { createCalendarError } from './errors';

export interface ParsedEvent {
  component: ICAL.Component;
  /** A line that decides its dates could not be parsed. */
  isDamaged: boolean;
}

export interface ParsedCalendar {
  properties: ICAL.Component;
  events: ParsedEvent[];
  timeZones: ICAL.Component[];
}

const TIME_PROPERTY = /^(DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|TZOFFSETFROM|TZOFFSETTO)$/;
const TEXT_PROPERTY =
  /^(UID|SUMMARY|LOCATION|DESCRIPTION|STATUS|SEQUENCE|LAST-MODIFIED|DTSTAMP|TZID|X-WR-CALNAME|X-WR-TIMEZONE)$/;
const MULTILINE_PROPERTY = /^(LOCATION|DESCRIPTION)[;:]/i;
/** Tells a property from a line of prose such as "Duration: 90 minutes" or a link. */
const PROPERTY_START = /^([A-Z][A-Z0-9-]*[;:]|(?!https?:)[A-Za-z][\w-]*[;:]\S)/;
/** Prose in capitals, such as "NOTE: bring water" or "DURATION: 90 minutes". */
const PROSE_LABEL =
  /^(?!(BEGIN|END|DT\w+|RRULE|RDATE|EXDATE|UID|SUMMARY|LOCATION|STATUS|SEQUENCE):|DURATION: +P)[A-Z]+: /;
/** A parameter in which a colon belongs to the zone's name, as in "(UTC-08:00) Pacific Time". */
const UNQUOTED_TZID = /(?<=;TZID=)(?:\(?(?:UTC|GMT)[+-]\d\d:\d\d(?!\d)|tzone:)[^:;]*/i;
const CONTENT_LINE = /^([\w-]+)\s*((?:;(?:[^":]|"[^"]*")*)?):(.*)$/s;
const BOUNDARY = /^(BEGIN|END):\s*([\w-]+)\s*$/i;

function continuesText(propertyLine: string, line: string): boolean {
  if (/^DESCRIPTION[;:]/i.test(propertyLine) && PROSE_LABEL.test(line)) return true;
  return MULTILINE_PROPERTY.test(propertyLine) && !PROPERTY_START.test(line);
}

/** A calendar that was printed from a template can have every line indented, which would read as one folded line. */
function removeIndentation(text: string): string {
  const indentation = /^([ \t]{0,40})BEGIN:VEVENT/im.exec(text)?.[1];
  return indentation ? text.replaceAll(`\n${indentation}`, '\n') : text;
}

/** Joins folded lines, and the lines of a text whose line breaks were written unescaped. */
function unfoldLines(text: string): string[] {
  const lines: string[][] = [];
  for (const line of text.split(/[\r\n]+/)) {
    if (!line.trim()) continue;
    const parts = lines.at(-1);
    if (parts && /^[ \t]/.test(line)) parts.push(line.slice(1));
    else if (parts?.[0] && continuesText(parts[0], line)) parts.push('\\n', line);
    else lines.push([line]);
  }
  return lines.map((parts) => parts.join(''));
}

/** ical.js would drop the offset of a time such as 20270316T170000-0500. */
function convertToUtc(time: string): string {
  const date = parseISO(time);
  return isValid(date) ? date.toISOString().replace(/[-:]|\.\d+/g, '') : time;
}

/** Removes what ical.js refuses or misreads in a date or a rule: lower case, spaces, empty items and ISO spellings. */
function normalizeTimeValue(value: string): string {
  return value
    .toUpperCase()
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, '$1$2$3')
    .replace(
      /[T ](\d\d):(\d\d)(?::(\d\d)(?:\.\d+)?)?/g,
      (_time, hour, minute, second = '00') => `T${hour}${minute}${second}`,
    )
    .replace(/\s/g, '')
    .replace(/\d{8}T\d{6}[+-]\d\d:?\d\d/g, convertToUtc)
    .replace(/;\w+=(?=;|$)|[,;](?=[,;]|$)/g, '');
}

/** Returns the property as jCal, or undefined if ical.js refuses it. */
function parseProperty(line: string): unknown[] | undefined {
  try {
    return ICAL.parse.property(line) as unknown[];
  } catch {
    return undefined;
  }
}

function parseTimeProperty(name: string, parameters: string, value: string): unknown[] | undefined {
  const normalizedValue = normalizeTimeValue(value);
  // A start that is declared a date but has an hour is not all day.
  const hasHour = /^DT/.test(name) && /T(?!0000|2359)/.test(normalizedValue);
  return parseProperty(
    `${name}${hasHour ? parameters.replace(/;VALUE=DATE(?=;|$)/i, '') : parameters}:${normalizedValue}`,
  );
}

/** Adds `line` to `component` if it is a property that the importer reads. Returns false if a time was lost. */
function addProperty(component: ICAL.Component, line: string): boolean {
  const name = /^[\w-]*/.exec(line)?.[0].toUpperCase() ?? '';
  const isTime = TIME_PROPERTY.test(name);
  if (!isTime && !TEXT_PROPERTY.test(name)) return true;
  const [, , parameters = '', value] = CONTENT_LINE.exec(isTime ? line.replace(UNQUOTED_TZID, '"$&"') : line) ?? [];
  if (isTime && value === undefined) return false;
  if (value?.trim() === '') return true;
  // The parameters of a text, such as its language, are not needed, so a fault in them costs nothing.
  const property = isTime
    ? parseTimeProperty(name, parameters, value ?? '')
    : parseProperty(`${name}:${value ?? line.slice(line.indexOf(':') + 1)}`);
  if (property) component.addProperty(new ICAL.Property(property));
  return !!property || !isTime;
}

/** Returns `text` from its first BEGIN:VCALENDAR to its last END:VCALENDAR. */
function extractCalendar(text: string): string {
  const start = text.search(/BEGIN:VCALENDAR[ \t]*[\r\n]/i);
  if (start < 0) {
    if (!/<(!doctype html|html|head|body|form)\b/i.test(text)) throw createCalendarError('notCalendar');
    throw createCalendarError(/type=["']?password/i.test(text) ? 'needsLogin' : 'webPage');
  }
  const lastBoundary = [...text.matchAll(/(BEGIN|END):VCALENDAR/gi)].at(-1);
  // A truncated calendar is refused whole: its missing events would otherwise count as removed.
  if (lastBoundary?.[1]?.toUpperCase() !== 'END') throw createCalendarError('damagedCalendar');
  return text.slice(start, lastBoundary.index + lastBoundary[0].length);
}

/** Parses line by line, because `ICAL.parse` refuses a whole calendar for one bad line. */
export function parseCalendar(text: string): ParsedCalendar {
  const properties = new ICAL.Component('vcalendar');
  const timeZones: ICAL.Component[] = [];
  const events: ICAL.Component[] = [];
  const damaged = new Set<ICAL.Component | undefined>();
  /** A child of the calendar, and its own child if one is open. */
  let stack: ICAL.Component[] = [];
  /** The lines since the last boundary outside any component: an event's, if its BEGIN line is lost. */
  let looseLines: string[] = [];

  for (const line of unfoldLines(removeIndentation(extractCalendar(text)))) {
    const [, keyword, name = ''] = BOUNDARY.exec(line)?.map((part) => part.toLowerCase()) ?? [];
    if (!keyword) {
      if (stack.length === 0) looseLines.push(line);
      const current = stack.at(-1) ?? properties;
      if (current.name !== 'valarm' && !addProperty(current, line)) damaged.add(stack[0]);
      continue;
    }
    const component = new ICAL.Component(name);
    const [parent] = stack;
    if (keyword === 'end') {
      if (name === 'vevent' && !parent && looseLines.length > 0) {
        for (const looseLine of looseLines) if (!addProperty(component, looseLine)) damaged.add(component);
        events.push(component);
      }
      const depth = stack.findIndex((open) => open.name === name);
      if (depth >= 0) stack = stack.slice(0, depth);
    } else if (name === 'vcalendar') {
      stack = [];
    } else if (parent && name !== 'vevent' && name !== 'vtimezone') {
      stack = [parent, parent.addSubcomponent(component)];
    } else {
      stack = [component];
      if (name === 'vevent') events.push(component);
      if (name === 'vtimezone') timeZones.push(component);
    }
    looseLines = [];
  }
  return {
    properties,
    events: events.map((component) => ({ component, isDamaged: damaged.has(component) })),
    timeZones: timeZones.filter((component) => !damaged.has(component)),
  };
}

/** The text of the property `name`, cut to `maxLength`, or undefined if it is blank. */
export function getText(component: ICAL.Component, name: string, maxLength: number): string | undefined {
  const text = String(component.getFirstPropertyValue(name) ?? '').replaceAll('\0', '');
  return text.trim().normalize().slice(0, maxLength) || undefined;
}
