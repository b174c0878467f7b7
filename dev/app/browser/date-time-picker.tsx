import type { DateTimePicker, InlinePickerProps } from '@cleatbook/mobile/src/services/date-time-picker';
import { color, radius, space } from '@cleatbook/mobile/src/theme/tokens';
import { typeScale } from '@cleatbook/mobile/src/theme/typography';
import type { ReactNode } from 'react';

function InlinePicker({ mode, value, accentColor, onChange }: InlinePickerProps): ReactNode {
  return (
    <input
      required
      type={mode}
      aria-label={`Pick a ${mode}`}
      defaultValue={value}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: space.row,
        border: 0,
        borderRadius: radius.control,
        background: color.card,
        color: accentColor,
        colorScheme: 'dark',
        fontFamily: typeScale.monoValue.fontFamily,
        fontSize: typeScale.heading.fontSize,
      }}
    />
  );
}

/** The browser's own date or time input, in place of the iOS picker. */
export const dateTimePicker: DateTimePicker = { kind: 'inline', InlinePicker };
