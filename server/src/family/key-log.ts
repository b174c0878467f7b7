import { writeFile } from 'node:fs/promises';
import type { ClipContext } from '../videos/clip-store';

// Each change of a recovery key is also an empty object in the clips' storage. A parent who replaced their only phone
// after a backup then has a way back in once that phone is revoked again.

export interface KeyChange {
  familyId: string;
  /** In milliseconds since the epoch. It increases with each change. */
  changedAt: number;
  /** Null if the key was voided. */
  keyHash: string | null;
}

const NO_KEY = 'none';

function getDirectory(familyId: string): string {
  return `recovery-keys/${familyId}`;
}

export function putEmptyObject({ storage, scratch }: ClipContext, key: string): Promise<void> {
  return scratch.withFile(async (path) => {
    await writeFile(path, '');
    await storage.putFile(key, path);
  });
}

export function logKeyChange(context: ClipContext, { familyId, changedAt, keyHash }: KeyChange): Promise<void> {
  return putEmptyObject(context, `${getDirectory(familyId)}/${changedAt}.${keyHash ?? NO_KEY}`);
}

export async function findLastKeyChange({ storage }: ClipContext, familyId: string): Promise<KeyChange | undefined> {
  const directory = getDirectory(familyId);
  const changes = (await storage.listObjects(directory)).map(({ key }) => {
    const [changedAt, keyHash = NO_KEY] = key.slice(directory.length + 1).split('.');
    return { familyId, changedAt: Number(changedAt), keyHash: keyHash === NO_KEY ? null : keyHash };
  });
  return changes.sort((a, b) => a.changedAt - b.changedAt).at(-1);
}

export async function eraseKeyLog({ storage }: ClipContext, familyId: string): Promise<void> {
  const objects = await storage.listObjects(getDirectory(familyId));
  await storage.removeObjects(objects.map(({ key }) => key));
}
