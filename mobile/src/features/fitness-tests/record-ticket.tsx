import { shortName } from '@cleatbook/domain/athletes/roster';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getTestHistory, type PersonalBest } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue, getValueParts } from '@cleatbook/domain/fitness-tests/units';
import type { ReactNode } from 'react';
import { shortDate } from '@/components/format';
import type { TicketContent } from '@/components/ticket/ticket';
import { TicketOverlay } from '@/components/ticket/ticket-overlay';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet } from '@/features/records/use-records';
import { useServices } from '@/services/context';

function describeUnit({ id, measure, countdownSec }: FitnessTest, unitName: string): string {
  if (id === 'juggling') return `${unitName} in a row`;
  return measure === 'count' && countdownSec ? `${unitName} in ${countdownSec} seconds` : unitName;
}

export function RecordTicket({ personalBest, onClose }: { personalBest: PersonalBest; onClose(): void }): ReactNode {
  const { sharing } = useServices();
  const recordSet = useRecordSet();
  const unit = useUnit();
  const { test, result, previous } = personalBest;
  const { results } = getTestHistory(recordSet, result.athleteId, test);
  const first = results[0] ?? previous;
  const sessionCount = recordSet
    .list('workout', result.athleteId)
    .filter(({ drillIds, date }) => drillIds && date >= first.date && date <= result.date).length;
  const tryCount = results.findIndex(({ id }) => id === result.id);
  const { number, unitName } = getValueParts(test, result.value, unit);
  const content: TicketContent = {
    occasion: 'New record',
    day: result.date,
    athleteName: shortName(recordSet, result.athleteId),
    title: test.name,
    value: number,
    previousValue: getValueParts(test, previous.value, unit).number,
    unit: describeUnit(test, unitName),
    stubLines: [
      { label: `First try, ${shortDate(first.date, result.date)}`, value: formatTestValue(test, first.value, unit) },
      sessionCount > 0
        ? { label: 'Sessions since', value: String(sessionCount) }
        : { label: 'Tries since', value: String(Math.max(1, tryCount)) },
    ],
  };
  return <TicketOverlay content={content} onShare={sharing.shareView} onClose={onClose} />;
}
