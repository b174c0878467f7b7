import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { ServicesContext } from '@/services/context';
import { SessionManagerContext } from './context';
import type { Services } from '@/services/services';
import { clearTimeZoneCache } from '@/services/time-zone-cache';
import { AppLock } from '@/store/app-lock';
import { runBackgroundSync } from '@/store/background-sync';
import { SessionManager } from '@/store/session-manager';
import { AppLockContext } from '@/features/lock/lock-gate';
import { FONT_ASSETS } from '@/theme/font-assets';
import { routes } from './routes';
import { startWorkers } from './workers';

/** The whole app, on the services that an entry point hands in. Call it at the top level: it defines the background task. */
export function createApp(given: Services): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  // First, so that every other listener reads the current time zone.
  given.device.onForeground(clearTimeZoneCache);
  const sessionManager = new SessionManager(given);
  given.device.onForeground((isInForeground) => isInForeground && void sessionManager.reloadIfUnreadable());
  const appLock = new AppLock(sessionManager, given);
  // On Android a picker, a composer or a share sheet sends the app to the background.
  const services: Services = {
    ...given,
    sharing: appLock.excusing(given.sharing, 'shareText', 'shareFile', 'shareView', 'pickFile'),
    composers: appLock.excusing(given.composers, 'mail', 'text'),
    pdf: appLock.excusing(given.pdf, 'share', 'mail'),
    clips: appLock.excusing(given.clips, 'pick', 'shareFile', 'requestPhotoAccess'),
    reminders: appLock.excusing(given.reminders, 'askPermission'),
  };
  sessionManager.onSignIn((session) => startWorkers(session, services));
  const loading = sessionManager.load();
  given.backgroundTask.define(() => runBackgroundSync(sessionManager));

  return function App(): ReactNode {
    const [hasFonts, fontError] = useFonts(FONT_ASSETS);
    const [hasData, setHasData] = useState(false);
    const isReady = hasData && (hasFonts || fontError !== null);
    useEffect(() => void loading.then(() => setHasData(true)), []);
    useEffect(() => {
      if (isReady) SplashScreen.hide();
    }, [isReady]);
    return (
      <ServicesContext value={services}>
        <SessionManagerContext value={sessionManager}>
          <AppLockContext value={appLock}>{isReady && <ExpoRoot context={routes} />}</AppLockContext>
        </SessionManagerContext>
      </ServicesContext>
    );
  };
}
