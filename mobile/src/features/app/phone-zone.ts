import { isTimeZone } from '@cleatbook/domain/family/time-zones';
import { rawTimeZones } from '@vvo/tzdb';
import { getCalendars } from 'expo-localization';

export function getPhoneTimeZone(): string {
  const systemName = getCalendars()[0].timeZone ?? 'UTC';
  // An iPhone can report an alias such as `US/Pacific`, which Hermes on iOS refuses.
  const canonicalNames = rawTimeZones.filter(({ group }) => group.includes(systemName)).map(({ name }) => name);
  return [systemName, ...canonicalNames].find(isTimeZone) ?? 'UTC';
}
