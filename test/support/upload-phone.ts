import { Uploads } from '@cleatbook/mobile/src/store/uploads';
import { AxiosError } from 'axios';
import { onTestFinished, vi } from 'vitest';
import type { Client } from './client';
import { CLIP } from './clips';
import { createMemoryClips } from './memory-clips';
import { TestPhone } from './phone';
import { VALID_FIELDS } from './records';

export type UploadPhone = Awaited<ReturnType<typeof startUploadPhone>>;

/** Advances the fake clock until `condition` holds, so that the delays between attempts take no time. */
export async function advanceUntil(condition: () => unknown) {
  await vi.waitUntil(() => vi.advanceTimersByTime(500) && condition(), { interval: 20, timeout: 30_000 });
}

/** A syncing phone with its upload worker, for the length of one test. Each method of `clips` is a spy. */
export async function startUploadPhone(server: { url: string }, member: Client, pickedFile: Buffer = CLIP) {
  const files = new Map<string, Buffer>();
  const realClips = createMemoryClips(files, pickedFile);
  const clips = vi.mockObject({ ...realClips }, { spy: true });
  const phone = await TestPhone.start(server, member);
  onTestFinished(() => phone.stop());
  await phone.sync();

  function startWorkers() {
    const { session, device } = phone;
    session.http.interceptors.request.use((request) =>
      fixture.isOffline ? Promise.reject(new AxiosError()) : request,
    );
    const uploads = new Uploads(session, { clips, device });
    uploads.start();
    session.sync.start();
    return uploads;
  }

  const fixture = {
    phone,
    files,
    clips,
    realClips,
    isOffline: false,
    uploads: startWorkers(),
    getLocalClip: () => fixture.uploads.localClips.saved[0],
    getStorageKey: (videoId = 'kick') => phone.recordSet.get('video', videoId)?.storageKey,
    async addClip(videoId = 'kick') {
      const { name } = (await fixture.uploads.localClips.pickClip(videoId))!;
      phone.records.save('video', videoId, { ...VALID_FIELDS.video, source: 'upload', url: null });
      fixture.uploads.localClips.commitDraft(videoId, name);
      return name;
    },
    async restart() {
      await phone.session.localStore.flush();
      await phone.restart();
      fixture.uploads = startWorkers();
    },
  };
  return fixture;
}
