import { writeExport } from '@cleatbook/domain/backup/export';
import { type Backup, readExport } from '@cleatbook/domain/backup/read-export';
import { getAuthorName } from '@cleatbook/domain/family/authors';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { scaleProgress, type Task } from '@cleatbook/domain/tasks';
import type { CoreServices } from '@/services/core-services';
import { UserFacingError } from '@/services/user-facing-error';
import { restoreBackup } from './backup';
import { LocalStore } from './local-store';
import { runSliced, type SliceOptions } from './run-sliced';
import { DRAFTS } from './settings/drafts';
import { LOCK_ENABLED } from './settings/lock';
import { LOCAL_CLIPS } from './settings/videos';
import { listStoredFamilyIds } from './storage/family-storage';

/** What a phone still stores of a family after the server stopped knowing its token, as after a database restore. */
export interface KeptFamily {
  family: ActiveRecord<'family'>;
  /** The name of the member as whom this phone was signed in. */
  displayName: string | undefined;
  /** It is closed, so it can be read and erased but not changed. */
  localStore: LocalStore;
}

export async function findKeptFamily(
  { storage, device }: Pick<CoreServices, 'storage' | 'device'>,
  currentFamilyId?: string,
): Promise<KeptFamily | undefined> {
  for (const familyId of await listStoredFamilyIds(storage)) {
    if (familyId === currentFamilyId) continue;
    const localStore = await LocalStore.open(storage, familyId, device.now());
    await localStore.close();
    const { recordSet, checkpoint } = localStore.recordStore;
    const family = recordSet.get('family', familyId);
    if (family) return { family, displayName: getAuthorName(recordSet, checkpoint.memberId), localStore };
  }
  return undefined;
}

/** The records as a file of them would be read, so that every rule of a restore applies. */
export function* createBackup(recordSet: RecordSet, now: number): Task<Backup> {
  const parts = yield* scaleProgress(writeExport(recordSet, now), 0, 0.4);
  return yield* scaleProgress(readExport(parts.join('')), 0.4, 1);
}

function* copyData(source: LocalStore, { recordStore, settings }: LocalStore, now: number): Task {
  const { recordSet } = source.recordStore;
  const backup = yield* scaleProgress(createBackup(recordSet, now), 0, 0.6);
  yield* scaleProgress(restoreBackup(recordStore, backup), 0.6, 1);
  recordStore.put(
    recordSet.listRestorable().filter(({ recordType, id }) => !recordStore.recordSet.stored(recordType, id)),
  );
  settings.update(DRAFTS, (drafts) => ({ ...source.settings.get(DRAFTS), ...drafts }));
  settings.update(LOCAL_CLIPS, (clips) => [
    ...source.settings.get(LOCAL_CLIPS).filter(({ name }) => !clips.some((clip) => clip.name === name)),
    ...clips,
  ]);
  if (source.settings.get(LOCK_ENABLED)) settings.set(LOCK_ENABLED, true);
}

/** Restores the kept records into `target`, with drafts and unsent clips. Once it resolves, the kept store can be erased. */
export async function copyKeptFamily(
  { localStore }: KeptFamily,
  target: LocalStore,
  now: number,
  options?: SliceOptions,
): Promise<void> {
  await runSliced(copyData(localStore, target, now), options);
  if (!(await target.flush())) throw new UserFacingError('This phone is out of space.');
}
