import { createHash, randomUUID } from 'node:crypto';
import type { Stats } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { join, resolve } from 'node:path';

/** An upload under way writes at least once a minute. */
const ABANDONED_MS = 60 * 60_000;

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function listFiles(directory: string): Promise<{ path: string; stats: Stats }[]> {
  const paths = ((await readdir(directory).catch(ignoreMissing)) ?? []).map((name) => join(directory, name));
  const found = await Promise.all(paths.map(async (path) => ({ path, stats: await stat(path).catch(ignoreMissing) })));
  return found.flatMap(({ path, stats }) => (stats ? { path, stats } : []));
}

/** It follows from the ids alone, so a repeated upload gives the same key and a file can find its row again. */
export function getStorageKey(familyId: string, videoId: string): string {
  return `${createHash('sha256').update(`${familyId}/${videoId}`).digest('hex').slice(0, 32)}.mp4`;
}

/** CLIP_DIR, which every server process shares: a directory of finished clips for each family, and one of partial files. */
export class ClipDirectory {
  private readonly root: string;
  private readonly partials: string;

  constructor(root: string) {
    this.root = resolve(root);
    this.partials = join(this.root, 'partial');
  }

  getFamilyPath(familyId: string): string {
    return join(this.root, familyId);
  }

  async has(familyId: string, videoId: string): Promise<boolean> {
    return !!(await stat(this.getClipPath(familyId, videoId)).catch(ignoreMissing));
  }

  async getUsedBytes(familyId: string): Promise<number> {
    return (await listFiles(this.getFamilyPath(familyId))).reduce((sum, { stats }) => sum + stats.size, 0);
  }

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(await this.ensureDirectory(this.partials));
    return bavail * bsize;
  }

  /** Lends a path for a partial file, and removes whatever is left there afterwards. */
  async withPartial<Result>(work: (path: string) => Promise<Result>): Promise<Result> {
    const path = join(await this.ensureDirectory(this.partials), randomUUID());
    return work(path).finally(() => rm(path, { force: true }));
  }

  async keep(partial: string, familyId: string, videoId: string): Promise<void> {
    await this.ensureDirectory(this.getFamilyPath(familyId));
    await rename(partial, this.getClipPath(familyId, videoId));
  }

  remove(familyId: string, videoId: string): Promise<void> {
    return rm(this.getClipPath(familyId, videoId), { force: true });
  }

  removeFamily(familyId: string): Promise<void> {
    return rm(this.getFamilyPath(familyId), { recursive: true, force: true });
  }

  /** Removes the partial files that a killed process left. */
  async removeAbandoned(now: number): Promise<void> {
    for (const { path, stats } of await listFiles(this.partials))
      if (stats.mtimeMs < now - ABANDONED_MS) await rm(path, { force: true });
  }

  private getClipPath(familyId: string, videoId: string): string {
    return join(this.getFamilyPath(familyId), getStorageKey(familyId, videoId));
  }

  private async ensureDirectory(directory: string): Promise<string> {
    await mkdir(directory, { recursive: true, mode: 0o750 });
    return directory;
  }
}
