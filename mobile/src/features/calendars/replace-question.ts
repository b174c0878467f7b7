import type { CalendarOverlap } from '@cleatbook/domain/calendars/calls';
import { ask } from '@/components/overlay/dialog';
import { formatReplacement } from './wording';

/** Resolves with the id of the calendar to replace, `null` to replace none, or `undefined` if the user cancels. */
export async function chooseReplaceId(
  overlap: CalendarOverlap | undefined,
  isLink: boolean,
): Promise<string | null | undefined> {
  if (!overlap) return null;
  if (overlap.isSameLink) return overlap.id;
  const isLoss = overlap.removedCount > 0 || (overlap.hasLink && !isLink);
  return ask<string | null>({ title: `Replace ${overlap.name}?`, message: formatReplacement(overlap, isLink) }, [
    { value: null, title: 'Keep both' },
    { value: overlap.id, title: 'Replace', kind: isLoss ? 'danger' : 'neutral' },
  ]);
}
