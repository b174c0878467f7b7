import type { ReactNode } from 'react';
import { LightsKey } from '@/components/scoreboard/lights-key';
import { useWeekLights } from './use-training';

export function WeekLightsKey({ athleteId }: { athleteId: string }): ReactNode {
  const { lights, label } = useWeekLights(athleteId);
  if (lights.length === 0) return null;
  return (
    <LightsKey title="Week" accessibilityLabel={label} lights={lights.map((isDone) => (isDone ? 'done' : 'off'))} />
  );
}
