import type { GoalInput, GoalOutput } from '@cleatbook/domain/goals/planning';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/page/button';
import { Field } from '@/components/form/field';
import { Input } from '@/components/form/input';
import type { SheetForm } from '@/components/form/sheet-form';
import { RoundButton } from '@/components/page/round-button';
import { layout } from '@/theme/tokens';
import { StepCheck } from './step-check';

type Form = SheetForm<GoalInput, GoalOutput>;

interface RowProps {
  form: Form;
  index: number;
  label: string;
  isJustAdded: boolean;
  onRemove(): void;
}

function StepRow({ form: { control }, index, label, isJustAdded, onRemove }: RowProps): ReactNode {
  const { field: text, fieldState } = useController({ control, name: `steps.${index}.text` });
  const { field: done } = useController({ control, name: `steps.${index}.done` });
  return (
    <Field error={fieldState.error?.message}>
      <View style={styles.row}>
        <StepCheck label={`${label} is done`} isDone={!!done.value} onChange={done.onChange} />
        <Input
          label={label}
          placeholder="One small thing to do"
          autoFocus={isJustAdded}
          isInvalid={fieldState.invalid}
          value={text.value ?? ''}
          onChangeText={text.onChange}
          style={layout.fill}
        />
        <RoundButton isBare icon={X} tone="muted" label={`Remove ${label.toLowerCase()}`} onPress={() => onRemove()} />
      </View>
    </Field>
  );
}

export function StepsField({ form, newId }: { form: Form; newId(): string }): ReactNode {
  const { fields, append, update } = useFieldArray({ control: form.control, name: 'steps' });
  const [addedId, setAddedId] = useState<string>();
  const add = (): void => {
    const stepId = newId();
    append({ stepId, text: '', done: false, order: (fields.at(-1)?.order ?? -1) + 1 }, { shouldFocus: false });
    setAddedId(stepId);
  };
  const shown = fields.map((step, index) => ({ step, index })).filter(({ step }) => !step.isRemoved);
  return (
    <Field label="Action steps">
      {shown.map(({ step: { id, ...step }, index }, position) => (
        <StepRow
          key={step.stepId}
          form={form}
          index={index}
          label={`Step ${position + 1}`}
          isJustAdded={step.stepId === addedId}
          onRemove={() => update(index, { ...step, text: '', isRemoved: true })}
        />
      ))}
      <Button icon={Plus} title="Add Step" onPress={add} />
    </Field>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
