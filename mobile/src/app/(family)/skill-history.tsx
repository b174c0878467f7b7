import { ratingHistory } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../hooks/clock';
import { goBack, open } from '../../hooks/navigation';
import { useBook, useRemove } from '../../hooks/records';
import { SkillHistoryScreen } from '../../screens/skills/SkillHistoryScreen';
import { Gone } from '../../ui/Gone';

export default function SkillHistoryRoute(): ReactNode {
  const { athleteId, skillId } = useLocalSearchParams<{ athleteId: string; skillId: string }>();
  const book = useBook();
  const today = useToday();
  const remove = useRemove('skillRating', 'Rating');
  const skill = book.get('skill', skillId);
  if (!skill || !book.get('athlete', athleteId)) return <Gone />;
  return (
    <SkillHistoryScreen
      skill={skill}
      history={ratingHistory(book, athleteId, skillId)}
      today={today}
      nameOf={(memberId) => book.get('member', memberId)?.displayName}
      onRate={() => open('/rating', { athleteId, skillId, from: 'history' })}
      onOpenRating={(id) => open('/rating', { id, from: 'history' })}
      onDeleteRating={remove}
      onEditSkill={() => open('/skill', { id: skillId, athleteId })}
      onBack={goBack}
    />
  );
}
