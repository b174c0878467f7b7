import { ratingHistory } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { goBack, open } from '@/features/app/navigation';
import { useRecordSet, useRemove } from '@/features/records/use-records';
import { SkillHistoryScreen } from './skill-history-screen';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function SkillHistoryRoute(): ReactNode {
  const { athleteId, skillId } = useLocalSearchParams<{ athleteId: string; skillId: string }>();
  const recordSet = useRecordSet();
  const today = useToday();
  const remove = useRemove('skillRating', 'Rating');
  const skill = recordSet.get('skill', skillId);
  if (!skill || !recordSet.get('athlete', athleteId)) return <NotFoundScreen />;
  return (
    <SkillHistoryScreen
      skill={skill}
      history={ratingHistory(recordSet, athleteId, skillId)}
      today={today}
      nameOf={(memberId) => recordSet.get('member', memberId)?.displayName}
      onRate={() => open('/rating', { athleteId, skillId, from: 'history' })}
      onOpenRating={(id) => open('/rating', { id, from: 'history' })}
      onDeleteRating={remove}
      onEditSkill={() => open('/skill', { id: skillId, athleteId })}
      onBack={goBack}
    />
  );
}
