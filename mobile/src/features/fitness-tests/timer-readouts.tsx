import { formatClock, type Timer } from '@cleatbook/domain/timer';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import type { Beep } from '@/services/beeper';
import { useServices } from '@/services/context';
import { useElapsedMs, useTimerAlarm } from '@/features/app/use-timer';
import { LEAD_IN_SEC } from './entry-model';
import { Readout } from './readout';

const FINAL_TICK_COUNT = 3;

function getBeep(elapsedSec: number, remainingSec: number): Beep | undefined {
  if (elapsedSec === LEAD_IN_SEC) return 'start';
  const isEnding = remainingSec > 0 && remainingSec <= FINAL_TICK_COUNT;
  return elapsedSec < LEAD_IN_SEC || isEnding ? 'tick' : undefined;
}

interface CountdownProps {
  timer: Timer;
  durationSec: number;
  caption: string;
  onTimeUp(): void;
}

/** Counts 3, 2, 1, and then down from `durationSec`. Only this component renders on a tick. */
export function CountdownReadout({ timer, durationSec, caption, onTimeUp }: CountdownProps): ReactNode {
  const { beeper } = useServices();
  const elapsedSec = useElapsedMs(timer) / 1000;
  const remainingSec = Math.max(0, LEAD_IN_SEC + durationSec - elapsedSec);
  useEffect(() => {
    const beep = getBeep(elapsedSec, remainingSec);
    if (beep) beeper.play(beep);
    if (beep === 'start') triggerHaptic('largeKey');
  }, [beeper, elapsedSec, remainingSec]);
  useTimerAlarm(timer, (LEAD_IN_SEC + durationSec) * 1000, ({ isLate }) => {
    if (!isLate) {
      beeper.play('end');
      triggerHaptic('success');
    }
    AccessibilityInfo.announceForAccessibility('Time is up');
    onTimeUp();
  });
  if (elapsedSec < LEAD_IN_SEC) return <Readout value={String(LEAD_IN_SEC - elapsedSec)} caption="Get ready" />;
  return <Readout value={formatClock(remainingSec)} caption={caption} />;
}

/** Counts up in tenths. Only this component renders on a tick. */
export function StopwatchReadout(props: { timer: Timer; formatSeconds(seconds: number): string }): ReactNode {
  const { beeper } = useServices();
  const elapsedMs = useElapsedMs(props.timer, 100);
  const isStarting = elapsedMs < 1000;
  useEffect(() => {
    if (isStarting) beeper.play('start');
  }, [beeper, isStarting]);
  return <Readout isInstant value={props.formatSeconds(elapsedMs / 1000)} caption="Go" />;
}
