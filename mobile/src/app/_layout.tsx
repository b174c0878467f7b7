import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { usePhone } from '../hooks/context';
import { StoppedScreen } from '../screens/welcome/StoppedScreen';
import { Crash, useFatalErrors } from '../shell/Crash';
import { LockGate } from '../shell/LockGate';
import { stackOptions } from '../shell/stack-options';
import { DialogHost } from '../ui/Dialog';
import { color } from '../ui/theme';
import { ToastHost } from '../ui/Toast';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.page } };

export const ErrorBoundary = Crash;

export default function RootLayout(): ReactNode {
  const phone = usePhone();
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
