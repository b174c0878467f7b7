import type { Day } from '../days';
import { getSeasonStartYear } from '../periods';
import type { Fields } from '../records/registry';

export type BirthDate = Pick<Fields<'athlete'>, 'birthYear' | 'birthMonth'>;

const MIN_AGE = 6;
const MAX_AGE = 18;
const MIN_AGE_GROUP = 4;
const MAX_AGE_GROUP = 19;
const AUGUST = 8;
const DECEMBER = 12;

/** US Soccer allows no heading in this age group or a younger one. */
export const MAX_NO_HEADING_AGE_GROUP = 11;

/** Returns the age on `day`, which goes up in the birth month. Without a month it is the younger possible age. */
export function getAge({ birthYear, birthMonth }: BirthDate, day: Day): number {
  const hasHadBirthday = !!birthMonth && Number(day.slice(5, 7)) >= birthMonth;
  return Math.max(0, Number(day.slice(0, 4)) - birthYear - (hasHadBirthday ? 0 : 1));
}

function getMaxAge(birthDate: BirthDate, day: Day): number {
  return getAge({ ...birthDate, birthMonth: birthDate.birthMonth ?? 1 }, day);
}

/** "10", or "10 or 11" without a birth month. */
export function formatAge(birthDate: BirthDate, day: Day): string {
  const [minAge, maxAge] = [getAge(birthDate, day), getMaxAge(birthDate, day)];
  return minAge === maxAge ? String(minAge) : `${minAge} or ${maxAge}`;
}

/** Returns 10 for U10. Groups run from August 1 to July 31. Without a month it is the younger possible group. */
export function getAgeGroup({ birthYear, birthMonth }: BirthDate, day: Day): number {
  return getSeasonStartYear(day) - birthYear + ((birthMonth ?? DECEMBER) < AUGUST ? 1 : 0);
}

/** "U10", or "U10/11" without a birth month. Returns `undefined` outside the youth groups. */
export function formatAgeGroup(birthDate: BirthDate, day: Day): string | undefined {
  const group = getAgeGroup(birthDate, day);
  if (group < MIN_AGE_GROUP || group > MAX_AGE_GROUP) return undefined;
  return birthDate.birthMonth || group === MAX_AGE_GROUP ? `U${group}` : `U${group}/${group + 1}`;
}

export function canSuggestHeading(birthDate: BirthDate, day: Day): boolean {
  return getAgeGroup(birthDate, day) > MAX_NO_HEADING_AGE_GROUP;
}

/** Without a birth month, the warning goes by the age that is reached in the year of `today`. */
export function getAgeWarning(birthDate: BirthDate, today: Day): string | undefined {
  const age = getMaxAge(birthDate, today);
  if (age >= MIN_AGE && age <= MAX_AGE) return undefined;
  const isFuture = birthDate.birthYear > Number(today.slice(0, 4));
  const fact = isFuture ? 'That year is in the future.' : `That is age ${formatAge(birthDate, today)}.`;
  return `${fact} Cleatbook is made for ages ${MIN_AGE} to ${MAX_AGE}, but you can still save.`;
}
