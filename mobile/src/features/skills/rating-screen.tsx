import type { Fields } from '@cleatbook/domain/records/registry';
import { getNextOrderTimestamp, getRatingHistory, type Rating } from '@cleatbook/domain/skills/ratings';
import { pluralize } from '@cleatbook/domain/words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatPastDate } from '@/components/format';
import { showToast } from '@/components/overlay/toast';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useEditor } from '@/features/records/use-editor';
import { useRecordSet, useRemove } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { RatingForm } from './rating-form';

type Params = { id?: string; athleteId?: string; skillId?: string; from?: 'history' };

export function RatingScreen(): ReactNode {
  const { id, from, ...owners } = useLocalSearchParams<Params>();
  const { device } = useServices();
  const recordSet = useRecordSet();
  const today = useToday();
  const removeRating = useRemove('skillRating', 'Rating');
  const defaults = { ...owners, ratedAt: today, authorMemberId: useSession().memberId };
  const editor = useEditor('skillRating', { noun: 'Rating', id, defaults });
  const { athleteId, skillId } = editor?.initial ?? {};
  const skill = recordSet.get('skill', skillId);
  if (!editor || !skill || !athleteId) return <NotFoundScreen />;

  const history = getRatingHistory(recordSet, athleteId, skill.id);
  const offerRemoval = (rating: Rating): void =>
    showToast(`Also rated ${pluralize(rating.stars, 'star')} earlier ${formatPastDate(rating.ratedAt, today)}`, {
      title: 'Remove it',
      onPress: () => removeRating(rating.id),
    });
  const saveNewRating = (values: Fields<'skillRating'>, changes: Partial<Fields<'skillRating'>>): void => {
    const createdAt = getNextOrderTimestamp(history, values.ratedAt, device.now());
    void editor.onSave({ ...values, createdAt }, { ...changes, createdAt });
    const earlierRating = history.find(({ ratedAt }) => ratedAt === values.ratedAt);
    if (earlierRating) offerRemoval(earlierRating);
  };
  return (
    <RatingForm
      editor={editor.isNew ? { ...editor, onSave: saveNewRating } : editor}
      skill={skill}
      latestRating={history[0]}
      today={today}
      onOpenHistory={from ? undefined : () => open('/skill-history', { athleteId, skillId: skill.id })}
    />
  );
}
