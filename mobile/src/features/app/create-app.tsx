import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { SessionManagerContext, ServicesContext } from './context';
import type { Services } from '@/services/services';
import { AppLock } from '@/store/app-lock';
import { SessionManager } from '@/store/session-manager';
import { AppLockContext } from '@/features/lock/lock-gate';
import { preloadRoutes } from './preload-routes';
import { routes } from './routes';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/** The whole app, on the services that an entry point hands in. */
export function createApp(given: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  const phone = new SessionManager(given);
  const appLock = new AppLock(phone, given);
  // On Android a picker, a composer or a share sheet sends the app to the background.
  const services: Services = {
    ...given,
    sharing: appLock.excusing(given.sharing, 'shareText', 'shareFile', 'pickFile'),
    composers: appLock.excusing(given.composers, 'mail', 'text'),
    pdf: appLock.excusing(given.pdf, 'share'),
    clips: appLock.excusing(given.clips, 'pick'),
    reminders: appLock.excusing(given.reminders, 'askPermission'),
  };
  phone.state.subscribe(({ session }, before) => {
    if (session !== before.session) session?.onClose((erase) => (erase ? given.sharing.forgetFiles() : undefined));
  });
  const loading = phone.load();

  return function App(): ReactNode {
    const [hasFonts, fontError] = useFonts(FONTS);
    const [hasData, setHasData] = useState(false);
    const isReady = hasData && (hasFonts || fontError !== null);
    useEffect(() => void loading.then(() => setHasData(true)), []);
    useEffect(() => {
      if (!isReady) return undefined;
      SplashScreen.hide();
      return preloadRoutes();
    }, [isReady]);
    return (
      <ServicesContext value={services}>
        <SessionManagerContext value={phone}>
          <AppLockContext value={appLock}>{isReady && <ExpoRoot context={routes} />}</AppLockContext>
        </SessionManagerContext>
      </ServicesContext>
    );
  };
}
