import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';

export type Evaluation = ActiveRecord<'evaluation'>;
export type Mark = ActiveRecord<'evaluationMark'>;

export interface CoachMark {
  mark: Mark;
  evaluation: Evaluation;
}

/** Two phones that mark the same skill in one evaluation write one record. */
export function getMarkId(evaluationId: string, skillId: string): string {
  return `${evaluationId}:${skillId}`;
}

/** Returns the coaches' marks of an athlete's skill, oldest first. */
export function listCoachMarks(recordSet: RecordSet, athleteId: string, skillId: string): CoachMark[] {
  return recordSet
    .listBy('evaluationMark', 'skillId', skillId)
    .flatMap((mark) => {
      const evaluation = recordSet.get('evaluation', mark.evaluationId);
      return evaluation?.athleteId === athleteId ? { mark, evaluation } : [];
    })
    .sort((a, b) => compareText(a.evaluation.date, b.evaluation.date) || compareText(a.mark.id, b.mark.id));
}
