import type { EnteredVideo, VideoEntry } from '@cleatbook/domain/videos/form';
import { tagsIn } from '@cleatbook/domain/videos/library';
import { writeTags } from '@cleatbook/domain/videos/tags';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useClip, useUploads } from './use-clips';
import { useToday } from '@/features/app/use-clock';
import { useSession } from '@/features/app/context';
import { useEditor } from '@/features/records/use-editor';
import { useList, useRecord } from '@/features/records/use-records';
import { VideoForm } from './video-form';
import type { FormSource } from '@/components/form/sheet-form';
import { NotFoundScreen } from '@/components/page/not-found-screen';

export function VideoRoute(): ReactNode {
  const { id, athleteId, gameId, from } = useLocalSearchParams<{
    id?: string;
    athleteId?: string;
    gameId?: string;
    from?: 'player';
  }>();
  const { recordStore } = useSession();
  const { localClips } = useUploads();
  const today = useToday();
  const game = useRecord('gameReview', gameId);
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
  const clip = useClip(useRecord('video', editor?.id));
  const earlierTags = tagsIn(useList('video'));
  const games = useList('gameReview', editor?.initial.athleteId);
  if (!editor) return <NotFoundScreen />;

  const draft: Partial<VideoEntry> | undefined = editor.draft;
  const source: FormSource<VideoEntry, EnteredVideo> = {
    ...editor,
    initial: { ...editor.initial, tags: writeTags(editor.initial.tags ?? []) },
    draft: draft?.clip && !localClips.has(draft.clip) ? { ...draft, clip: undefined } : draft,
    onDraft(changes) {
      editor.onDraft?.(changes);
      if (!changes) localClips.dropDrafts(editor.id);
    },
    onSave({ clip: picked, ...values }, changes) {
      editor.onSave(values, picked ? { ...changes, clipMissing: null } : changes);
      if (picked) localClips.keep(editor.id, picked);
    },
    // The player under this sheet is about the video, so a delete leaves it too.
    onDone: () => (from && !recordStore.recordSet.get('video', editor.id) ? router.dismiss(2) : editor.onClose()),
  };
  return (
    <VideoForm
      source={source}
      isNew={editor.isNew}
      clip={clip}
      earlierTags={earlierTags}
      games={games}
      today={today}
      onPickClip={() => localClips.pick(editor.id)}
    />
  );
}
