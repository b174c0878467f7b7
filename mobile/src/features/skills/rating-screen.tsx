import type { Fields } from '@cleatbook/domain/records/registry';
import { getRatingHistory, type Rating } from '@cleatbook/domain/skills/ratings';
import { pluralize } from '@cleatbook/domain/words';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { pastDate } from '@/components/format';
import { showToast } from '@/components/overlay/toast';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useEditor } from '@/features/records/use-editor';
import { useRecordSet, useRemove } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { getCreatedAt } from './rating-actions';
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
    showToast(`Also rated ${pluralize(rating.stars, 'star')} earlier ${pastDate(rating.ratedAt, today)}`, {
      title: 'Remove it',
      onPress: () => removeRating(rating.id),
    });
  const saveRating = (values: Fields<'skillRating'>, changes: Partial<Fields<'skillRating'>>): void => {
    const createdAt = getCreatedAt(recordSet, editor.id, values, device.now());
    const affectsOrder = 'stars' in changes || 'ratedAt' in changes;
    void editor.onSave({ ...values, createdAt }, affectsOrder ? { ...changes, createdAt } : changes);
    const earlierRating = history.find(({ ratedAt }) => ratedAt === values.ratedAt);
    if (editor.isNew && earlierRating) offerRemoval(earlierRating);
  };
  return (
    <RatingForm
      editor={{ ...editor, onSave: saveRating }}
      skill={skill}
      latestRating={history[0]}
      today={today}
      onOpenHistory={from ? undefined : () => open('/skill-history', { athleteId, skillId: skill.id })}
    />
  );
}
