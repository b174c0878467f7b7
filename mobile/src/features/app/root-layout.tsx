import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useSessionManager } from './context';
import { StoppedScreen } from './stopped-screen';
import { Crash, useFatalErrors } from './crash';
import { LockGate } from '@/features/lock/lock-gate';
import { stackOptions } from './stack-options';
import { DialogHost } from '@/components/overlay/dialog';
import { color } from '@/theme/tokens';
import { ToastHost } from '@/components/overlay/toast';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.page } };

export const ErrorBoundary = Crash;

export function RootLayout(): ReactNode {
  const phone = useSessionManager();
  const { phase, reason } = useStore(phone.state);
  useFatalErrors();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={THEME}>
          <StatusBar style="light" />
          <LockGate>
            {phase === 'unreadable' ? (
              <StoppedScreen
                icon={CircleAlert}
                title="Can’t Open Your Data"
                hint={reason ?? ''}
                action={{ title: 'Try Again', onPress: () => void phone.load() }}
              />
            ) : (
              <Stack screenOptions={stackOptions}>
                <Stack.Protected guard={phase !== 'signedOut'}>
                  <Stack.Screen name="(family)" />
                </Stack.Protected>
                <Stack.Protected guard={phase === 'signedOut'}>
                  <Stack.Screen name="(welcome)" />
                </Stack.Protected>
              </Stack>
            )}
            <ToastHost />
            <DialogHost />
          </LockGate>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
