import { createHash, randomUUID } from 'node:crypto';
import type { Stats } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { join, resolve } from 'node:path';

/** An upload under way writes at least once a minute. */
const ABANDONED_MS = 60 * 60_000;

function unlessAbsent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function filesIn(folder: string): Promise<{ path: string; stats: Stats }[]> {
  const paths = ((await readdir(folder).catch(unlessAbsent)) ?? []).map((name) => join(folder, name));
  const found = await Promise.all(paths.map(async (path) => ({ path, stats: await stat(path).catch(unlessAbsent) })));
  return found.flatMap(({ path, stats }) => (stats ? { path, stats } : []));
}

/** It follows from the ids alone, so a repeated upload gives the same key and a file can find its row again. */
export function storageKeyOf(familyId: string, videoId: string): string {
  return `${createHash('sha256').update(`${familyId}/${videoId}`).digest('hex').slice(0, 32)}.mp4`;
}

/** CLIP_DIR, which every server process shares: a folder of finished clips for each family, and one of partial files. */
export class ClipFolder {
  private readonly root: string;
  private readonly partials: string;

  constructor(root: string) {
    this.root = resolve(root);
    this.partials = join(this.root, 'partial');
  }

  ofFamily(familyId: string): string {
    return join(this.root, familyId);
  }

  async has(familyId: string, videoId: string): Promise<boolean> {
    return !!(await stat(this.pathOf(familyId, videoId)).catch(unlessAbsent));
  }

  async usedBytes(familyId: string): Promise<number> {
    return (await filesIn(this.ofFamily(familyId))).reduce((sum, { stats }) => sum + stats.size, 0);
  }

  async freeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(await this.made(this.partials));
    return bavail * bsize;
  }

  /** Lends a path for a partial file, and removes whatever is left there afterwards. */
  async withPartial<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
    const path = join(await this.made(this.partials), randomUUID());
    return work(path).finally(() => rm(path, { force: true }));
  }

  async keep(partial: string, familyId: string, videoId: string): Promise<void> {
    await this.made(this.ofFamily(familyId));
    await rename(partial, this.pathOf(familyId, videoId));
  }

  remove(familyId: string, videoId: string): Promise<void> {
    return rm(this.pathOf(familyId, videoId), { force: true });
  }

  removeFamily(familyId: string): Promise<void> {
    return rm(this.ofFamily(familyId), { recursive: true, force: true });
  }

  /** Removes the partial files that a killed process left. */
  async removeAbandoned(now: number): Promise<void> {
    for (const { path, stats } of await filesIn(this.partials))
      if (stats.mtimeMs < now - ABANDONED_MS) await rm(path, { force: true });
  }

  private pathOf(familyId: string, videoId: string): string {
    return join(this.ofFamily(familyId), storageKeyOf(familyId, videoId));
  }

  private async made(folder: string): Promise<string> {
    await mkdir(folder, { recursive: true, mode: 0o750 });
    return folder;
  }
}
