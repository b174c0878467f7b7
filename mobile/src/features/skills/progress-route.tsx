import { growthOver } from '@cleatbook/domain/skills/growth';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '@/features/app/use-clock';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { ProgressScreen } from './progress-screen';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function ProgressRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const recordSet = useRecordSet();
  const today = useToday();
  const [months, setMonths] = useState(3);
  if (!recordSet.get('athlete', athleteId)) return <NotFoundScreen />;
  return (
    <ProgressScreen
      growth={growthOver(recordSet, athleteId, today, months)}
      months={months}
      onMonths={setMonths}
      onAssess={() => open('/assess', { athleteId })}
      onBack={goBack}
    />
  );
}
