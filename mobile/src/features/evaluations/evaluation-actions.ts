import { type EvaluationValues, getCommentField, getStarsField } from '@cleatbook/domain/evaluations/form';
import { getMarkId, type Mark } from '@cleatbook/domain/evaluations/marks';
import { evaluation } from '@cleatbook/domain/evaluations/records';
import type { Fields } from '@cleatbook/domain/records/registry';
import type { Session } from '@/store/session';

type Store = Pick<Session, 'records' | 'recordStore'>;

interface EvaluationEditor {
  id: string;
  /** The marks as they were when the form opened. */
  seenMarks: readonly Mark[];
  onSave(values: Fields<'evaluation'>, changes: Partial<Fields<'evaluation'>>): unknown;
}

interface Submission {
  values: EvaluationValues;
  changes: Partial<EvaluationValues>;
}

function omitMarkValues<Values extends object>(values: Values): Values {
  return Object.fromEntries(Object.entries(values).filter(([field]) => field in evaluation.fields.shape)) as Values;
}

function saveMark(store: Store, editor: EvaluationEditor, skillId: string, { values, changes }: Submission): void {
  const [starsField, commentField] = [getStarsField(skillId), getCommentField(skillId)];
  if (!(starsField in changes) && !(commentField in changes)) return;
  const seen = editor.seenMarks.find((mark) => mark.skillId === skillId);
  const id = seen?.id ?? getMarkId(editor.id, skillId);
  const stars = values[starsField];
  if (!stars) {
    if (seen) store.records.remove('evaluationMark', id);
    return;
  }
  const notes = values[commentField] ?? null;
  // A cleared mark keeps its comment for Recently deleted. Marking the skill again must not bring that comment back.
  const isMarkedAgain = !seen && store.recordStore.recordSet.stored('evaluationMark', id)?.deleted;
  const markChanges = {
    ...(starsField in changes && { stars }),
    ...((commentField in changes || isMarkedAgain) && { notes }),
  };
  const defaults = { evaluationId: editor.id, skillId, stars, notes };
  store.records.save('evaluationMark', id, markChanges, { defaults, seen });
}

/** Saves an evaluation and the marks that the user touched, as one change. */
export function saveEvaluation(store: Store, editor: EvaluationEditor, submission: Submission): void {
  store.records.transact(() => {
    editor.onSave(omitMarkValues(submission.values), omitMarkValues(submission.changes));
    // If another phone deleted the evaluation meanwhile, a change to its marks alone would stay hidden.
    if (!store.recordStore.recordSet.get('evaluation', editor.id) && Object.keys(submission.changes).length > 0) {
      store.records.restore('evaluation', editor.id);
    }
    for (const { id } of store.recordStore.recordSet.list('skill')) saveMark(store, editor, id, submission);
  });
}
