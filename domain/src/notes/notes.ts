import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';

export type Note = ActiveRecord<'note'>;
export type NoteOrEvaluation = Note | ActiveRecord<'evaluation'>;

const MAX_SUGGESTION_COUNT = 6;

/** Returns an athlete's notes and coach evaluations, newest first. */
export function listNotesAndEvaluations(recordSet: RecordSet, athleteId: string): NoteOrEvaluation[] {
  return [...recordSet.list('note', athleteId), ...recordSet.list('evaluation', athleteId)].sort(
    (a, b) => compareText(b.date, a.date) || compareText(b.updatedAt, a.updatedAt),
  );
}

/** Returns "First touch, Scanning". A deleted skill is left out. */
export function formatSkillNames(recordSet: RecordSet, skillIds: Note['skillIds']): string {
  return (skillIds ?? []).flatMap((id) => recordSet.get('skill', id)?.name ?? []).join(', ');
}

function addContactNames(recordSet: RecordSet, athleteId: string, usedNames: readonly string[]): string[] {
  const recentNames = [...new Set(usedNames)].slice(0, MAX_SUGGESTION_COUNT);
  const contactNames = recordSet.list('coachContact', athleteId).map(({ name }) => name);
  return [...new Set([...recentNames, ...contactNames.sort(compareText)])];
}

/** Returns the coaches of an athlete's latest evaluations, then the athlete's coach contacts. */
export function suggestCoachNames(recordSet: RecordSet, athleteId: string): string[] {
  const usedNames = listNotesAndEvaluations(recordSet, athleteId).flatMap((record) =>
    record.recordType === 'evaluation' ? record.coachName : [],
  );
  return addContactNames(recordSet, athleteId, usedNames);
}

/** Returns who spoke in an athlete's latest notes and evaluations, then the athlete's coach contacts. */
export function suggestSpeakerNames(recordSet: RecordSet, athleteId: string): string[] {
  const usedNames = listNotesAndEvaluations(recordSet, athleteId).flatMap((record) =>
    record.recordType === 'evaluation' ? record.coachName : (record.saidBy ?? []),
  );
  return addContactNames(recordSet, athleteId, usedNames);
}
