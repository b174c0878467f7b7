import type { ReactNode } from 'react';
import { AppStack } from '@/features/app/app-stack';

export function WelcomeLayout(): ReactNode {
  return <AppStack initialRouteName="welcome" />;
}
