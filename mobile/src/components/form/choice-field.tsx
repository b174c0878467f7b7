import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipRow, Choices, type ChoicesProps, type Option } from '@/components/page/chip';
import { Segments } from '@/components/page/segments';
import { Field } from './field';
import { toggleValue } from './select-model';
import { type FieldProps, useField } from './use-field';

interface Props<Values extends FieldValues, Output, Value, Selection> extends FieldProps<Values, Output, Selection> {
  options: readonly Option<Value>[];
  /** True where the options explain themselves. Screen readers still get the label. */
  isLabelHidden?: boolean;
}

function SingleChoiceField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value, NoInfer<Value>> & { Control: <Choice>(props: ChoicesProps<Choice>) => ReactNode },
): ReactNode {
  const { label, hint, options, isLabelHidden, Control } = props;
  const { value, setValue, error } = useField(props);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <Control<Value> label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}

/** One of two to four short options, side by side. */
export function SegmentField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value, NoInfer<Value>>,
): ReactNode {
  return <SingleChoiceField<Values, Output, Value> {...props} Control={Segments} />;
}

/** One of a few options, as chips that wrap. */
export function ChoiceField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value, NoInfer<Value>>,
): ReactNode {
  return <SingleChoiceField<Values, Output, Value> {...props} Control={Choices} />;
}

/** Any of a few options, as chips that wrap. The field holds an array. */
export function MultiChoiceField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value, NoInfer<Value>[]>,
): ReactNode {
  const { label, hint, options, isLabelHidden } = props;
  const { value: selection = [], setValue, error } = useField(props);
  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <ChipRow label={label}>
        {options.map(({ value, ...chipProps }) => (
          <Chip
            key={String(value)}
            {...chipProps}
            role="checkbox"
            isOn={selection.includes(value)}
            onPress={() => setValue(toggleValue(selection, value))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
