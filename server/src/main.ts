import { exitWith, serve } from './serve';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  await serve({ settings, channels: {}, now: Date.now, logTo: process.stdout });
} catch (error) {
  exitWith(error);
}
