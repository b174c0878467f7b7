import type { Timeline } from '@cleatbook/domain/sideline/timeline';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Key, KeySpacer } from '@/components/scoreboard/key';
import type { LightState } from '@/components/scoreboard/lights';
import { LightsKey } from '@/components/scoreboard/lights-key';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { goBack } from '@/features/app/navigation';
import { formatPhase } from './wording';

interface Props {
  timeline: Timeline;
  periodCount: number;
  undo?: { accessibilityLabel: string; onPress(): void };
  onOptions?(): void;
}

function getLights({ phase, periods }: Timeline, periodCount: number): LightState[] {
  return Array.from({ length: Math.max(periodCount, periods.length) }, (_, index) => {
    if (index >= periods.length) return 'off';
    return phase === 'playing' && index === periods.length - 1 ? 'current' : 'done';
  });
}

export function SidelineHeader({ timeline, periodCount, undo, onOptions }: Props): ReactNode {
  const { isCompact } = useScoreboardLayout();
  const title = formatPhase(timeline, periodCount);
  return (
    <>
      <Key icon={ChevronDown} accessibilityLabel="Close" onPress={goBack} />
      <LightsKey
        lights={getLights(timeline, periodCount)}
        title={isCompact ? title.replace('quarter', 'qtr') : title}
        accessibilityLabel={onOptions ? `${title}, game options` : title}
        onPress={onOptions}
      />
      {undo ? <Key icon={Undo2} {...undo} /> : <KeySpacer />}
    </>
  );
}
