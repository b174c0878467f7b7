import { getUnloggedItems } from '@cleatbook/domain/today/agenda';
import { type HomeContext, type HomeRow, URGENCY } from '../home-row';
import { findOwnAthlete } from '../own-athlete';
import { createEventRow } from './event-row';

/** On an athlete's own phone, an earlier practice is less urgent than anything to do with a ball. */
export function getUnloggedEventRows(context: HomeContext): HomeRow[] {
  const { recordSet, memberId, now } = context;
  const isOwnPhone = !!findOwnAthlete(recordSet, memberId);
  return getUnloggedItems(recordSet, now).map((item) => {
    const row = { ...createEventRow(item, context), collapseGroup: item.offer };
    return isOwnPhone && item.offer === 'workout' ? { ...row, urgency: URGENCY.optional } : row;
  });
}
