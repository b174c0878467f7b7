import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { usePhone } from '../../hooks/context';
import { open } from '../../hooks/navigation';
import { WelcomeScreen } from '../../screens/welcome/WelcomeScreen';

export default function WelcomeRoute(): ReactNode {
  const reason = useStore(usePhone().state, (state) => state.reason);
  return (
    <WelcomeScreen
      notice={reason}
      onCreate={() => open('/create')}
      onJoin={() => open('/join')}
      onRecover={() => open('/recover')}
    />
  );
}
