import { getOrCreate } from '@cleatbook/domain/lists';
import { millisecondsInMinute } from 'date-fns/constants';
import ICAL from 'ical.js';
import { WINDOWS_TO_IANA_MAP } from 'windows-iana';
import { toInstant } from '../lib/time-zones';
import { createFloatingTime, type Zone, type ZoneResolver } from './times';

const CLUB_ZONE_NAME = 'Club time';
const UTC_NAME = /^(Etc\/)?(UTC|GMT)$/i;
/** CLDR's code for the default zone of a Windows name. */
const DEFAULT_TERRITORY = '001';
/** The names that clubs and Windows labels give North American zones. A club writes "EST" in summer too. */
const REGIONS: [RegExp, string][] = [
  [/^((US-)?Eastern( (Standard |Daylight )?Time( \(US.*)?)?|E[SD]?T)$/i, 'America/New_York'],
  [/^((US-)?Central( (Standard |Daylight )?Time( \(US.*)?)?|C[SD]?T)$/i, 'America/Chicago'],
  [/^((US-)?Mountain( (Standard |Daylight )?Time( \(US.*)?)?|MD?T)$/i, 'America/Denver'],
  [/^((US-)?Pacific( (Standard |Daylight )?Time( \(US.*)?)?|P[SD]?T)$/i, 'America/Los_Angeles'],
  [/^Atlantic Time( \(Canada\))?$/i, 'America/Halifax'],
  [/^Arizona$/i, 'America/Phoenix'],
  [/^Alaska$/i, 'America/Anchorage'],
  [/^Hawaii$/i, 'Pacific/Honolulu'],
  [/^tzone:\/\/Microsoft\/Utc$/i, 'UTC'],
];

function findIanaZone(timeZone: string | undefined): Zone | undefined {
  if (!timeZone) return undefined;
  try {
    const parts = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
    const name = parts.find(({ type }) => type === 'timeZoneName')?.value.replace(/ Time$/, ' time');
    return {
      name: UTC_NAME.test(timeZone) ? undefined : name,
      toInstant: (localTime) => toInstant(localTime, timeZone),
    };
  } catch {
    return undefined;
  }
}

const normalizeZoneName = (name: string): string => name.toLowerCase().replaceAll('_', ' ').trim();

/** Takes "Central Standard Time" in any case, for daylight time, and with the number that Outlook adds to a copy. */
function findWindowsZoneId(tzid: string): string | undefined {
  const name = normalizeZoneName(tzid).replace('daylight', 'standard').replace(/ \d+$/, '');
  return WINDOWS_TO_IANA_MAP.find(
    ({ windowsName, territory }) => territory === DEFAULT_TERRITORY && normalizeZoneName(windowsName) === name,
  )?.iana[0];
}

/** Takes a Windows label that lists cities, such as "(UTC+01:00) Amsterdam, Berlin", and "America/Los Angeles". */
function findCityZoneId(tzid: string): string | undefined {
  const cities = tzid.split(/[,/)]/).map(normalizeZoneName);
  return Intl.supportedValuesOf('timeZone').find((id) =>
    cities.includes(normalizeZoneName(id.split('/').at(-1) ?? '')),
  );
}

/** Takes a fixed offset, such as "GMT-0700". */
function findOffsetZone(tzid: string): Zone | undefined {
  const [, sign, hours, minutes = 0] = /^(?:UTC|GMT)([+-])(\d\d?):?(\d\d)?$/i.exec(tzid) ?? [];
  if (!hours) return undefined;
  const offsetMs = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * millisecondsInMinute;
  return { name: CLUB_ZONE_NAME, toInstant: (localTime) => localTime - offsetMs };
}

function findNamedZone(tzid: string): Zone | undefined {
  const regionId = REGIONS.find(([pattern]) => pattern.test(tzid.replace(/^\((UTC|GMT)[^)]*\) */, '')))?.[1];
  return (
    findIanaZone(findWindowsZoneId(tzid) ?? regionId ?? tzid) ??
    findIanaZone(findCityZoneId(tzid)) ??
    findOffsetZone(tzid)
  );
}

/** An IANA name takes precedence over the calendar's definition, which calendars leave out or get wrong. */
export function createZoneResolver(components: readonly ICAL.Component[]): ZoneResolver {
  const definitions = new Map(
    components
      .filter((component) => component.getAllSubcomponents().length > 0)
      .map((component) => [String(component.getFirstPropertyValue('tzid')).trim(), new ICAL.Timezone(component)]),
  );
  const findZone = (tzid: string): Zone | undefined => {
    // Some programs put a path before the name, as in /mozilla.org/20050126_1/America/Chicago.
    const ianaZone = tzid.includes('/') && (findIanaZone(tzid) ?? findIanaZone(tzid.split('/').slice(-2).join('/')));
    if (ianaZone) return ianaZone;
    const namedZone = findNamedZone(tzid);
    const definition = definitions.get(tzid);
    if (!definition) return namedZone;
    return {
      name: namedZone ? namedZone.name : CLUB_ZONE_NAME,
      toInstant: (localTime) => localTime - definition.utcOffset(createFloatingTime(localTime)) * 1000,
    };
  };
  const zones = new Map<string, Zone | undefined>();
  return (tzid) => getOrCreate(zones, tzid, () => findZone(tzid.trim()));
}
