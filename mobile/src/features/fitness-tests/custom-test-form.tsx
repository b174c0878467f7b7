import { shortName } from '@cleatbook/domain/athletes/roster';
import { listTests } from '@cleatbook/domain/fitness-tests/catalogue';
import { fitnessTest, MAX_COUNTDOWN_SEC } from '@cleatbook/domain/fitness-tests/records';
import { pluralize } from '@cleatbook/domain/words';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormSheet, SegmentField, StepperField, TextField, useSheetForm } from '@/components/form';
import { confirm } from '@/components/overlay/dialog';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { useUnit } from '@/features/fitness/use-unit';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useIsParent, useRecordSet } from '@/features/records/use-records';

const BETTER_OPTIONS = [
  { value: 'higher', title: 'Higher' },
  { value: 'lower', title: 'Lower' },
];

function CustomTestForm({ editor }: { editor: Editor<'fitnessTest'> }): ReactNode {
  const recordSet = useRecordSet();
  const isMetric = useUnit() !== 'mi';
  const otherTests = listTests(recordSet).filter(({ id }) => id !== editor.id);
  const schema = fitnessTest.fields.refine(
    ({ name }) =>
      name === editor.initial.name || otherTests.every((other) => other.name.toLowerCase() !== name.toLowerCase()),
    { path: ['name'], error: 'There is already a test with that name.' },
  );
  const form = useSheetForm(schema, editor);
  const measure = useWatch({ control: form.control, name: 'measure' });
  const measureOptions = [
    { value: 'count', title: 'Count' },
    { value: 'time', title: 'Time' },
    { value: 'distance', title: isMetric ? 'Meters' : 'Yards' },
    { value: 'length', title: isMetric ? 'Centimeters' : 'Inches' },
  ];
  // Another measure would read the stored results as something that they are not.
  const hasResults = recordSet.listBy('testResult', 'testId', editor.id).length > 0;
  const applyMeasure = (nextMeasure: string): void => {
    if (editor.isNew) form.setValue('better', nextMeasure === 'time' ? 'lower' : 'higher');
    if (nextMeasure === 'time') form.setValue('countdownSec', null);
  };
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'New test' : 'Edit test'}
      subtitle="For every athlete"
      action="Save test"
    >
      <TextField form={form} name="name" label="Name" placeholder="Crossbar hits" autoFocus={editor.isNew} />
      {hasResults ? (
        <Row title="Measure" value={measureOptions.find(({ value }) => value === measure)?.title} />
      ) : (
        <ChoiceField form={form} name="measure" label="Measure" options={measureOptions} onChange={applyMeasure} />
      )}
      <SegmentField form={form} name="better" label="What is better" options={BETTER_OPTIONS} />
      {measure !== 'time' && (
        <StepperField
          isOptional
          form={form}
          name="countdownSec"
          label="Time limit (seconds)"
          min={10}
          max={MAX_COUNTDOWN_SEC}
          step={10}
        />
      )}
    </FormSheet>
  );
}

export function CustomTestFormScreen(): ReactNode {
  const { id, athleteId } = useLocalSearchParams<{ id?: string; athleteId?: string }>();
  const { recordStore } = useSession();
  const isParent = useIsParent();
  const editor = useEditor('fitnessTest', { noun: 'Test', id, defaults: { measure: 'count', better: 'higher' } });
  if (!editor) return <NotFoundScreen />;

  const deleteTest = async (): Promise<boolean> => {
    const { recordSet } = recordStore;
    const results = recordSet.listBy('testResult', 'testId', editor.id);
    const names = [...new Set(results.map((result) => result.athleteId))].map((owner) => shortName(recordSet, owner));
    const question = {
      title: `Delete ${editor.initial.name}?`,
      message: `This also takes away ${pluralize(results.length, 'result')} for ${names.join(' and ')}.`,
      action: 'Delete',
    };
    if (results.length > 0 && !(await confirm(question))) return false;
    await editor.remove?.run();
    return true;
  };
  // The page under this sheet is about the test, so a deletion closes it too.
  const closeForm = (): void => {
    const isDeleted = !recordStore.recordSet.get('fitnessTest', editor.id);
    if (athleteId && isDeleted) router.dismissTo(`/athletes/${athleteId}/fitness?view=tests`);
    else editor.onClose();
  };
  const remove = isParent && editor.remove ? { ...editor.remove, run: deleteTest } : undefined;
  return <CustomTestForm editor={{ ...editor, remove, onDone: closeForm }} />;
}
