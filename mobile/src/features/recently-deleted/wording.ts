import { shortName } from '@cleatbook/domain/athletes/roster';
import { type Day, daysBetween } from '@cleatbook/domain/days';
import { findTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { describeRecord } from '@cleatbook/domain/records/description';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { resolveDeletedDate } from '@cleatbook/domain/schedule/deleted-dates';
import { RETENTION_DAYS } from '@cleatbook/domain/sync/deletion';
import { pluralize } from '@cleatbook/domain/words';
import { details, shortDate } from '@/components/format';
import { type DeletedItem, getDeleterName } from './recently-deleted-model';

interface ItemDescription {
  title: string;
  /** The athlete and the record's own date, as in "Sam, Mar 10". */
  detail: string;
  deleterName: string;
}

export function describeItem(recordSet: RecordSet, item: DeletedItem, memberId: string, today: Day): ItemDescription {
  const { isSeriesEnding, deletedBy } = item;
  const record = resolveDeletedDate(recordSet, item.record);
  const { title, athleteId } = describeRecord(recordSet, record.recordType, record);
  const date = record.date ?? record.ratedAt ?? record.start ?? record.startDate;
  const dateText = typeof date === 'string' && shortDate(date.slice(0, 10), today);
  const testName = record.recordType === 'testResult' && findTest(recordSet, record.testId as string)?.name;
  return {
    title: isSeriesEnding ? `All future: ${record.title as string}` : title,
    detail: details(
      athleteId && shortName(recordSet, athleteId),
      testName,
      isSeriesEnding ? `from ${dateText}` : dateText,
    ),
    deleterName: getDeleterName(recordSet, deletedBy, memberId),
  };
}

export function formatTimeLeft(deletedOn: Day, today: Day): string {
  const dayCount = RETENTION_DAYS - daysBetween(deletedOn, today);
  return dayCount > 0 ? `${pluralize(dayCount, 'day')} left` : 'Last day';
}
