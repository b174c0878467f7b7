import type { Day } from '@cleatbook/domain/days';
import type { Game } from '@cleatbook/domain/games/games';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { clock, details, nearDate } from '@/components/format';

/** "Today, 10:00 AM" */
export function formatGameTime({ date, event }: Game, today: Day): string {
  return details(nearDate(date, today).replace(',', ''), event && !event.allDay && clock(timeOfDay(event.start)));
}

export function formatGameChoice(game: Game, today: Day): string {
  return details(game.title, formatGameTime(game, today));
}
