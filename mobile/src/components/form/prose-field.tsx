import { LONG_TEXT_LIMIT } from '@cleatbook/domain/records/fields';
import { nameOf, type Version } from '@cleatbook/domain/sync/prose';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';
import { Field } from './field';
import { Input } from './input';
import type { FieldProps } from './sheet-form';

/** Every prose field. A text that someone else wrote at the same time shows beneath it. */
export function ProseField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  placeholder,
}: FieldProps<Values, Output> & { placeholder?: string }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { versions } = form.source;
  const text: string = field.value ?? '';
  const count =
    text.length > LONG_TEXT_LIMIT * 0.9
      ? `${text.length.toLocaleString()} of ${LONG_TEXT_LIMIT.toLocaleString()} characters`
      : undefined;
  const take = (version: Version, ...kept: string[]): void => {
    field.onChange([...kept, version.text].join('\n\n'));
    versions?.onTake(name, version);
  };
  return (
    <Field label={label} hint={count ?? hint} error={fieldState.error?.message}>
      <Input
        multiline
        label={label}
        placeholder={placeholder}
        isInvalid={fieldState.invalid}
        value={text}
        onChangeText={field.onChange}
        style={styles.box}
      />
      {versions?.of(name).map((version) => (
        <Card key={nameOf(version)} style={styles.version}>
          <Text variant="detail" tone="muted">
            Another version
          </Text>
          <Text selectable>{version.text}</Text>
          <View style={styles.answers}>
            <Button shape="pill" title="Use This" onPress={() => take(version)} />
            {text !== '' && <Button shape="pill" title="Keep Both" onPress={() => take(version, text)} />}
            <Button shape="pill" kind="quiet" title="Dismiss" onPress={() => versions.onDismiss(name, version)} />
          </View>
        </Card>
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 112, paddingTop: space.inset, textAlignVertical: 'top' },
  version: { gap: space.tight },
  answers: { ...layout.inline, flexWrap: 'wrap' },
});
