import type { NativeStackNavigationOptions } from 'expo-router';
import { color, MOTION_MS } from '@/theme/tokens';

const PAGE: NativeStackNavigationOptions = { headerShown: false, contentStyle: { backgroundColor: color.page } };

/** A sheet rises from the bottom and cannot be swiped away, so that closing a changed form always asks. */
const SHEET: NativeStackNavigationOptions = {
  ...PAGE,
  animation: 'slide_from_bottom',
  animationDuration: MOTION_MS,
  gestureEnabled: false,
};

export function stackOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  return route.name.startsWith('(sheets)') ? SHEET : PAGE;
}
