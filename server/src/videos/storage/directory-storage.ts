import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ObjectStorage, StoredObject } from './object-storage';

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function flushFile(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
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
      await mkdir(dirname(join(root, key)), { recursive: true, mode: 0o750 });
      await rename(path, join(root, key));
    },
    getSize: async (key) => (await stat(join(root, key)).catch(ignoreMissing))?.size,
    openStream: async (key, range) => (await open(join(root, key))).createReadStream(range),
    listObjects,
    async removeObjects(keys) {
      for (const key of keys) await rm(join(root, key), { force: true });
    },
  };
}
