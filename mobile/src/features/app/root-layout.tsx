import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { SessionContext, useSessionManager } from './context';
import { StoppedScreen } from './stopped-screen';
import { Crash, useFatalErrors } from './crash';
import { RevokedScreen } from '@/features/family/revoked-screen';
import { LockGate } from '@/features/lock/lock-gate';
import { AppStack } from './app-stack';
import { cancelDialogs } from '@/components/overlay/dialog';
import { OverlayHost } from '@/components/overlay/overlay-host';
import { color } from '@/theme/tokens';
import { storeRootSize } from '@/theme/window-size';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.page } };

export const ErrorBoundary = Crash;

export function RootLayout(): ReactNode {
  const sessionManager = useSessionManager();
  const { phase, reason, session } = useStore(sessionManager.state);
  // An overlay unmounts one render after the screen that opened it, so it still needs the session on sign-out.
  const previousSession = useDeferredValue(session);
  // A dialog can name a child, and its answer acts on the session, so none outlives a sign-out.
  useEffect(() => (session ? cancelDialogs : undefined), [session]);
  useFatalErrors();
  return (
    <GestureHandlerRootView onLayout={storeRootSize}>
      <KeyboardProvider>
        <ThemeProvider value={THEME}>
          <StatusBar style="light" />
          <LockGate>
            <SessionContext value={session ?? previousSession}>
              <OverlayHost>
                {phase === 'revoked' && <RevokedScreen reason={reason ?? ''} />}
                {phase === 'unreadable' && (
                  <StoppedScreen
                    icon={CircleAlert}
                    title="Can’t open your data"
                    hint={reason ?? ''}
                    action={{ title: 'Try again', onPress: () => void sessionManager.load() }}
                  />
                )}
                {phase !== 'revoked' && phase !== 'unreadable' && (
                  <AppStack>
                    <Stack.Protected guard={phase !== 'signedOut'}>
                      <Stack.Screen name="(family)" />
                    </Stack.Protected>
                    <Stack.Protected guard={phase === 'signedOut'}>
                      <Stack.Screen name="(welcome)" />
                    </Stack.Protected>
                  </AppStack>
                )}
              </OverlayHost>
            </SessionContext>
          </LockGate>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
