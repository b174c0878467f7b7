import type { ReactNode } from 'react';
import { useOpenLink } from '@/features/videos/use-open-link';
import { goBack } from '@/features/app/navigation';
import { PrivacyScreen } from './privacy-screen';
import { PRIVACY_URL } from '@/features/app/about';

export function PrivacyRoute(): ReactNode {
  const openLink = useOpenLink();
  return <PrivacyScreen onOpenPolicy={PRIVACY_URL ? () => openLink(PRIVACY_URL) : undefined} onBack={goBack} />;
}
