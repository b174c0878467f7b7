import { ratingHistory } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../../hooks/clock';
import { useSession } from '../../../hooks/context';
import { useEditor } from '../../../hooks/editor';
import { open } from '../../../hooks/navigation';
import { useBook } from '../../../hooks/records';
import { RatingForm } from '../../../screens/skills/RatingForm';
import { Gone } from '../../../ui/Gone';

export default function RatingRoute(): ReactNode {
  const { id, from, ...owners } = useLocalSearchParams<{
    id?: string;
    athleteId?: string;
    skillId?: string;
    from?: 'history';
  }>();
  const book = useBook();
  const today = useToday();
  const defaults = { ...owners, ratedAt: today, authorMemberId: useSession().memberId };
  const editor = useEditor('skillRating', { noun: 'Rating', id, defaults });
  const { athleteId, skillId } = editor?.initial ?? {};
  const skill = book.get('skill', skillId);
  if (!editor || !skill || !athleteId) return <Gone />;
  return (
    <RatingForm
      editor={editor}
      skill={skill}
      history={ratingHistory(book, athleteId, skill.id)}
      today={today}
      onOpenHistory={from ? undefined : () => open('/skill-history', { athleteId, skillId })}
    />
  );
}
