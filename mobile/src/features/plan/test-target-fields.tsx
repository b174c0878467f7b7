import { findTest, type FitnessTest, listTests } from '@cleatbook/domain/fitness-tests/catalogue';
import { formatTestValue, getDisplayUnit, toDisplayValue, toStoredValue } from '@cleatbook/domain/fitness-tests/units';
import { type GoalInput, type GoalOutput, proposeTestGoal } from '@cleatbook/domain/goals/planning';
import { suggestTitle } from '@cleatbook/domain/goals/titles';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FieldGroup,
  FieldRow,
  NumberInput,
  type NumberValue,
  SelectField,
  type SheetForm,
  useField,
} from '@/components/form';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet } from '@/features/records/use-records';
import { useTitleSuggestion } from './use-title-suggestion';

interface Props {
  form: SheetForm<GoalInput, GoalOutput>;
}

export function TestLinkField({ form, athleteId }: Props & { athleteId: string }): ReactNode {
  const recordSet = useRecordSet();
  const setSuggestedTitle = useTitleSuggestion(form);
  const applyProposal = (testId: string, previousTestId: string | undefined): void => {
    const test = findTest(recordSet, testId);
    if (!test || testId === previousTestId) return;
    const { title, baselineValue } = proposeTestGoal(recordSet, athleteId, test);
    form.setValue('skillId', null);
    form.setValue('baselineValue', baselineValue);
    form.setValue('targetValue', null);
    setSuggestedTitle(title);
  };
  const options = listTests(recordSet)
    .filter(({ better }) => better !== 'neither')
    .map(({ id, name }) => ({ value: id, title: name }));
  return (
    <SelectField
      form={form}
      name="testId"
      label="Linked test"
      emptyText="None"
      options={options}
      onChange={applyProposal}
    />
  );
}

interface ValueFieldProps extends Props {
  name: 'baselineValue' | 'targetValue';
  label: string;
  test: FitnessTest;
  onChange?(storedValue: NumberValue): void;
}

/** The form holds the stored value, and the row shows it in the family's unit. */
function ValueField({ form, name, label, test, onChange }: ValueFieldProps): ReactNode {
  const unit = useUnit();
  const { value, setValue, error } = useField<GoalInput, GoalOutput, typeof name, NumberValue>({
    form,
    name,
    onChange,
  });
  const [input, setInput] = useState(typeof value === 'number' ? toDisplayValue(test, value, unit) : value);
  const changeInput = (nextInput: NumberValue): void => {
    setInput(nextInput);
    setValue(typeof nextInput === 'number' ? toStoredValue(test, nextInput, unit) : nextInput);
  };
  const isDecimal = getDisplayUnit(test, unit).maxDecimals > 0;
  const control = (
    <NumberInput label={label} value={input} onChange={changeInput} isDecimal={isDecimal} isInvalid={!!error} />
  );
  return <FieldRow label={label} error={error} end={control} />;
}

/** The starting result and the target of a goal that has a test. */
export function TestValueFields({ form }: Props): ReactNode {
  const unit = useUnit();
  const setSuggestedTitle = useTitleSuggestion(form);
  const test = findTest(useRecordSet(), useWatch({ control: form.control, name: 'testId' }));
  if (!test) return null;

  const updateTitle = (target: NumberValue): void =>
    setSuggestedTitle(
      suggestTitle(test.name, typeof target === 'number' ? formatTestValue(test, target, unit) : undefined),
    );
  return (
    <FieldGroup key={test.id} title={test.countNoun?.[1] ?? getDisplayUnit(test, unit).name}>
      <ValueField form={form} name="baselineValue" label="Starting result" test={test} />
      <ValueField form={form} name="targetValue" label="Target" test={test} onChange={updateTitle} />
    </FieldGroup>
  );
}
