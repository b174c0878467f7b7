import type { Video } from '@cleatbook/domain/videos/library';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Panel } from '@/components/overlay/panel';
import { showToast } from '@/components/overlay/toast';
import { Button } from '@/components/page/button';
import { ProgressBar } from '@/components/page/progress-bar';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import { useServices } from '@/services/context';
import { useKeepAwake } from '@/services/use-keep-awake';
import { downloadClip, type ExportContext, saveClips } from './export-actions';
import { useUploads } from './use-clips';

interface ClipExport {
  shareClip(video: Video): void;
  saveToPhotos(videos: readonly Video[]): void;
  /** Shown during a download. The caller renders it. */
  progressPanel: ReactNode;
}

export function useClipExport(): ClipExport {
  const session = useSession();
  const { clips } = useServices();
  const { localClips } = useUploads();
  const [, runBusy] = useBusy();
  const [progress, setProgress] = useState<{ title: string; fraction: number }>();
  const controller = useRef<AbortController>(undefined);
  const cancelExport = (): void => controller.current?.abort();
  useEffect(() => () => controller.current?.abort(), []);
  useKeepAwake(progress !== undefined);

  /** `onDone` is not called, and no failure is shown, if the user cancels. */
  function runExport<Result>(
    title: string,
    task: (context: ExportContext) => Promise<Result>,
    onDone: (result: Result) => void | Promise<void>,
  ): void {
    runBusy(async () => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      const onProgress = (fraction: number): void => setProgress({ title, fraction });
      try {
        const result = await task({ session, clips, localClips, signal, onProgress }).finally(() =>
          setProgress(undefined),
        );
        if (!signal.aborted) await onDone(result);
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    });
  }

  return {
    shareClip: (video) => runExport('Getting the clip', (context) => downloadClip(context, video), clips.shareFile),
    saveToPhotos(videos) {
      const subject = pluralize(videos.length, 'clip');
      runExport(
        `Saving ${subject}`,
        (context) => saveClips(context, videos),
        () => showToast(`${subject} saved to your photos`),
      );
    },
    progressPanel: progress && (
      <Panel title={progress.title} onClose={cancelExport}>
        <ProgressBar label={progress.title} share={progress.fraction} tone="orange" />
        <Button title="Stop" onPress={cancelExport} />
      </Panel>
    ),
  };
}
