import { router, useNavigation } from 'expo-router';
import { goBack } from '@/components/page/go-back';

export { goBack };

/** A second tap finds the route already open, and opens no other. */
export function open(pathname: string, params?: Record<string, string | undefined>): void {
  router.navigate({ pathname, params });
}

/** Like `goBack`, but skips the router's action queue, so that a saved form unmounts without rendering once more. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : goBack());
}

export function goHome(): void {
  router.dismissTo('/');
}

/** For a form whose save signs the phone in or out, which changes the screen by itself. */
export function stay(): void {}
