import { formatShortLocation, formatShortTitle } from '@cleatbook/domain/schedule/short-text';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { type ClubChange, listClubChanges } from '@cleatbook/domain/today/club-changes';
import { type HomeContext, type HomeRow, URGENCY } from '@/features/home/home-row';
import { SEEN_CLUB_CHANGES } from '@/store/settings/week';
import { markChangeSeen } from './seen-changes';

export const CHANGE_TITLES: Record<ClubChange['kind'], string> = {
  cancelled: 'Canceled by the club',
  reinstated: 'Back on',
  moved: 'Moved by the club',
};

function createChangeRow(change: ClubChange, { recordSet, formatDay, formatTime }: HomeContext): HomeRow {
  const { key, event, kind, previousTime, previousLocation } = change;
  const { id, athleteId } = event;
  const formatStart = ({ start, allDay }: { start: string; allDay: boolean }): string =>
    formatDay(start.slice(0, 10)) + (allDay ? '' : ` ${formatTime(timeOfDay(start))}`);
  return {
    id: `club-change:${id}`,
    athleteId,
    urgency: URGENCY.dueToday,
    title: formatShortTitle(recordSet, event),
    details: [
      { facts: [CHANGE_TITLES[kind]] },
      { facts: [previousTime ? `Now ${formatStart(event)}` : formatStart(event)] },
      { facts: [previousTime && `Was ${formatStart(previousTime)}`] },
      { facts: [previousLocation && event.location && `Now at ${formatShortLocation(event)}`] },
    ],
    action: { title: 'Got it', run: ({ session }) => markChangeSeen(session.settings, key) },
    open: ({ open }) => open('/event-details', { athleteId, id }),
  };
}

/** A row for each move or cancellation in the next week, until this phone's user has seen it. */
export function getClubChangeRows(context: HomeContext): HomeRow[] {
  const seenKeys = context.getSetting(SEEN_CLUB_CHANGES);
  return context.athletes
    .flatMap(({ id }) => listClubChanges(context.recordSet, id, context.now))
    .filter(({ key }) => !seenKeys.includes(key))
    .map((change) => createChangeRow(change, context));
}
