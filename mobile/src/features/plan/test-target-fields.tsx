import { findTest, listTests } from '@cleatbook/domain/fitness-tests/catalogue';
import { formatTestValue, getDisplayUnit } from '@cleatbook/domain/fitness-tests/units';
import { type GoalInput, type GoalOutput, proposeTestGoal } from '@cleatbook/domain/goals/planning';
import { suggestTitle } from '@cleatbook/domain/goals/titles';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldGroup, type NumberValue, SelectField, type SheetForm } from '@/components/form';
import { useUnit } from '@/features/fitness/use-unit';
import { TestValueField } from '@/features/fitness-tests/test-value-field';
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
      <TestValueField form={form} name="baselineValue" label="Starting result" test={test} />
      <TestValueField form={form} name="targetValue" label="Target" test={test} onChange={updateTitle} />
    </FieldGroup>
  );
}
