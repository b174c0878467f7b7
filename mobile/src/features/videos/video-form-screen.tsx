import { findGame } from '@cleatbook/domain/games/games';
import type { VideoInput, VideoOutput } from '@cleatbook/domain/videos/form';
import { formatTags } from '@cleatbook/domain/videos/tags';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { FormSource } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { useToday } from '@/services/use-clock';
import { useUploads } from './use-clips';
import { VideoForm } from './video-form';

export function VideoFormScreen(): ReactNode {
  const { id, athleteId, gameId, from } = useLocalSearchParams<{
    id?: string;
    athleteId?: string;
    gameId?: string;
    from?: 'player';
  }>();
  const { recordStore } = useSession();
  const { localClips } = useUploads();
  const today = useToday();
  const game = findGame(recordStore.recordSet, gameId);
  const editor = useEditor('video', {
    noun: 'Video',
    id,
    defaults: {
      athleteId,
      source: 'link',
      kind: game ? 'game' : 'training',
      date: game?.date ?? today,
      gameId: game?.id,
      highlight: false,
    },
  });
  if (!editor) return <NotFoundScreen />;

  const draft: Partial<VideoInput> | undefined = editor.draft;
  const source: FormSource<VideoInput, VideoOutput> = {
    ...editor,
    initial: { ...editor.initial, tags: formatTags(editor.initial.tags ?? []) },
    draft: draft?.clip && !localClips.hasClip(draft.clip) ? { ...draft, clip: undefined } : draft,
    onDraft(changes) {
      editor.onDraft?.(changes);
      if (!changes) localClips.removeDrafts(editor.id);
    },
    onSave({ clip: clipName, ...values }, changes) {
      editor.onSave(values, clipName && !editor.isNew ? { ...changes, clipMissing: false } : changes);
      if (clipName) localClips.commitDraft(editor.id, clipName);
    },
    // The page under this sheet is about the video, so a delete leaves it too.
    onDone: () => (from && !recordStore.recordSet.get('video', editor.id) ? router.dismiss(2) : editor.onClose()),
  };
  return <VideoForm source={source} videoId={editor.id} isNew={editor.isNew} />;
}
