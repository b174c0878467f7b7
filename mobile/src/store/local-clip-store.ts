import { TITLE_LIMIT } from '@cleatbook/domain/records/fields';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import type { Clips } from '@/services/clips';
import type { Device } from '@/services/device';
import { UserFacingError } from '@/services/user-facing-error';
import { isPermanentlyDeleted } from './deletion-worker';
import type { Session } from './session';
import { DRAFTS } from './settings/drafts';
import { LOCAL_CLIPS, type LocalClip } from './settings/videos';

/** How long a picked clip is kept although neither a video nor a draft refers to it. */
const ORPHAN_LIFETIME_MS = 7 * 24 * 60 * 60_000;
const SECOND_CLIP_SUFFIX = ' (second clip)';
/** In a clip's name, it precedes the id of its video. Release 1 put no video id in a name. */
const VIDEO_ID_SEPARATOR = '_video_';

export interface PickedClip {
  name: string;
  durationSec: number | undefined;
}

function getNameSuffix(videoId: string): string {
  return VIDEO_ID_SEPARATOR + videoId.replace(/\W/g, '-');
}

/** Those of `clips` that only this phone has. */
export function listUnsentClips(recordSet: RecordSet, clips: readonly LocalClip[]): LocalClip[] {
  return clips.filter(({ videoId, draftAt }) => {
    const video = recordSet.get('video', videoId);
    return draftAt === undefined && video?.source === 'upload' && !video.storageKey;
  });
}

export function countUnsentClips({ settings, recordStore }: Session): number {
  return listUnsentClips(recordStore.recordSet, settings.get(LOCAL_CLIPS)).length;
}

/** Which clips this phone stores, and for which videos. Each is listed before its file is made and until it is gone. */
export class LocalClipStore {
  private readonly session: Session;
  private readonly clips: Clips;
  private readonly device: Device;
  private readonly removingNames = new Set<string>();

  constructor(session: Session, clips: Clips, device: Device) {
    this.session = session;
    this.clips = clips;
    this.device = device;
  }

  /** The clips of saved videos, oldest first. */
  get saved(): LocalClip[] {
    return this.all.filter(({ name, draftAt }) => draftAt === undefined && !this.removingNames.has(name));
  }

  hasClip(name: string): boolean {
    return this.all.some((clip) => clip.name === name);
  }

  findClip(videoId: string | undefined): LocalClip | undefined {
    return this.saved.find((clip) => clip.videoId === videoId);
  }

  /** The clip is a draft until `commitDraft`. Undefined if the user cancels. */
  async pickClip(videoId: string): Promise<PickedClip | undefined> {
    const uploadId = this.device.newId();
    const name = `${this.session.familyId}/${uploadId}${getNameSuffix(videoId)}`;
    this.all = [...this.all, { name, videoId, uploadId, draftAt: this.device.now() }];
    const removeDraft = (): void => this.removeClips((clip) => clip.name === name);
    const picked = await this.clips.pick(name).catch(() => {
      removeDraft();
      throw new UserFacingError(
        'Can’t get this clip. The phone may be full, or the clip may need a connection to download.',
      );
    });
    if (!picked) removeDraft();
    return picked && { name, ...picked };
  }

  /** Makes the draft `name` its video's only clip. */
  commitDraft(videoId: string, name: string): void {
    this.removeClips((clip) => clip.videoId === videoId && clip.name !== name);
    this.updateClip(name, { draftAt: undefined });
  }

  removeDrafts(videoId: string): void {
    this.removeClips((clip) => clip.videoId === videoId && clip.draftAt !== undefined);
  }

  updateClip(name: string, changes: Partial<LocalClip>): void {
    this.all = this.all.map((clip) => (clip.name === name ? { ...clip, ...changes } : clip));
  }

  /** A deleted video keeps its clip for as long as it can be restored. */
  removeOrphans(): void {
    const { session, device } = this;
    this.removeClips(({ videoId, draftAt }) => {
      if (draftAt !== undefined) {
        const hasDraft = getRecordKey({ recordType: 'video', id: videoId }) in session.settings.get(DRAFTS);
        return !hasDraft && draftAt < device.now() - ORPHAN_LIFETIME_MS;
      }
      const athleteId = String(session.recordStore.recordSet.stored('video', videoId)?.athleteId);
      return isPermanentlyDeleted(session, 'video', videoId) || isPermanentlyDeleted(session, 'athlete', athleteId);
    });
  }

  /** Where another phone's clip reached a video first, this phone's becomes a video of its own, so that neither is lost. */
  resolveConflicts(): void {
    const { recordStore, records } = this.session;
    for (const { name, videoId, uploadId, isFailurePermanent } of this.saved) {
      const video = recordStore.recordSet.get('video', videoId);
      if (!uploadId || !video?.storageKey || !video.uploadId || video.uploadId === uploadId) continue;
      if (isFailurePermanent) {
        this.removeClips((clip) => clip.name === name);
        continue;
      }
      const { athleteId, kind, date, tags, gameId } = video;
      const title = video.title.slice(0, TITLE_LIMIT - SECOND_CLIP_SUFFIX.length) + SECOND_CLIP_SUFFIX;
      records.save('video', uploadId, { athleteId, kind, date, tags, gameId, title, source: 'upload' });
      this.updateClip(name, { videoId: uploadId });
    }
  }

  /**
   * Handles the files that the list has lost. One whose video still waits for a clip is listed again, and the rest are
   * removed. The record set must be complete.
   */
  async sweepUnlistedFiles(): Promise<void> {
    const names = await this.clips.listNames(this.session.familyId);
    for (const name of names.filter((candidate) => !this.hasClip(candidate))) {
      const waitingVideos = this.session.recordStore.recordSet
        .listStored('video')
        .filter(({ id, source, storageKey }) => source === 'upload' && !storageKey && !this.findClip(id));
      const video = waitingVideos.find(({ id }) => name.endsWith(getNameSuffix(id)) || name.includes(`/${id}_`));
      const mayBeAwaited = waitingVideos.length > 0 && !name.includes(VIDEO_ID_SEPARATOR);
      if (video) this.all = [...this.all, { name, videoId: video.id }];
      else if (!mayBeAwaited) await this.clips.remove(name);
    }
  }

  private get all(): readonly LocalClip[] {
    return this.session.settings.get(LOCAL_CLIPS);
  }

  private set all(clips: readonly LocalClip[]) {
    this.session.settings.set(LOCAL_CLIPS, clips);
  }

  /** A file that cannot be removed stays listed as an expired draft, which the next launch tries again. */
  private removeClips(shouldRemove: (clip: LocalClip) => boolean): void {
    for (const { name } of this.all.filter((clip) => !this.removingNames.has(clip.name) && shouldRemove(clip))) {
      this.removingNames.add(name);
      this.clips.remove(name).then(
        () => {
          this.all = this.all.filter((clip) => clip.name !== name);
        },
        () => this.updateClip(name, { draftAt: 0 }),
      );
    }
  }
}
