import { millisecondsInDay as DAY, millisecondsInHour as HOUR, millisecondsInMinute } from 'date-fns/constants';
import ICAL from 'ical.js';
import { toInstant } from '../lib/time-zones';

/** Turns a wall-clock reading into an instant. */
type Zone = (wall: number) => number;

/** A time as the calendar wrote it. `wall` is that reading taken as UTC, on which days add up evenly. */
export interface Written {
  wall: number;
  isDate: boolean;
  /** A date and a floating time have none. */
  zone?: Zone;
}

export type Zones = (tzid: string) => Zone | undefined;

export const UTC: Zone = (wall) => wall;

export const isoOf = (time: number): string => new Date(time).toISOString();
export const instantOf = ({ wall, zone = UTC }: Written): number => zone(wall);
export const floatingTime = (wall: number): ICAL.Time => ICAL.Time.fromDateTimeString(isoOf(wall).slice(0, 19));

function namedZone(timeZone: string): Zone | undefined {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return undefined;
  }
  return (wall) => toInstant(wall, timeZone);
}

/** A name such as America/Chicago is looked up, because calendars leave its definition out or get it wrong. */
export function zonesOf(definitions: readonly ICAL.Component[]): Zones {
  const defined = new Map(definitions.map((zone) => [zone.getFirstPropertyValue('tzid'), new ICAL.Timezone(zone)]));
  const known = new Map<string, Zone | undefined>();
  const find = (tzid: string): Zone | undefined => {
    const zone = defined.get(tzid);
    const own: Zone | undefined = zone && ((wall) => wall - zone.utcOffset(floatingTime(wall)) * 1000);
    return tzid.includes('/') ? (namedZone(tzid) ?? own) : (own ?? namedZone(tzid));
  };
  return (tzid) => {
    if (!known.has(tzid)) known.set(tzid, find(tzid));
    return known.get(tzid);
  };
}

/** Reads a jCal date or time. It throws on one that does not exist. */
export function readTime(text: string, zone?: Zone): Written {
  const [, date, time, seconds = '00', isUtc] = /^(\d{4}-\d\d-\d\d)(?:T::|T(\d\d:\d\d):(\d\d)?(Z)?)?$/.exec(text) ?? [];
  const wall = Date.parse(`${date}T${time ?? '00:00'}:${seconds}Z`);
  if (Number.isNaN(wall) || !isoOf(Date.parse(`${date}`)).startsWith(`${date}`)) throw new RangeError('No such time.');
  return time ? { wall, isDate: false, zone: isUtc ? UTC : zone } : { wall, isDate: true };
}

/** Every value of every property of that name. Of a period, its start. */
export function timesOf(component: ICAL.Component, name: string, zones: Zones): Written[] {
  return component.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON() as [string, { tzid?: string }, string, ...unknown[]];
    return values.map((value) => readTime(String([value].flat()[0]), tzid ? zones(tzid) : undefined));
  });
}

/**
 * The day that a time means in an all-day series. Some programs give there, in UTC, their own zone's midnight or the
 * second before the next one.
 */
export function dayMeant({ wall, zone }: Written): number {
  const shift = zone === UTC ? 13 * HOUR + (wall % millisecondsInMinute ? 1000 - DAY : 0) : 0;
  return Math.floor((wall + shift) / DAY) * DAY;
}
