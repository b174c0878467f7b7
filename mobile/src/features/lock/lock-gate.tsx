import Lock from 'lucide-react-native/icons/lock';
import { createContext, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { StoppedScreen } from '@/features/app/stopped-screen';
import { useProvided, useServices } from '@/services/context';
import type { AppLock } from '@/store/app-lock';
import { AreOverlaysHiddenContext } from '@/components/overlay/overlay-host';
import { layout } from '@/theme/tokens';

export const AppLockContext = createContext<AppLock | undefined>(undefined);

/** What lies beneath the lock stays mounted, so that a half-written note is still there afterwards. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const appLock = useProvided(AppLockContext);
  const { lock } = useServices();
  const { isEnabled, isLocked } = useStore(appLock.state);
  // The protection belongs to a window, and each new Android activity mounts this again.
  useEffect(() => (isEnabled ? lock.hideInAppSwitcher() : undefined), [isEnabled, lock]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={[layout.fill, isLocked && styles.hidden]}>
        <AreOverlaysHiddenContext value={isLocked}>{children}</AreOverlaysHiddenContext>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <StoppedScreen
            icon={Lock}
            title="Locked"
            hint="Use your face, fingerprint or passcode."
            action={{ title: 'Unlock', onPress: () => void appLock.unlock() }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
