import { findTest, type FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { testResult } from '@cleatbook/domain/fitness-tests/records';
import { findPersonalBest, getTestHistory, type PersonalBest } from '@cleatbook/domain/fitness-tests/results';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { DateField, FieldGroup, FormSheet, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { useUnit } from '@/features/fitness/use-unit';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { RecordTicket } from './record-ticket';
import { TestValueField } from './test-value-field';
import { formatLastAndBest } from './trend-model';

interface Props {
  editor: Editor<'testResult'>;
  athleteId: string;
  test: FitnessTest;
}

function ResultForm({ editor, athleteId, test }: Props): ReactNode {
  const { recordStore } = useSession();
  const today = useToday();
  const unit = useUnit();
  const [history] = useState(() => getTestHistory(recordStore.recordSet, athleteId, test));
  const [personalBest, setPersonalBest] = useState<PersonalBest>();
  // A phone in another time zone may have dated the result tomorrow.
  const schema = testResult.fields.refine(({ date }) => date <= today || date === editor.initial.date, {
    path: ['date'],
    error: 'Date must be today or earlier.',
  });
  const showTicketOrClose = (): void => {
    const hadTicket = history.personalBests.some(({ result }) => result.id === editor.id);
    const earnedBest = hadTicket ? undefined : findPersonalBest(recordStore.recordSet, editor.id);
    if (earnedBest) setPersonalBest(earnedBest);
    else editor.onClose();
  };
  const form = useSheetForm(schema, { ...editor, onDone: showTicketOrClose });
  const hint = editor.isNew ? formatLastAndBest(test, history, unit) : undefined;
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'New result' : 'Edit result'}
      subtitle={test.name}
      action="Save result"
    >
      <FieldGroup>
        <TestValueField form={form} name="value" label="Result" hint={hint} test={test} />
        <DateField form={form} name="date" label="Date" />
      </FieldGroup>
      {personalBest && <RecordTicket personalBest={personalBest} onClose={editor.onClose} />}
    </FormSheet>
  );
}

/** Adds a result on any earlier day, or corrects one. */
export function ResultFormScreen(): ReactNode {
  const { id, athleteId, testId } = useLocalSearchParams<{ id?: string; athleteId?: string; testId?: string }>();
  const { recordStore } = useSession();
  const createdAt = new Date(useServices().device.now()).toISOString();
  const defaults = { athleteId, testId, date: useToday(), createdAt };
  const editor = useEditor('testResult', { noun: 'Result', id, defaults });
  const [test] = useState(() => findTest(recordStore.recordSet, editor?.initial.testId));
  if (!editor?.initial.athleteId || !test) return <NotFoundScreen />;
  return <ResultForm editor={editor} athleteId={editor.initial.athleteId} test={test} />;
}
