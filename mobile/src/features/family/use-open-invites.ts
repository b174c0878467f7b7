import { useSetting } from '@/features/records/use-records';
import { useClockModel } from '@/services/use-clock';
import { refreshInvites } from '@/store/invites';
import { KNOWN_INVITES, type KnownInvite } from '@/store/settings/access';
import { useServerRefresh } from './use-server-refresh';

/** `isOutdated` is true when the last refresh failed. */
export function useOpenInvites(): { invites: KnownInvite[]; isOutdated: boolean } {
  const [knownInvites] = useSetting(KNOWN_INVITES);
  const status = useServerRefresh(refreshInvites);
  // This phone's clock may be wrong, so it decides what has expired only while the server has not answered.
  const invites = useClockModel((now) =>
    knownInvites.filter(({ expiresAt }) => status === 'current' || Date.parse(expiresAt) > now),
  );
  return { invites, isOutdated: status === 'failed' };
}
