import type { LocalSettings } from '@/store/local-settings';
import { SEEN_CLUB_CHANGES } from '@/store/settings/week';

const MAX_SEEN_KEYS = 500;

export function markChangeSeen(settings: LocalSettings, key: string): void {
  const seenKeys = settings.get(SEEN_CLUB_CHANGES);
  if (!seenKeys.includes(key)) settings.set(SEEN_CLUB_CHANGES, [...seenKeys, key].slice(-MAX_SEEN_KEYS));
}
