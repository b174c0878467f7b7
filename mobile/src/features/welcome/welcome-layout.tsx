import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { stackOptions } from '@/features/app/stack-options';

export function WelcomeLayout(): ReactNode {
  return <Stack initialRouteName="welcome" screenOptions={stackOptions} />;
}
