import { randomUUID } from 'node:crypto';
import { mkdir, rm, statfs } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { createDirectoryStorage } from './directory-storage';

const DIRECTORY_NAME = 'partial';
/** A running upload writes at least once a minute. */
const ABANDONED_AFTER_MS = 60 * 60_000;

/** The files that this process is receiving or remuxing, in CLIP_DIR. */
export class ScratchDirectory {
  private readonly root: string;

  constructor(clipDirectory: string) {
    this.root = resolve(clipDirectory);
  }

  async getFreeBytes(): Promise<number> {
    const { bavail, bsize } = await statfs(await this.ensureDirectory());
    return bavail * bsize;
  }

  /** Calls `task` with an unused path, and removes whatever is left there afterwards. */
  async withFile<Result>(task: (path: string) => Promise<Result>): Promise<Result> {
    const path = join(await this.ensureDirectory(), randomUUID());
    return task(path).finally(() => rm(path, { force: true }));
  }

  /** Removes the files that a killed process left. */
  async removeAbandoned(now: number): Promise<void> {
    for (const { key, modifiedAt } of await createDirectoryStorage(this.root).listObjects(DIRECTORY_NAME))
      if (modifiedAt < now - ABANDONED_AFTER_MS) await rm(join(this.root, key), { force: true });
  }

  private async ensureDirectory(): Promise<string> {
    const directory = join(this.root, DIRECTORY_NAME);
    await mkdir(directory, { recursive: true, mode: 0o750 });
    return directory;
  }
}
