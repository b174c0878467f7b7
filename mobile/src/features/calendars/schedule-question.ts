import type { CalendarOverlap } from '@cleatbook/domain/calendars/calls';
import { ask } from '@/components/overlay/dialog';
import { formatReplacement, formatSameSchedule, formatScheduleQuestion } from './wording';

export type ScheduleAnswer = 'same' | 'separate' | 'replace';

const SAME = { value: 'same', title: 'Same schedule' } as const;
const SEPARATE = { value: 'separate', title: 'Different calendar', detail: 'Keeps every event of both' } as const;

/** Asks how an import relates to the calendar `overlap`. Resolves with `undefined` if the user cancels. */
export async function askAboutImport(overlap: CalendarOverlap, isLink: boolean): Promise<ScheduleAnswer | undefined> {
  if (overlap.isSameLink) return 'replace';
  const isLoss = overlap.removedCount > 0 || (overlap.hasLink && !isLink);
  return ask<ScheduleAnswer>({ title: formatScheduleQuestion(overlap.name) }, [
    { ...SAME, detail: formatSameSchedule(overlap) },
    SEPARATE,
    {
      value: 'replace',
      title: 'Replace',
      detail: formatReplacement(overlap, isLink),
      kind: isLoss ? 'danger' : 'neutral',
    },
  ]);
}

/** The same question for a calendar that is already stored. */
export function askAboutStoredCalendar(originalName: string): Promise<ScheduleAnswer | undefined> {
  return ask<ScheduleAnswer>({ title: formatScheduleQuestion(originalName) }, [
    { ...SAME, detail: 'A moved event shows once, at its newer time' },
    SEPARATE,
  ]);
}
