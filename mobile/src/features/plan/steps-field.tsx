import type { GoalInput, GoalOutput } from '@cleatbook/domain/goals/planning';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { BareInput, FieldGroup, FieldRow, type SheetForm, useField } from '@/components/form';
import { RoundButton } from '@/components/page/round-button';
import { AddRow } from '@/components/page/row';
import { useServices } from '@/services/context';
import { layout, size, space } from '@/theme/tokens';
import { StepCheck } from './step-check';

type Form = SheetForm<GoalInput, GoalOutput>;

interface StepRowProps {
  form: Form;
  index: number;
  label: string;
  isJustAdded: boolean;
  onRemove(): void;
}

function StepRow({ form, index, label, isJustAdded, onRemove }: StepRowProps): ReactNode {
  const text = useField({ form, name: `steps.${index}.text` as const });
  const done = useField({ form, name: `steps.${index}.done` as const });
  return (
    <FieldRow error={text.error}>
      <View style={styles.row}>
        <StepCheck label={`${label} is done`} isDone={!!done.value} onChange={done.setValue} />
        <BareInput
          label={label}
          placeholder="One small thing to do"
          multiline
          scrollEnabled={false}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoFocus={isJustAdded}
          isInvalid={!!text.error}
          value={text.value ?? ''}
          onChangeText={text.setValue}
          style={styles.input}
        />
        <RoundButton isBare icon={X} tone="muted" label={`Remove ${label.toLowerCase()}`} onPress={() => onRemove()} />
      </View>
    </FieldRow>
  );
}

export function StepsField({ form }: { form: Form }): ReactNode {
  const { device } = useServices();
  const { fields, append, update } = useFieldArray({ control: form.control, name: 'steps' });
  const [addedId, setAddedId] = useState<string>();
  const addStep = (): void => {
    const stepId = device.newId();
    append({ stepId, text: '', done: false, order: (fields.at(-1)?.order ?? -1) + 1 }, { shouldFocus: false });
    setAddedId(stepId);
  };
  const visibleSteps = fields.map((step, index) => ({ step, index })).filter(({ step }) => !step.isRemoved);
  return (
    <FieldGroup title="Action steps">
      {visibleSteps.map(({ step: { id, ...step }, index }, position) => (
        <StepRow
          key={step.stepId}
          form={form}
          index={index}
          label={`Step ${position + 1}`}
          isJustAdded={step.stepId === addedId}
          onRemove={() => update(index, { ...step, text: '', isRemoved: true })}
        />
      ))}
      <AddRow title="Add step" onPress={addStep} />
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.card },
  input: { ...layout.fill, minHeight: size.target, paddingVertical: space.inset },
});
