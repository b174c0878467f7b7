import { shiftDay } from '@cleatbook/domain/days';
import { canKickOff, getMinutesUntilStart } from '@cleatbook/domain/games/pending';
import { listOpenGames, type OpenGame } from '@cleatbook/domain/sideline/logs';
import { isExcused } from '@cleatbook/domain/time-off/attendance';
import { getTodayItems } from '@cleatbook/domain/today/agenda';
import { getLogType } from '@cleatbook/domain/today/logging';
import { parseISO } from 'date-fns/parseISO';
import { type HomeContext, type HomeRow, URGENCY } from '@/features/home/home-row';
import { createEventRow } from '@/features/home/sources/event-row';
import { summarizeOpenGame } from './open-game-model';

/** How long before its start a game becomes the most urgent row. */
const IMMINENT_MINUTES = 60;
/** For how many days Home shows a game that is not settled. The Games tab keeps it longer. */
const OPEN_GAME_DAYS = 7;

/** Replaces the row of each of today's games that can still be kicked off. */
export function getKickOffRows(context: HomeContext): HomeRow[] {
  const { recordSet, now } = context;
  return getTodayItems(recordSet, now)
    .filter(({ event, log }) => getLogType(event) === 'gameReview' && !log && canKickOff(event, now))
    .filter(({ event }) => !isExcused(recordSet, event))
    .map((item) => {
      const { id, athleteId, allDay } = item.event;
      const isImminent = !allDay && getMinutesUntilStart(item.event, now) <= IMMINENT_MINUTES;
      return {
        ...createEventRow(item, context),
        urgency: isImminent ? URGENCY.imminent : URGENCY.gameDay,
        action: { title: 'Kick off', run: ({ open }) => open('/sideline', { athleteId, gameId: id }) },
        hasShortcut: true,
        open: ({ open }) => open('/event-details', { athleteId, id }),
      };
    });
}

function createOpenGameRow(openGame: OpenGame, { recordSet, now, getSetting, formatDay }: HomeContext): HomeRow {
  const { id, athleteId, title, date, event } = openGame.game;
  const { isLive, score, status, actionTitle } = summarizeOpenGame(
    recordSet,
    openGame,
    getSetting,
    parseISO(now).getTime(),
  );
  return {
    id: `event:${event?.id ?? id}`,
    athleteId,
    urgency: isLive ? URGENCY.live : URGENCY.unfinished,
    title,
    value: score,
    details: [{ facts: [isLive ? 'Live' : formatDay(date), status] }],
    action: { title: actionTitle, run: ({ open }) => open('/sideline', { athleteId, gameId: id }) },
    hasShortcut: true,
  };
}

/** Live games, clocks left running and logs to choose from. */
export function getOpenGameRows(context: HomeContext): HomeRow[] {
  const from = shiftDay(context.today, -OPEN_GAME_DAYS);
  return context.athletes
    .flatMap(({ id }) => listOpenGames(context.recordSet, id, from))
    .map((openGame) => createOpenGameRow(openGame, context));
}
