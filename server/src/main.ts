import { realChannels } from './messages/real-channels';
import { exitWith, serve } from './serve';
import { readSettings } from './settings';

try {
  const settings = readSettings(process.env);
  await serve({ settings, channels: realChannels(settings), now: Date.now, logTo: process.stdout });
} catch (error) {
  exitWith(error);
}
