import { LONG_TEXT_LIMIT } from '@cleatbook/domain/records/fields';
import { getVersionId, type TextVersion } from '@cleatbook/domain/sync/long-text';
import { type ReactNode, useContext, useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/page/chip';
import { Text } from '@/components/text';
import { color, radius, space } from '@/theme/tokens';
import { ExpandFieldsContext } from './more-fields';
import type { SheetForm } from './sheet-form';
import { TextRow } from './text-row';
import { type FieldProps, useField } from './use-field';

const COUNTER_THRESHOLD = LONG_TEXT_LIMIT * 0.9;

function OtherVersion({ text, children }: { text: TextVersion['text']; children: ReactNode }): ReactNode {
  const expandFields = useContext(ExpandFieldsContext);
  const revealVersion = useEffectEvent(() => expandFields?.());
  useEffect(() => revealVersion(), []);
  return (
    <View style={styles.version}>
      <Text variant="label" tone="orange">
        Another version
      </Text>
      <Text selectable>{text}</Text>
      <ChipRow label="Another version">{children}</ChipRow>
    </View>
  );
}

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output, string> {
  form: SheetForm<Values, Output>;
  placeholder?: string;
  autoFocus?: boolean;
}

/** Text that grows over several lines. A version that another phone wrote concurrently shows beneath it. */
export function LongTextField<Values extends FieldValues, Output>({
  form,
  name,
  onChange,
  hint,
  ...rowProps
}: Props<Values, Output>): ReactNode {
  const { value = '', setValue, error } = useField({ form, name, onChange });
  const { versions } = form.source;
  const formatCounter = (): string =>
    `${value.length.toLocaleString()} of ${LONG_TEXT_LIMIT.toLocaleString()} characters`;
  const takeVersion = (version: TextVersion, ...keptTexts: string[]): void => {
    setValue([...keptTexts, version.text].join('\n\n'));
    versions?.onTake(name, version);
  };
  return (
    <TextRow
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      hint={value.length > COUNTER_THRESHOLD ? formatCounter() : hint}
      error={error}
      value={value}
      onChangeText={setValue}
      {...rowProps}
    >
      {versions?.list(name).map((version) => (
        <OtherVersion key={getVersionId(version)} text={version.text}>
          <Chip title="Use this" onPress={() => takeVersion(version)} />
          {value !== '' && <Chip title="Keep both" onPress={() => takeVersion(version, value)} />}
          <Chip title="Dismiss" onPress={() => versions.onDismiss(name, version)} />
        </OtherVersion>
      ))}
    </TextRow>
  );
}

const styles = StyleSheet.create({
  version: {
    gap: space.tight,
    marginHorizontal: -space.tight,
    marginBottom: 10,
    padding: space.card,
    borderRadius: radius.control,
    backgroundColor: color.page,
  },
});
