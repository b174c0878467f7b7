import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/page/chip';
import { RowContent } from './field';
import { TextRow, type TextRowInputProps } from './text-row';
import { type FieldProps, useField } from './use-field';

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output, string>, TextRowInputProps {
  /** Shown as chips while the field is empty. */
  suggestions?: readonly string[];
}

/** One line of text, with `children` beneath it. It has no `maxLength`: the schema refuses a text that is too long. */
export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  onChange,
  suggestions = [],
  children,
  ...rowProps
}: Props<Values, Output>): ReactNode {
  const { value = '', setValue, error } = useField({ form, name, onChange });
  return (
    <TextRow error={error} value={value} onChangeText={setValue} {...rowProps}>
      {value === '' && suggestions.length > 0 && (
        <RowContent>
          <ChipRow isScrollable label={`${rowProps.label} suggestions`}>
            {suggestions.map((suggestion) => (
              <Chip key={suggestion} title={suggestion} onPress={() => setValue(suggestion)} />
            ))}
          </ChipRow>
        </RowContent>
      )}
      {!!children && <RowContent>{children}</RowContent>}
    </TextRow>
  );
}
