import type { Day } from '@cleatbook/domain/days';
import type { Game } from '@cleatbook/domain/games/games';
import { formatShootout } from '@cleatbook/domain/games/results';
import type { Fields } from '@cleatbook/domain/records/registry';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { pluralize } from '@cleatbook/domain/words';
import { clock, details, nearDate } from '@/components/format';

/** "Today, 10:00 AM" */
export function formatGameTime({ date, event }: Game, today: Day): string {
  return details(nearDate(date, today).replace(',', ''), event && !event.allDay && clock(timeOfDay(event.start)));
}

/** "55 min, 1 goal". Unknown values and counts of zero are left out. */
export function formatReviewCounts(review: Fields<'gameReview'>): string {
  const { minutesPlayed, goals, assists, saves } = review;
  return details(
    formatShootout(review),
    minutesPlayed != null && `${minutesPlayed} min`,
    !!goals && pluralize(goals, 'goal'),
    !!assists && pluralize(assists, 'assist'),
    !!saves && pluralize(saves, 'save'),
  );
}

export function formatGameChoice(game: Game, today: Day): string {
  return details(game.title, formatGameTime(game, today));
}
