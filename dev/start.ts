import { networkInterfaces } from 'node:os';
import { exitWith, serve } from '@cleatbook/server/serve';
import { readSettings } from '@cleatbook/server/settings';
import { createIfMissing, devDatabaseUrl } from './database';
import { runExpo } from './expo';
import { startOutbox } from './outbox';
import { allowPreview } from './preview-access';

const APP_PORT = process.env.APP_PORT ?? '8081';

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

  const lan = Object.values(networkInterfaces())
    .flat()
    .find((face) => face?.family === 'IPv4' && !face.internal);
  console.log(`
  Browser preview  http://localhost:${APP_PORT}/?port=${settings.PORT}
  Phone (Expo Go)  exp://${lan?.address ?? 'localhost'}:${APP_PORT}
  Server           http://localhost:${settings.PORT}
  Mail and texts   ${outboxUrl}
`);
  // With no terminal there is nobody to show a QR code or a DevTools window to.
  const expo = runExpo(['start', '--port', APP_PORT], {
    PORT: String(settings.PORT),
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => expo.kill(signal));
  expo.once('exit', (code) => void server.http.close().then(() => process.exit(code ?? 0)));
} catch (error) {
  exitWith(error);
}
