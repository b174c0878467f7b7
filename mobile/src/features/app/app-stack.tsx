import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { duration } from '@/theme/motion';
import { color } from '@/theme/tokens';

const PAGE_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  contentStyle: { backgroundColor: color.page },
};

/** A sheet rises from the bottom and cannot be swiped away, so that closing a changed form always asks. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  ...PAGE_OPTIONS,
  animation: 'slide_from_bottom',
  animationDuration: duration.change,
  gestureEnabled: false,
};

const FADE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', animationDuration: duration.change };

/** A stack of pages and sheets. With Reduce Motion each fades in instead of sliding. */
export function AppStack(props: { initialRouteName?: string; children?: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      {...props}
      screenOptions={({ route }) => ({
        ...(route.name.startsWith('(sheets)') ? SHEET_OPTIONS : PAGE_OPTIONS),
        ...(isMotionReduced && FADE_OPTIONS),
      })}
    />
  );
}
