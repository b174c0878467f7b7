import type { Video } from '@cleatbook/domain/videos/library';
import { getOffsetUrl } from '@cleatbook/domain/videos/platforms';
import { open } from '@/features/app/navigation';
import { useOpenLink } from './use-open-link';

/** Plays a clip in the app, or hands a link to the system, from `offsetSec` where the platform allows it. */
export function useOpenVideo(): (video: Video, offsetSec?: number) => void {
  const openLink = useOpenLink();
  return ({ id, source, url }, offsetSec) => {
    if (source !== 'link' || !url) return open('/clip', { id, at: offsetSec?.toString() });
    const offsetUrl = offsetSec === undefined ? undefined : getOffsetUrl(url, offsetSec);
    openLink(offsetUrl ?? url);
  };
}
