import { mkdir, open, readdir, rename, rm, rmdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ObjectStorage, StoredObject } from './object-storage';

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

async function moveFile(path: string, newPath: string): Promise<void> {
  await mkdir(dirname(newPath), { recursive: true, mode: 0o750 });
  await rename(path, newPath);
}

/** Keeps each object as a file under `root`. `putFile` renames, so its `path` must be on the same file system. */
export function createDirectoryStorage(root: string): ObjectStorage {
  async function listEntry(key: string): Promise<StoredObject[]> {
    const stats = await stat(join(root, key)).catch(ignoreMissing);
    if (!stats) return [];
    return stats.isDirectory() ? listObjects(key) : [{ key, byteCount: stats.size, modifiedAt: stats.mtimeMs }];
  }

  async function listObjects(directory: string): Promise<StoredObject[]> {
    const names = (await readdir(join(root, directory)).catch(ignoreMissing)) ?? [];
    return (await Promise.all(names.map((name) => listEntry(`${directory}/${name}`)))).flat();
  }

  return {
    async putFile(key, path) {
      await flushFile(path);
      // Another process may remove the empty directory between the two steps of a move.
      await moveFile(path, join(root, key)).catch(() => moveFile(path, join(root, key)));
    },
    getSize: async (key) => (await stat(join(root, key)).catch(ignoreMissing))?.size,
    openStream: async (key, range) => (await open(join(root, key))).createReadStream(range),
    listObjects,
    async removeObjects(keys) {
      for (const key of keys) await rm(join(root, key), { force: true });
      // This fails for a directory that is not empty.
      for (const directory of new Set(keys.map(dirname))) await rmdir(join(root, directory)).catch(() => undefined);
    },
  };
}
