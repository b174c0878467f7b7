import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Toggle } from '@/components/page/toggle';
import { space } from '@/theme/tokens';
import { FieldRow } from './field';
import { type FieldProps, useField } from './use-field';

export function ToggleField<Values extends FieldValues, Output>(props: FieldProps<Values, Output, boolean>): ReactNode {
  const { value = false, setValue, error } = useField(props);
  return (
    <FieldRow error={error}>
      <View style={styles.fullWidth}>
        <View style={styles.toggle}>
          <Toggle title={props.label} detail={props.hint} isOn={value} onChange={setValue} />
        </View>
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  // Also clips the toggle's own divider, which `FieldRow` draws where it is needed.
  fullWidth: { marginHorizontal: -space.row, overflow: 'hidden' },
  toggle: { marginTop: -1 },
});
