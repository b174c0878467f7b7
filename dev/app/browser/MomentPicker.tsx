import type { MomentPickerProps } from '@cleatbook/mobile/src/services/moment-picker';
import { font } from '@cleatbook/mobile/src/theme/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The browser's own date or time input, unseen over the field's face. */
export function MomentPicker({ mode, label, value, onChange, children }: MomentPickerProps): ReactNode {
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value ?? ''}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          height: '100%',
          boxSizing: 'border-box',
          opacity: 0,
          fontFamily: font.regular,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}
