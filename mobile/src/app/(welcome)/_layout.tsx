import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { stackOptions } from '../../shell/stack-options';

export const unstable_settings = { anchor: 'welcome' };

export default function WelcomeLayout(): ReactNode {
  return <Stack initialRouteName="welcome" screenOptions={stackOptions} />;
}
