import { getOrCreate } from '@cleatbook/domain/lists';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { toInstant } from '../lib/time-zones';
import { createFloatingTime, type Zone, type ZoneResolver } from './times';

const UTC_NAME = /^(Etc\/)?(UTC|GMT)$/i;
/** CLDR's code for the default zone of a Windows name. */
const DEFAULT_TERRITORY = '001';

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

/** Takes "Central Standard Time", and labels such as "(UTC-06:00) Central Time (US & Canada)". */
function findWindowsZone(tzid: string): Zone | undefined {
  const region = /\b(Eastern|Central|Mountain|Pacific|Atlantic)( Daylight)? Time( \((US|Canada).*)?$/.exec(tzid)?.[1];
  const windowsName = region ? `${region} Standard Time` : tzid.replace('Daylight', 'Standard');
  return findIanaZone(findIana(windowsName, DEFAULT_TERRITORY)[0]);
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
    const namedZone = findWindowsZone(tzid) ?? findIanaZone(tzid);
    const definition = definitions.get(tzid);
    if (!definition) return namedZone;
    return {
      name: namedZone ? namedZone.name : 'Club time',
      toInstant: (localTime) => localTime - definition.utcOffset(createFloatingTime(localTime)) * 1000,
    };
  };
  const zones = new Map<string, Zone | undefined>();
  return (tzid) => getOrCreate(zones, tzid, () => findZone(tzid.trim()));
}
