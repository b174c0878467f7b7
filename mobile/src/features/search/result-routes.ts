import { roster } from '@cleatbook/domain/athletes/roster';
import { getOccurrenceId } from '@cleatbook/domain/calendars/copies';
import { type Day, shiftDay } from '@cleatbook/domain/days';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord, RecordType } from '@cleatbook/domain/records/registry';
import { findOccurrence, type Occurrence, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import type { SearchEntry } from '@cleatbook/domain/search/search-index';
import { getRecordForm } from '@/features/records/record-forms';

type Route = ReturnType<typeof getRecordForm>;
type AnyRecord = { [Type in RecordType]: ActiveRecord<Type> }[RecordType];

/** How far after its start a series is searched for a date to open. */
const SERIES_LOOKAHEAD_DAYS = 28;

interface Viewer {
  isParent: boolean;
  today: Day;
  /** The athlete for whom a record of the whole family opens. Defaults to the first. */
  athleteId?: string;
}

function findFirstOccurrence(
  recordSet: RecordSet,
  segment: ActiveRecord<'eventSeries'>,
  today: Day,
): Occurrence | undefined {
  const { id, seriesId, athleteId, startDate } = segment;
  const lastDay = shiftDay(startDate, SERIES_LOOKAHEAD_DAYS);
  return occurrencesBetween(recordSet, athleteId, startDate, lastDay, today).find(
    ({ source }) => source.kind === 'series' && source.seriesId === (seriesId ?? id),
  );
}

/** Returns the page that shows the record of `entry` or, if it has no page, its form. */
export function getResultRoute(recordSet: RecordSet, entry: SearchEntry, viewer: Viewer): Route {
  const record = entry.record as AnyRecord;
  const athleteId = entry.athleteId ?? viewer.athleteId ?? roster(recordSet)[0]?.id;
  const formRoute = getRecordForm(entry.record);
  if (!athleteId) return formRoute;
  const scheduleRoute: Route = [`/athletes/${athleteId}/schedule`, { day: entry.day }];
  const getEventRoute = (event: Occurrence | undefined): Route =>
    event && ['/event-details', { athleteId, id: event.id }];

  switch (record.recordType) {
    case 'athlete':
      return [`/athletes/${record.id}/skills`];
    case 'event':
      return getEventRoute(findOccurrence(recordSet, athleteId, record.id)) ?? scheduleRoute;
    case 'eventSeries':
      return getEventRoute(findFirstOccurrence(recordSet, record, viewer.today)) ?? scheduleRoute;
    case 'feedEvent':
      return getEventRoute(findOccurrence(recordSet, athleteId, getOccurrenceId(record))) ?? scheduleRoute;
    case 'feedEventNote':
      return getEventRoute(findOccurrence(recordSet, athleteId, record.id)) ?? formRoute;
    case 'calendarFeed':
      return viewer.isParent ? formRoute : ['/calendars', { athleteId }];
    case 'coachContact':
    case 'reportSchedule':
      return viewer.isParent ? formRoute : [`/athletes/${athleteId}/reports`];
    case 'video':
      return ['/clip', { id: record.id }];
    case 'videoMoment':
      return ['/clip', { id: record.videoId, at: String(record.offsetSec) }];
    case 'drill':
      return ['/drill', { athleteId, id: record.id }];
    case 'fitnessTest':
      return ['/test-history', { athleteId, testId: record.id }];
    case 'playerProfile':
      return ['/player-profile', { athleteId }];
    default:
      return formRoute;
  }
}
