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

/** How many clips only this phone has. */
export function countUnsentClips({ settings, recordStore }: Session): number {
  return settings.get(LOCAL_CLIPS).filter(({ videoId, draftAt }) => {
    const video = recordStore.recordSet.get('video', videoId);
    return draftAt === undefined && video && !video.storageKey;
  }).length;
}

/** Which clips this phone holds, and for which videos. Each is listed before its file is made and until it is gone. */
export class LocalClipStore {
  private readonly session: Session;
  private readonly clips: Clips;
  private readonly device: Device;
  private readonly leaving = new Set<string>();

  constructor(session: Session, clips: Clips, device: Device) {
    this.session = session;
    this.clips = clips;
    this.device = device;
  }

  /** The clips of saved videos, oldest first. */
  get saved(): LocalClip[] {
    return this.all.filter(({ name, draftAt }) => draftAt === undefined && !this.leaving.has(name));
  }

  has(name: string): boolean {
    return this.all.some((clip) => clip.name === name);
  }

  /** The clip is a draft until `keep`. Nothing when the user cancels. */
  async pick(videoId: string): Promise<{ name: string; seconds: number | undefined } | undefined> {
    const name = `${this.session.familyId}/${this.device.newId()}`;
    this.all = [...this.all, { name, videoId, draftAt: this.device.now() }];
    const giveUp = (): void => this.drop((clip) => clip.name === name);
    const picked = await this.clips.pick(name).catch(() => {
      giveUp();
      throw new UserFacingError(
        'Can’t get this clip. The phone may be full, or the clip may need a connection to download.',
      );
    });
    if (!picked) giveUp();
    return picked && { name, seconds: picked.seconds };
  }

  /** Makes a draft its video's only clip. */
  keep(videoId: string, name: string): void {
    this.drop((clip) => clip.videoId === videoId && clip.name !== name);
    this.change(name, { draftAt: undefined });
  }

  dropDrafts(videoId: string): void {
    this.drop((clip) => clip.videoId === videoId && clip.draftAt !== undefined);
  }

  change(name: string, changes: Partial<LocalClip>): void {
    this.all = this.all.map((clip) => (clip.name === name ? { ...clip, ...changes } : clip));
  }

  /** A deleted video keeps its clip for as long as it can be restored. */
  removeOrphans(): void {
    const { session, device } = this;
    this.drop(({ videoId, draftAt }) => {
      if (draftAt !== undefined) {
        const hasDraft = getRecordKey({ recordType: 'video', id: videoId }) in session.settings.get(DRAFTS);
        return !hasDraft && draftAt < device.now() - ORPHAN_LIFETIME_MS;
      }
      const athleteId = String(session.recordStore.recordSet.stored('video', videoId)?.athleteId);
      return isPermanentlyDeleted(session, 'video', videoId) || isPermanentlyDeleted(session, 'athlete', athleteId);
    });
  }

  private get all(): readonly LocalClip[] {
    return this.session.settings.get(LOCAL_CLIPS);
  }

  private set all(clips: readonly LocalClip[]) {
    this.session.settings.set(LOCAL_CLIPS, clips);
  }

  /** A file that will not go stays listed, and is tried again at the next launch. */
  private drop(isUnwanted: (clip: LocalClip) => boolean): void {
    for (const { name } of this.all.filter((clip) => !this.leaving.has(clip.name) && isUnwanted(clip))) {
      this.leaving.add(name);
      this.clips.remove(name).then(
        () => (this.all = this.all.filter((clip) => clip.name !== name)),
        () => this.change(name, { draftAt: 0 }),
      );
    }
  }
}
