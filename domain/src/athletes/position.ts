import type { Day } from '../days';
import type { Fields } from '../records/registry';
import { type BirthDate, formatAgeGroup } from './age';

const KEEPER_PATTERN =
  /keeper|goalie|goal ?tender|\bgk\b|^(in )?goal$|porter[oa]|arquer[oa]|goleir[oa]|gardien|torwart/i;

/** The position is free text, so "GK" and "Defender and goalie" count as well as "Goalkeeper". */
export function isKeeper({ position }: Pick<Fields<'athlete'>, 'position'>): boolean {
  return KEEPER_PATTERN.test(position ?? '');
}

/** "U14 midfielder". Returns the empty string for an athlete with no age group and no position. */
export function describePlayer(athlete: BirthDate & Pick<Fields<'athlete'>, 'position'>, day: Day): string {
  const ageGroup = formatAgeGroup(athlete, day);
  const position = athlete.position ?? '';
  if (!ageGroup) return position;
  // An abbreviation such as "GK" keeps its capitals.
  return `${ageGroup} ${position.replace(/\b[A-Z](?=[a-z])/g, (letter) => letter.toLowerCase())}`.trim();
}
