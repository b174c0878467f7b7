import Lock from 'lucide-react-native/icons/lock';
import { createContext, type ReactNode, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useProvided } from '../hooks/context';
import { StoppedScreen } from '../screens/welcome/StoppedScreen';
import type { AppLock } from '../state/app-lock';
import { PanelsHidden } from '../ui/Panel';
import { layout } from '../ui/theme';

export const AppLockContext = createContext<AppLock | undefined>(undefined);

/** What lies beneath the lock stays mounted, so that a half-written note is still there afterwards. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const appLock = useProvided(AppLockContext);
  const { isLocked } = useStore(appLock.state);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);
  return (
    <>
      <View collapsable={false} aria-hidden={isLocked} style={[layout.fill, isLocked && styles.hidden]}>
        <PanelsHidden value={isLocked}>{children}</PanelsHidden>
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
