import { useEffect, useState } from 'react';
import { useServices } from '@/services/context';
import type { Lock } from '@/services/lock';
import { findKeptFamily, type KeptFamily } from '@/store/kept-family';
import { LOCK_ENABLED } from '@/store/settings/lock';

/** Undefined while storage is being read, and null if it has no other family that can be read. */
export function useKeptFamily(currentFamilyId?: string): KeptFamily | null | undefined {
  const services = useServices();
  const [keptFamily, setKeptFamily] = useState<KeptFamily | null>();
  useEffect(() => {
    findKeptFamily(services, currentFamilyId).then(
      (found) => setKeptFamily(found ?? null),
      () => setKeptFamily(null),
    );
  }, [services, currentFamilyId]);
  return keptFamily;
}

/** Data that was behind the app lock stays behind it after a sign-out. */
export async function unlockKeptFamily({ localStore }: KeptFamily, lock: Lock): Promise<boolean> {
  return !localStore.settings.get(LOCK_ENABLED) || !(await lock.isSetUp()) || lock.verify();
}
