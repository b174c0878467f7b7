import { getUnloggedItems } from '@cleatbook/domain/today/agenda';
import type { HomeContext, HomeRow } from '../home-row';
import { createEventRow } from './event-row';

export function getUnloggedEventRows(context: HomeContext): HomeRow[] {
  return getUnloggedItems(context.recordSet, context.now).map((item) => createEventRow(item, context));
}
