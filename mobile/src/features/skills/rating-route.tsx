import { ratingHistory } from '@cleatbook/domain/skills/levels';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { RatingForm } from './rating-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function RatingRoute(): ReactNode {
  const { id, from, ...owners } = useLocalSearchParams<{
    id?: string;
    athleteId?: string;
    skillId?: string;
    from?: 'history';
  }>();
  const recordSet = useRecordSet();
  const today = useToday();
  const defaults = { ...owners, ratedAt: today, authorMemberId: useSession().memberId };
  const editor = useEditor('skillRating', { noun: 'Rating', id, defaults });
  const { athleteId, skillId } = editor?.initial ?? {};
  const skill = recordSet.get('skill', skillId);
  if (!editor || !skill || !athleteId) return <NotFoundScreen />;
  return (
    <RatingForm
      editor={editor}
      skill={skill}
      history={ratingHistory(recordSet, athleteId, skill.id)}
      today={today}
      onOpenHistory={from ? undefined : () => open('/skill-history', { athleteId, skillId })}
    />
  );
}
