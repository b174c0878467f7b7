import type { EntryKind } from '@cleatbook/domain/sideline/timeline';
import type { ReactNode } from 'react';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Key, KeyRow } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import type { SidelineModel } from './sideline-model';
import { formatBreak, formatPeriod } from './wording';

/** A longer name does not fit on a key. */
const MAX_KEY_NAME_LENGTH = 8;

interface Props {
  model: SidelineModel;
  onRecord(kind: EntryKind): void;
}

/** During play the large key substitutes. In a break it starts the next period. */
export function ScorerControls({ model: { log, timeline, names, isKeeper }, onRecord }: Props): ReactNode {
  const createKeyProps = (title: string, kind: EntryKind): { title: string; onPress(): void } => ({
    title,
    onPress: () => onRecord(kind),
  });
  const periodNumber = timeline.periods.length;
  const isPlaying = timeline.phase === 'playing';
  const substitution = timeline.isOn ? createKeyProps('Sub off', 'off') : createKeyProps('Sub on', 'on');
  const periodStart = createKeyProps(formatPeriod(periodNumber + 1, log.periodCount), 'periodStart');
  const periodEnd =
    periodNumber < log.periodCount
      ? createKeyProps(formatBreak(periodNumber, log.periodCount), 'periodEnd')
      : createKeyProps('Full time', 'fullTime');
  const goalLabel = `${names.athlete} goal`;
  const goalTitle = isKeeper || names.athlete.length > MAX_KEY_NAME_LENGTH ? 'Goal' : goalLabel;
  return (
    <>
      <KeyRow>
        {isKeeper && <Key shape="pill" {...createKeyProps('Save', 'save')} />}
        <Key shape="pill" accessibilityLabel={goalLabel} {...createKeyProps(goalTitle, 'goal')} />
        <Key shape="pill" {...createKeyProps('Assist', 'assist')} />
        <Key shape="pill" {...(isPlaying ? periodEnd : substitution)} />
      </KeyRow>
      <ControlRow
        left={<Key shape="square" caption="Us" {...createKeyProps('+1', 'teamGoal')} />}
        right={<Key shape="square" caption="Them" {...createKeyProps('+1', 'opponentGoal')} />}
      >
        <LargeKey {...(isPlaying ? substitution : periodStart)} />
      </ControlRow>
    </>
  );
}
