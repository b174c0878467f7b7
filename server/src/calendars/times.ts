import { millisecondsInDay as DAY, millisecondsInHour as HOUR, millisecondsInMinute } from 'date-fns/constants';
import ICAL from 'ical.js';

export interface Zone {
  /** For display, such as "Central time". UTC has none, because it says nothing about the venue. */
  name?: string;
  toInstant(localTime: number): number;
}

/** A time as the calendar wrote it. `localTime` is encoded as if it were UTC, in which every day is equally long. */
export interface CalendarTime {
  localTime: number;
  isDate: boolean;
  /** A date and a floating time have none. */
  zone?: Zone;
}

export type ZoneResolver = (tzid: string) => Zone | undefined;

export const UTC: Zone = { toInstant: (localTime) => localTime };

export const formatIso = (time: number): string => new Date(time).toISOString();
export const getInstant = ({ localTime, zone = UTC }: CalendarTime): number => zone.toInstant(localTime);

export function createFloatingTime(localTime: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(formatIso(localTime).slice(0, 19));
}

/** Parses a jCal date or time. It throws on one that does not exist. */
export function parseTime(text: string, zone?: Zone): CalendarTime {
  const [, date, time, seconds = '00', isUtc] = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/.exec(text) ?? [];
  const localTime = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  if (Number.isNaN(localTime) || !formatIso(Date.parse(`${date}`)).startsWith(`${date}`))
    throw new RangeError(`Invalid date or time: ${text}`);
  return time ? { localTime, isDate: false, zone: isUtc ? UTC : zone } : { localTime, isDate: true };
}

/** Every value of every property called `name`. Of a period, its start. */
export function getTimes(component: ICAL.Component, name: string, resolveZone: ZoneResolver): CalendarTime[] {
  return component.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON() as [string, { tzid?: string }, string, ...unknown[]];
    return values.map((value) => parseTime(String([value].flat()[0]), tzid ? resolveZone(tzid) : undefined));
  });
}

/**
 * The day that a time means in an all-day series. Some programs give there, in UTC, their own zone's midnight or the
 * second before the next one.
 */
export function getIntendedDay({ localTime, zone }: CalendarTime): number {
  const offset = zone === UTC ? 13 * HOUR + (localTime % millisecondsInMinute ? 1000 - DAY : 0) : 0;
  return Math.floor((localTime + offset) / DAY) * DAY;
}
