import { roster, shortName } from '@cleatbook/domain/athletes/roster';
import type { Day } from '@cleatbook/domain/days';
import { getGoalProgress, type GoalProgress, isOpen } from '@cleatbook/domain/goals/progress';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getRatingHistory } from '@cleatbook/domain/skills/ratings';
import { getSkillSettingId } from '@cleatbook/domain/skills/visibility';
import { pluralize } from '@cleatbook/domain/words';
import type { Session } from '@/store/session';

export function setSkillHidden(session: Session, athleteId: string, skillId: string, hidden: boolean): void {
  const id = getSkillSettingId(session.recordStore.recordSet, athleteId, skillId);
  session.records.save('skillSetting', id, { athleteId, skillId, hidden });
}

function listLinkedGoals(recordSet: RecordSet, skillId: string, today: Day): GoalProgress[] {
  return recordSet.listBy('goal', 'skillId', skillId).map((goal) => getGoalProgress(recordSet, goal, today));
}

/** Says what deleting a skill takes from the family's athletes. Returns `undefined` if it takes nothing. */
export function describeSkillDeletion(recordSet: RecordSet, skillId: string, today: Day): string | undefined {
  const openGoals = listLinkedGoals(recordSet, skillId, today).filter(isOpen);
  const sentences = roster(recordSet).flatMap(({ id }) => {
    const name = shortName(recordSet, id);
    const ratingCount = getRatingHistory(recordSet, id, skillId).length;
    const goalCount = openGoals.filter(({ goal }) => goal.athleteId === id).length;
    return [
      ratingCount > 0 && `${name} loses ${pluralize(ratingCount, 'rating')}.`,
      goalCount > 0 && `${name} has ${pluralize(goalCount, 'open goal')} that will count steps instead of stars.`,
    ];
  });
  const markCount = recordSet.listBy('evaluationMark', 'skillId', skillId).length;
  const markSentence = markCount > 0 && `Coaches’ evaluations lose ${pluralize(markCount, 'mark')}.`;
  return [...sentences, markSentence].filter(Boolean).join(' ') || undefined;
}

/** Deletes a skill for the whole family. Its ratings go with it, so each goal that they achieved stores its date. */
export function deleteSkill({ records, recordStore }: Session, skillId: string, today: Day): void {
  records.transact(() => {
    for (const { goal, achievedOn } of listLinkedGoals(recordStore.recordSet, skillId, today)) {
      if (achievedOn) records.save('goal', goal.id, { achievedOn });
    }
    records.remove('skill', skillId);
  });
}
