import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { usePhone } from '../hooks/context';
import { UnreadableScreen } from '../screens/welcome/UnreadableScreen';
import { stackOptions } from '../shell/stack-options';
import { DialogHost } from '../ui/Dialog';
import { color } from '../ui/theme';
import { ToastHost } from '../ui/Toast';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: color.page } };

export default function RootLayout(): ReactNode {
  const phone = usePhone();
  const { phase, reason } = useStore(phone.state);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={THEME}>
          <StatusBar style="light" />
          {phase === 'unreadable' ? (
            <UnreadableScreen reason={reason ?? ''} onRetry={() => void phone.load()} />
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
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
