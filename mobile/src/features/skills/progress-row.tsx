import { getPeriodStart } from '@cleatbook/domain/periods';
import { getSkillChanges, summarizeChanges } from '@cleatbook/domain/skills/changes';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { formatSince } from '@/components/format';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';

export function ProgressRow({ athleteId }: { athleteId: string }): ReactNode {
  const today = useToday();
  const changes = getSkillChanges(useRecordSet(), athleteId, { from: getPeriodStart('season', today), to: today });
  const { gains, since = today } = summarizeChanges(changes);
  const detail =
    gains.length > 0
      ? `${pluralize(gains.length, 'skill')} up ${formatSince(since, today)}`
      : `${pluralize(changes.length, 'skill')} rated`;
  return <Row title="Progress" detail={detail} onPress={() => open('/progress', { athleteId })} />;
}
