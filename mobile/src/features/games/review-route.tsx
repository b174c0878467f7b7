import { findOccurrence } from '@cleatbook/domain/schedule/occurrences';
import { getReviewDefaults, getScheduledGame } from '@cleatbook/domain/games/games';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { useIsParent } from '@/features/records/use-records';
import { ReviewForm } from './review-form';
import { GameVideos } from '@/features/videos/game-videos';
import { NotFoundScreen } from '@/components/page/not-found-screen';

/** `id` is a review's or a scheduled game's. They share it, so a draft outlives another phone's saving first. */
export function ReviewRoute(): ReactNode {
  const { id, ...params } = useLocalSearchParams<{ id?: string; athleteId: string }>();
  const { recordStore } = useSession();
  const isParent = useIsParent();
  const { recordSet } = recordStore;
  const [game] = recordSet
    .list('athlete')
    .flatMap((athlete) => (id && findOccurrence(recordSet, athlete.id, id)) || []);
  const { athleteId } = game ?? params;
  const date = useToday();
  const defaults = game ? getReviewDefaults(getScheduledGame(recordSet, game)) : { athleteId, date };
  const editor = useEditor('gameReview', { noun: 'Review', defaults, ...(game ? { derivedId: id } : { id }) });
  if (!editor) return <NotFoundScreen />;

  return (
    <ReviewForm
      editor={editor}
      startsWithReflection={!isParent && !editor.isNew}
      videos={!editor.isNew && <GameVideos athleteId={editor.initial.athleteId ?? athleteId} gameId={editor.id} />}
    />
  );
}
