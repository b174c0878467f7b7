import { router } from 'expo-router';

/** After a link or a reload there may be nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
