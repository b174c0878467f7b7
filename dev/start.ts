import { networkInterfaces } from 'node:os';
import { exitWith, serve } from '@cleatbook/server/serve';
import { readSettings } from '@cleatbook/server/settings';
import { createIfMissing, devDatabaseUrl } from './database';
import { bundlePreview, isReachable, runExpo } from './expo';
import { startOutbox } from './outbox';
import { allowPreview } from './preview-access';

const APP_PORT = process.env.APP_PORT ?? '8081';
const EXPO_API_URL = 'https://api.expo.dev/v2/versions/latest';

try {
  // A phone on the same network has to reach the server too.
  const settings = readSettings({
    HOST: '0.0.0.0',
    PUBLIC_URL: `http://localhost:${process.env.PORT || 4000}`,
    SMS_COUNTRIES: 'US,CA,GB,IE,AU,NZ',
    ...process.env,
    DATABASE_URL: devDatabaseUrl(),
  });
  await createIfMissing(settings.DATABASE_URL);
  const { channels, url: outboxUrl } = await startOutbox();
  const server = await serve({ settings, channels, now: Date.now, logTo: process.stdout, extend: allowPreview });

  const isLoopback = ['127.0.0.1', 'localhost'].includes(settings.HOST);
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && address.internal === isLoopback);
  const phoneHost = `${lan?.address ?? 'localhost'}:${APP_PORT}`;
  const previewUrl = `http://localhost:${APP_PORT}/?port=${settings.PORT}`;
  console.log(`
  Browser preview    ${previewUrl}
  Development build  http://${phoneHost}
  Expo Go            exp://${phoneHost}
  Server             http://localhost:${settings.PORT}
  Mail and texts     ${outboxUrl}

  Bundling the browser preview…
`);
  const hostFlag = isLoopback ? '--localhost' : '--lan';
  const expo = runExpo(['start', '--dev-client', '--scheme', 'cleatbook', hostFlag, '--port', APP_PORT], {
    PORT: String(settings.PORT),
    // Offline, Expo CLI is signed out, and Expo Go on an iPhone then refuses the project.
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? ((await isReachable(EXPO_API_URL)) ? '0' : '1'),
    // With no terminal there is nobody to show a QR code or a DevTools window to.
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  });
  bundlePreview(`http://127.0.0.1:${APP_PORT}`).then(
    () => console.log(`\n  The browser preview is ready: ${previewUrl}\n`),
    (error: unknown) => console.error(`\n  The browser preview was not bundled. ${String(error)}\n`),
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => expo.kill(signal));
  expo.once('exit', (code) => void server.http.close().then(() => process.exit(code ?? 0)));
} catch (error) {
  exitWith(error);
}
