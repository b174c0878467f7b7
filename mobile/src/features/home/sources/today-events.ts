import { getTodayItems } from '@cleatbook/domain/today/agenda';
import type { HomeContext, HomeRow } from '../home-row';
import { createEventRow } from './event-row';

export function getTodayEventRows(context: HomeContext): HomeRow[] {
  return getTodayItems(context.recordSet, context.now).map((item) => createEventRow(item, context));
}
