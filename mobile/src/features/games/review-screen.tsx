import { findGame, type Game, getReviewDefaults } from '@cleatbook/domain/games/games';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import { listCurrentLogs, listLogs } from '@cleatbook/domain/sideline/logs';
import { listTeams } from '@cleatbook/domain/teams/teams';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { weekdayDate } from '@/components/format';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { useIsParent, useRecordStore, useUndoable } from '@/features/records/use-records';
import { GameVideos } from '@/features/videos/game-videos';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { DRAFTS } from '@/store/settings/drafts';
import { deleteReview } from './review-actions';
import { ReviewForm } from './review-form';
import { saveReview } from './review-questions';

function GameLogRow({ game }: { game: Game }): ReactNode {
  const needsChoice = useRecordStore(({ recordSet }) => listCurrentLogs(recordSet, game).length > 1);
  // The log takes the form's place, because a correction there changes the values that the form opened with.
  const openLog = (): void =>
    router.replace({ pathname: '/sideline', params: { athleteId: game.athleteId, gameId: game.id } });
  return <Row title="Game log" detail={needsChoice ? 'More than one phone kept score' : undefined} onPress={openLog} />;
}

/** `id` is a review's or a scheduled game's. They share it, so a draft outlives another phone's saving first. */
export function ReviewScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; athleteId: string; teamId?: string }>();
  const { device } = useServices();
  const session = useSession();
  const isParent = useIsParent();
  const runUndoable = useUndoable();
  const today = useToday();
  const { recordSet } = session.recordStore;
  const [game] = useState(() => findGame(recordSet, params.id));
  const [hasManyTeams] = useState(() => listTeams(recordSet, (game ?? params).athleteId).length > 1);
  const hasDraft = getRecordKey({ recordType: 'gameReview', id: params.id ?? '' }) in session.settings.get(DRAFTS);
  const editor = useEditor(
    'gameReview',
    game
      ? { noun: 'Review', derivedId: hasDraft ? params.id : game.id, defaults: getReviewDefaults(game) }
      : {
          noun: 'Review',
          id: params.id,
          defaults: {
            athleteId: params.athleteId,
            teamId: params.teamId,
            date: today,
            createdAt: new Date(device.now()).toISOString(),
          },
        },
  );
  if (!editor) return <NotFoundScreen />;

  const { athleteId = params.athleteId } = editor.initial;
  const removeReview = (): void => runUndoable('Review deleted', () => deleteReview(session, editor.id));
  return (
    <ReviewForm
      editor={{
        ...editor,
        onSave: (values, changes) => saveReview({ session, editor, values, changes, today }),
        remove: editor.remove && { ...editor.remove, run: removeReview },
      }}
      athleteId={athleteId}
      title={game?.title ?? 'Review game'}
      subtitle={game && weekdayDate(game.date).replace(',', '')}
      today={today}
      startsWithReflection={!isParent}
      hasManyTeams={hasManyTeams}
      logRow={game && listLogs(recordSet, game).length > 0 && <GameLogRow game={game} />}
      videos={game && <GameVideos athleteId={athleteId} gameId={editor.id} />}
    />
  );
}
