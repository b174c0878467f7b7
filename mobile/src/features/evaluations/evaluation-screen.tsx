import { getCommentField, listEvaluationSkills, toMarkValues } from '@cleatbook/domain/evaluations/form';
import { suggestCoachNames } from '@cleatbook/domain/notes/notes';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { showToast } from '@/components/overlay/toast';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useEditor } from '@/features/records/use-editor';
import { useFieldVersions } from '@/features/records/use-other-versions';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { saveEvaluation } from './evaluation-actions';
import { EvaluationForm } from './evaluation-form';

export function EvaluationScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; athleteId?: string; from?: 'home' }>();
  const session = useSession();
  const recordSet = useRecordSet();
  const today = useToday();
  const defaults = { athleteId: params.athleteId, date: today };
  const editor = useEditor('evaluation', { noun: 'Evaluation', id: params.id, defaults });
  const marks = recordSet.list('evaluationMark', editor?.id ?? '');
  const [seenMarks] = useState(marks);
  const versions = useFieldVersions((name) => {
    const mark = marks.find(({ skillId }) => getCommentField(skillId) === name);
    return { record: name === 'notes' ? recordSet.get('evaluation', editor?.id) : mark, field: 'notes' };
  });
  const athleteId = editor?.initial.athleteId;
  if (!editor || !athleteId) return <NotFoundScreen />;

  const markValues = toMarkValues(seenMarks);
  return (
    <EvaluationForm
      source={{
        ...editor,
        initial: { ...editor.initial, ...markValues },
        versions,
        onSave(values, changes) {
          saveEvaluation(session, { ...editor, seenMarks }, { values, changes });
          versions.dismissTaken();
          if (params.from !== 'home') return;
          showToast('Evaluation saved', { title: 'Show', onPress: () => open('/notes', { athleteId }) });
        },
      }}
      skills={listEvaluationSkills(recordSet, athleteId, { ...markValues, ...editor.draft })}
      coachNames={suggestCoachNames(recordSet, athleteId)}
      today={today}
    />
  );
}
