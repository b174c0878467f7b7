import type { Day } from '../days';

const YOUNGEST = 6;
const OLDEST = 18;

/** The age reached this calendar year. Only the birth year is stored. */
export function ageOn(today: Day, birthYear: number): number {
  return Number(today.slice(0, 4)) - birthYear;
}

export function ageWarning(today: Day, birthYear: number): string | undefined {
  const age = ageOn(today, birthYear);
  if (age >= YOUNGEST && age <= OLDEST) return undefined;
  const fact = age < 0 ? 'That year is in the future.' : `That is age ${age}.`;
  return `${fact} Cleatbook is made for ages ${YOUNGEST} to ${OLDEST}, but you can still save.`;
}
