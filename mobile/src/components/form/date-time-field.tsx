import { lightFormat } from 'date-fns/lightFormat';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { clock, nearDate, uses24Hours } from '@/components/format';
import { Panel } from '@/components/overlay/panel';
import { showFailure } from '@/components/overlay/toast';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { ValueChip } from '@/components/page/value-chip';
import { useServices } from '@/services/context';
import type { PickerMode } from '@/services/date-time-picker';
import { useToday } from '@/services/use-clock';
import { color } from '@/theme/tokens';
import { PickerRow } from './picker-row';
import { type FieldProps, useField } from './use-field';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output, string> {
  /** What no value means, as in "No end date". It makes the field clearable. */
  emptyText?: string;
}

function DateTimeField<Values extends FieldValues, Output>(
  props: Props<Values, Output> & { mode: PickerMode },
): ReactNode {
  const { label, hint, emptyText, mode } = props;
  const { dateTimePicker: picker, device } = useServices();
  const { value, setValue, clearValue, error } = useField(props);
  const today = useToday();
  /** The inline picker's value, while its panel is open. */
  const [pendingValue, setPendingValue] = useState<string>();
  const formatValue = (text: string): string => (mode === 'date' ? nearDate(text, today) : clock(text));
  const valueText = value ? formatValue(value) : (emptyText ?? 'Choose');

  const openPicker = async (): Promise<void> => {
    const initialValue = value || (mode === 'date' ? today : lightFormat(device.now(), 'HH:00'));
    if (picker.kind === 'inline') return setPendingValue(initialValue);
    Keyboard.dismiss();
    const pickedValue = await picker.openDialog({ mode, value: initialValue, is24Hour: uses24Hours });
    if (pickedValue !== undefined) setValue(pickedValue);
  };
  const confirmValue = (pickedValue: string): void => {
    blockDoubleTap();
    setPendingValue(undefined);
    setValue(pickedValue);
  };

  return (
    <>
      <PickerRow
        label={label}
        valueText={valueText}
        hint={hint}
        error={error}
        onPress={() => void openPicker().catch(showFailure)}
        onClear={emptyText !== undefined && value ? clearValue : undefined}
      >
        <ValueChip value={valueText} tone={value ? 'orange' : 'muted'} />
      </PickerRow>
      {picker.kind === 'inline' && pendingValue !== undefined && (
        <Panel
          title={label}
          footer={<Button kind="main" title="Done" onPress={() => confirmValue(pendingValue)} />}
          onClose={() => setPendingValue(undefined)}
        >
          <picker.InlinePicker mode={mode} value={pendingValue} accentColor={color.orange} onChange={setPendingValue} />
        </Panel>
      )}
    </>
  );
}

/** A date, stored as `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return <DateTimeField {...props} mode="date" />;
}

/** A time of day, stored as `HH:MM`. */
export function TimeField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  return <DateTimeField {...props} mode="time" />;
}
