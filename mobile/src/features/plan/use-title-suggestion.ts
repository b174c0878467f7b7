import { listTests } from '@cleatbook/domain/fitness-tests/catalogue';
import type { GoalInput, GoalOutput } from '@cleatbook/domain/goals/planning';
import { isSuggestedTitle } from '@cleatbook/domain/goals/titles';
import type { SheetForm } from '@/components/form';
import { useRecordSet } from '@/features/records/use-records';

/** Returns a function that sets the goal's title, unless the user has written one. */
export function useTitleSuggestion(form: SheetForm<GoalInput, GoalOutput>): (title: string) => void {
  const recordSet = useRecordSet();
  return (title) => {
    const input = form.getValues('title');
    const subjects = [...recordSet.list('skill'), ...listTests(recordSet)];
    if (!input || subjects.some(({ name }) => isSuggestedTitle(input, name))) {
      form.setValue('title', title, { shouldValidate: true });
    }
  };
}
