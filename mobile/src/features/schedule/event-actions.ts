import type { Day } from '@cleatbook/domain/days';
import type { OpenedEvent } from '@cleatbook/domain/schedule/event-form';
import type { Write } from '@cleatbook/domain/schedule/event-writes';
import { LAST_DAY } from '@cleatbook/domain/schedule/occurrence';
import { formatRecurrenceId } from '@cleatbook/domain/schedule/recurrence';
import { listScheduledDates } from '@cleatbook/domain/schedule/series';
import { moveLogs } from '@/features/teams/log-moves';
import { applyWrites } from '@/store/schedule';
import type { Session } from '@/store/session';

/** The occurrences that an edit of `opened` can reach. */
function listEditableIds({ id, initial, seriesDate }: OpenedEvent, today: Day): string[] {
  if (!seriesDate) return [id];
  const { series } = seriesDate;
  const laterIds = listScheduledDates(series, initial.date, LAST_DAY, today).map(({ date }) =>
    formatRecurrenceId({ seriesId: series.id, date }),
  );
  return [...new Set([id, ...laterIds])];
}

/** Applies `writes`, which give `opened` another team, and moves the logs of each date that they reach. */
export function saveTeamChange(
  { records, recordStore }: Pick<Session, 'records' | 'recordStore'>,
  opened: OpenedEvent,
  writes: readonly Write[],
  today: Day,
): Promise<void> {
  const before = recordStore.recordSet;
  applyWrites(records, writes);
  const eventIds = listEditableIds(opened, today);
  return moveLogs(records, { before, after: recordStore.recordSet, athleteId: opened.athleteId, eventIds });
}
