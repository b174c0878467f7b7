import { type Day, weekDays } from '../days';
import { cached, compareText } from '../lists';
import type { Book } from '../records/book';
import type { Live } from '../records/registry';
import { logsOn } from '../today/logging';

const inOrderAdded = cached((athletes: readonly Live<'athlete'>[]) =>
  [...athletes].sort((a, b) => compareText(a.createdAt ?? '', b.createdAt ?? '') || compareText(a.id, b.id)),
);

/** The family's athletes, in the same order on every phone. */
export function roster(book: Book): readonly Live<'athlete'>[] {
  return inOrderAdded(book.list('athlete'));
}

const firstName = (name: string): string => name.replace(/ .*/, '');

/** What the family calls an athlete: the first name, unless a sibling shares it. */
export function shortName(book: Book, athleteId: string): string {
  const name = book.get('athlete', athleteId)?.name ?? '';
  const isShared = roster(book).some((other) => other.id !== athleteId && firstName(other.name) === firstName(name));
  return isShared ? name : firstName(name);
}

export interface Activity {
  what: string;
  day: Day;
}

export function lastActivity(book: Book, athleteId: string, today: Day): Activity | undefined {
  let last: (Activity & { stamp: string }) | undefined;
  const consider = (day: Day, stamp: string, what: () => string): void => {
    const isLater = !last || day > last.day || (day === last.day && stamp > last.stamp);
    if (day <= today && isLater) last = { day, stamp, what: what() };
  };
  for (const rating of book.list('skillRating', athleteId)) {
    consider(rating.ratedAt, rating.updatedAt, () => `Rated ${book.get('skill', rating.skillId)?.name}`);
  }
  for (const { date, updatedAt } of book.list('workout', athleteId))
    consider(date, updatedAt, () => 'Logged a workout');
  for (const { date, updatedAt } of book.list('gameReview', athleteId))
    consider(date, updatedAt, () => 'Played a game');
  for (const { date, updatedAt } of book.list('video', athleteId)) consider(date, updatedAt, () => 'Added a video');
  return last && { what: last.what, day: last.day };
}

export interface ActivityDay {
  day: Day;
  isActive: boolean;
}

/** This week's days, and which of them have a workout or a game. */
export function weekActivity(book: Book, athleteId: string, today: Day): ActivityDay[] {
  return weekDays(today).map((day) => ({ day, isActive: logsOn(book, athleteId, day).length > 0 }));
}
