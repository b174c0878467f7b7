import { type Href, router, useNavigation } from 'expo-router';
import { goBack } from '@/components/page/go-back';

export { goBack };

/** The path of a file in `app/`. The route types that `npm run typecheck` generates narrow it from `string`. */
export type RoutePath = Extract<Href, string>;

/** A second tap finds the route already open, and opens no other. */
export function open(pathname: RoutePath, params?: Record<string, string | undefined>): void {
  // `Href` types a filled-in dynamic path only without `params`, although the router accepts both together.
  router.navigate({ pathname, params } as Href);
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
