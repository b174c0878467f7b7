import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Icon } from '@/components/icon';
import { Chip, ChipRow } from '@/components/page/chip';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { Field } from './field';
import { PickerRow } from './picker-row';
import { type SelectOption, toggleValue } from './select-model';
import { SelectPanel, type SelectSource } from './select-panel';
import { type FieldProps, useField } from './use-field';

interface SelectProps<Values extends FieldValues, Output, Value>
  extends FieldProps<Values, Output, NoInfer<Value>>, SelectSource<Value> {
  /** What no value means, as in "No team". It makes the field clearable. */
  emptyText?: string;
}

/** One option of a long list, chosen in a panel. */
export function SelectField<Values extends FieldValues, Output, Value>(
  props: SelectProps<Values, Output, Value>,
): ReactNode {
  const { label, hint, options, noMatchText, emptyText } = props;
  const { value, setValue, clearValue, error } = useField(props);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => (option.value ?? undefined) === value);
  const valueText = selectedOption?.title ?? emptyText ?? 'Choose';
  const isClearable = emptyText !== undefined && selectedOption !== undefined;
  return (
    <>
      <PickerRow
        label={label}
        valueText={valueText}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? clearValue : undefined}
      >
        <Text tone={selectedOption ? 'text' : 'muted'} numberOfLines={2} style={layout.shrink}>
          {valueText}
        </Text>
        {!isClearable && <Icon glyph={ChevronRight} tone="faint" />}
      </PickerRow>
      {isOpen && (
        <SelectPanel
          title={label}
          options={options}
          noMatchText={noMatchText}
          selection={[selectedOption?.value]}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface MultiSelectProps<Values extends FieldValues, Output, Value> extends FieldProps<
  Values,
  Output,
  NoInfer<Value>[]
> {
  options: readonly SelectOption<Value>[];
  /** The title of the chip that opens the list, as in "Add skill". */
  addTitle: string;
}

/** Any options of a long list, chosen in a panel and shown as chips. The field holds an array. */
export function MultiSelectField<Values extends FieldValues, Output, Value>(
  props: MultiSelectProps<Values, Output, Value>,
): ReactNode {
  const { label, hint, options, addTitle } = props;
  const { value: selection = [], setValue, error } = useField(props);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter(({ value }) => selection.includes(value));
  const toggleOption = (value: Value): void => setValue(toggleValue(selection, value));
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipRow label={label}>
        {selectedOptions.map(({ value, title }) => (
          <Chip key={String(value)} isOn title={title} label={`Remove ${title}`} onPress={() => toggleOption(value)} />
        ))}
        <Chip tone="orange" title={addTitle} onPress={() => setIsOpen(true)} />
      </ChipRow>
      {isOpen && (
        <SelectPanel
          isMultiple
          title={label}
          options={options}
          selection={selection}
          onSelect={toggleOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
