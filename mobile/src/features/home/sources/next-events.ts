import { getNextDayItems, getTodayItems } from '@cleatbook/domain/today/agenda';
import type { HomeContext, HomeRow } from '../home-row';
import { createEventRow } from './event-row';

/** A day without events shows the next day that has any. */
export function getNextEventRows(context: HomeContext): HomeRow[] {
  const { recordSet, now } = context;
  if (getTodayItems(recordSet, now).length > 0) return [];
  return getNextDayItems(recordSet, now).map((item) => createEventRow(item, context));
}
