import { getZoneCity } from '@cleatbook/domain/family/time-zones';
import { compareText } from '@cleatbook/domain/lists';
import { rawTimeZones } from '@vvo/tzdb';
import type { SelectOption } from '@/components/form/select-model';

/** Many zones share an abbreviation such as EST, and these are the ones that a search for it most likely means. */
const COMMON_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Los_Angeles',
  'America/Toronto',
  'Europe/London',
  'Europe/Berlin',
  'Australia/Sydney',
];

/** Every zone: `preferredZones`, the common ones, then the rest by city. A search also finds the text of `detail`. */
export function listTimeZoneOptions(...preferredZones: string[]): SelectOption<string>[] {
  const zonesByName = new Map(rawTimeZones.map((zone) => [zone.name, zone]));
  const createOption = (name: string): SelectOption<string> => {
    const title = getZoneCity(name);
    const { countryName, abbreviation, dstAbbreviation, mainCities = [] } = zonesByName.get(name) ?? {};
    const otherCities = mainCities.filter((city) => !city.includes(title));
    const detail = [countryName, abbreviation, dstAbbreviation, ...otherCities].filter(Boolean).join(', ');
    return { value: name, title, detail, keywords: name };
  };
  const firstNames = new Set([...preferredZones, ...COMMON_ZONES]);
  const otherOptions = [...zonesByName.keys()].filter((name) => !firstNames.has(name)).map(createOption);
  return [...[...firstNames].map(createOption), ...otherOptions.sort((a, b) => compareText(a.title, b.title))];
}
