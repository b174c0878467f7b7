import type { z } from 'zod';
import type { Day } from '../days';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';
import { getVisibleSkills } from '../skills/visibility';
import type { Mark } from './marks';
import { evaluation, evaluationMark } from './records';

type Skill = ActiveRecord<'skill'>;
type StarsField = `stars:${string}`;
type CommentField = `comment:${string}`;

/** Each mark has top-level fields of its own, so that a draft or a save holds only the marks that were touched. */
export interface MarkValues {
  [field: StarsField]: number | null | undefined;
  [field: CommentField]: string | null | undefined;
}

export type EvaluationValues = Fields<'evaluation'> & MarkValues;

/** The form library reads a dot in a field name as a path separator. An id cannot contain a tilde. */
function escapeId(skillId: string): string {
  return skillId.replaceAll('.', '~');
}

export function getStarsField(skillId: string): StarsField {
  return `stars:${escapeId(skillId)}`;
}

export function getCommentField(skillId: string): CommentField {
  return `comment:${escapeId(skillId)}`;
}

export function toMarkValues(marks: readonly Mark[]): MarkValues {
  const values: MarkValues = {};
  for (const { skillId, stars, notes } of marks) {
    values[getStarsField(skillId)] = stars;
    values[getCommentField(skillId)] = notes;
  }
  return values;
}

/** Returns the athlete's visible skills, and any other skill that has a mark in `values`. */
export function listEvaluationSkills(recordSet: RecordSet, athleteId: string, values: MarkValues): Skill[] {
  const markedSkills = recordSet.list('skill').filter(({ id }) => getStarsField(id) in values);
  return [...new Set([...getVisibleSkills(recordSet, athleteId), ...markedSkills])];
}

export function createEvaluationSchema(
  skills: readonly Skill[],
  maxDate: Day,
): z.ZodType<EvaluationValues, EvaluationValues> {
  const { stars, notes } = evaluationMark.fields.shape;
  const optionalStars = stars.nullish();
  const markShape: Record<string, z.ZodType> = {};
  for (const { id } of skills) {
    markShape[getStarsField(id)] = optionalStars;
    markShape[getCommentField(id)] = notes;
  }
  // zod cannot infer a type from a shape whose keys are computed.
  const schema = evaluation.fields.extend(markShape) as unknown as z.ZodType<EvaluationValues, EvaluationValues>;
  return schema.superRefine((values, context) => {
    const addError = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.date > maxDate) addError('date', 'Date cannot be in the future.');
    const unmarkedSkills = skills.filter(({ id }) => !values[getStarsField(id)]);
    if (unmarkedSkills.length === skills.length && !values.notes) addError('notes', 'Mark a skill or write a comment.');
    for (const { id, name } of unmarkedSkills) {
      const field = getCommentField(id);
      if (values[field]) addError(field, `Give ${name} its stars, or clear this comment.`);
    }
  });
}
