import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useSessionManager } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { WelcomeScreen } from './welcome-screen';

export function WelcomeRoute(): ReactNode {
  const reason = useStore(useSessionManager().state, (state) => state.reason);
  return (
    <WelcomeScreen
      notice={reason}
      onCreate={() => open('/create')}
      onJoin={() => open('/join')}
      onRecover={() => open('/recover')}
    />
  );
}
