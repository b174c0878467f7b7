import { getNextDayItems, getTodayItems } from '@cleatbook/domain/today/agenda';
import type { HomeContext, HomeRow } from '../home-row';
import { createEventRow } from './event-row';

/** A day without events shows the next day that has any. Only the athletes that Home shows count. */
export function getNextEventRows(context: HomeContext): HomeRow[] {
  const { recordSet, now, athletes } = context;
  if (getTodayItems(recordSet, now).some(({ event }) => athletes.some(({ id }) => id === event.athleteId))) return [];
  return getNextDayItems(recordSet, now, athletes).map((item) => createEventRow(item, context));
}
