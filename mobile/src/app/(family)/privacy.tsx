import type { ReactNode } from 'react';
import { useOpenLink } from '../../hooks/links';
import { goBack } from '../../hooks/navigation';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen';
import { PRIVACY_URL } from '../../shell/about';

export default function PrivacyRoute(): ReactNode {
  const openLink = useOpenLink();
  return <PrivacyScreen onOpenPolicy={PRIVACY_URL ? () => openLink(PRIVACY_URL) : undefined} onBack={goBack} />;
}
