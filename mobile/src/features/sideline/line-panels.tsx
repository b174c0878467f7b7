import { integerField } from '@cleatbook/domain/records/fields';
import {
  getEndScale,
  getLineMinute,
  getPlayScale,
  getStartScale,
  isPeriodLine,
} from '@cleatbook/domain/sideline/corrections';
import type { EntryKind, LogLine } from '@cleatbook/domain/sideline/timeline';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { StepperField } from '@/components/form';
import { Button } from '@/components/page/button';
import { Choices } from '@/components/page/chip';
import { Segments } from '@/components/page/segments';
import { FormPanel } from './form-panel';
import type { SidelineModel } from './sideline-model';
import { formatKind, formatLine } from './wording';

const PLAY_KINDS: readonly EntryKind[] = ['goal', 'assist', 'save', 'teamGoal', 'opponentGoal', 'on', 'off'];
const GAME_LENGTHS = [40, 50, 60, 70, 80, 90];
const MAX_PRESET_COUNT = 5;
const DIRECTION_OPTIONS = [
  { value: 'earlier', title: 'Started earlier' },
  { value: 'later', title: 'Started later' },
] as const;

interface Props {
  model: SidelineModel;
  /** The time on the scorer's clock. */
  now: number;
  onSave(kind: EntryKind, time: number): void;
  onClose(): void;
}

function useMinuteForm(
  label: string,
  { min, max }: { min: number; max: number },
  minute?: number,
): UseFormReturn<{ minute: number }> {
  const schema = z.object({ minute: integerField(label, min, max) });
  return useForm<{ minute: number }>({ resolver: zodResolver(schema), defaultValues: { minute } });
}

/** Corrects `line`, or adds a line that was missed if there is none. */
export function LinePanel({
  model,
  now,
  line,
  onSave,
  onDelete,
  onClose,
}: Props & { line?: LogLine; onDelete?(): void }): ReactNode {
  const { timeline, log, names, isKeeper } = model;
  const isEnd = !!line && isPeriodLine(line);
  const scale = isEnd ? getEndScale(timeline, line.time, now) : getPlayScale(timeline, now);
  const initialMinute = line && getLineMinute(timeline, line);
  const [kind, setKind] = useState(line?.entry.kind ?? 'goal');
  const form = useMinuteForm('Minute', scale, initialMinute);
  const submitForm = form.handleSubmit(({ minute }) =>
    onSave(kind, line && minute === initialMinute ? line.time : scale.toTime(minute)),
  );
  const kindOptions = PLAY_KINDS.filter((value) => isKeeper || value !== 'save').map((value) => ({
    value,
    title: formatKind(value, names),
  }));
  return (
    <FormPanel
      title={line ? formatLine(line, log.periodCount, names) : 'Add a line'}
      action="Save line"
      onSubmit={submitForm}
      onClose={onClose}
    >
      {!isEnd && <Choices label="What happened" options={kindOptions} value={kind} onChange={setKind} />}
      <StepperField form={form} name="minute" label="Minute" min={scale.min} max={scale.max} />
      {onDelete && <Button kind="danger" title="Delete line" onPress={onDelete} />}
    </FormPanel>
  );
}

/** Corrects the start of a period, whose minute on the clock cannot change. */
export function StartPanel({ model, now, line, onSave, onClose }: Props & { line: LogLine }): ReactNode {
  const [direction, setDirection] = useState<'earlier' | 'later'>('earlier');
  const scale = getStartScale(model.timeline, line.time, now, direction);
  const form = useMinuteForm('Minutes', scale, 0);
  const submitForm = form.handleSubmit(({ minute }) => onSave('periodStart', scale.toTime(minute)));
  return (
    <FormPanel
      title={formatLine(line, model.log.periodCount, model.names)}
      action="Save line"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Segments label="When it started" options={DIRECTION_OPTIONS} value={direction} onChange={setDirection} />
      <StepperField form={form} name="minute" label="Minutes" min={scale.min} max={scale.max} />
    </FormPanel>
  );
}

/** Asks for the full time of a clock that was left running. */
export function GameEndPanel({ model: { timeline }, now, onSave, onClose }: Props): ReactNode {
  const lastLine = timeline.lines.at(-1);
  const lastMinute = lastLine ? getLineMinute(timeline, lastLine) : 0;
  const scale = getEndScale(timeline, now, now);
  const form = useMinuteForm('Minute', scale);
  const submitForm = form.handleSubmit(({ minute }) => onSave('fullTime', scale.toTime(minute)));
  const presets = GAME_LENGTHS.filter((length) => length >= lastMinute && length <= scale.max).slice(-MAX_PRESET_COUNT);
  return (
    <FormPanel
      title="When did the game end?"
      action="Save full time"
      cancel="Still playing"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <StepperField
        form={form}
        name="minute"
        label="Minute"
        hint={`The last line is at minute ${lastMinute}.`}
        min={scale.min}
        max={scale.max}
        presets={presets.length > 0 ? presets : undefined}
      />
    </FormPanel>
  );
}
