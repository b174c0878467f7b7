import { growthOver } from '@cleatbook/domain/skills/growth';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../hooks/clock';
import { goBack, open } from '../../hooks/navigation';
import { useBook } from '../../hooks/records';
import { ProgressScreen } from '../../screens/skills/ProgressScreen';
import { Gone } from '../../ui/Gone';

export default function ProgressRoute(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const book = useBook();
  const today = useToday();
  const [months, setMonths] = useState(3);
  if (!book.get('athlete', athleteId)) return <Gone />;
  return (
    <ProgressScreen
      growth={growthOver(book, athleteId, today, months)}
      months={months}
      onMonths={setMonths}
      onAssess={() => open('/assess', { athleteId })}
      onBack={goBack}
    />
  );
}
