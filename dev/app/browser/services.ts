import { beeper } from '@cleatbook/mobile/src/services/phone/beeper';
import { createDevice } from '@cleatbook/mobile/src/services/phone/device';
import { wakeLock } from '@cleatbook/mobile/src/services/phone/wake-lock';
import type { Services } from '@cleatbook/mobile/src/services/services';
import { uptimeStandIn } from '../uptime';
import { backgroundTask } from './background-task';
import { dateTimePicker } from './date-time-picker';
import { reminders } from './reminders';
import { lock } from './lock';
import { clips } from './clips';
import { links } from './links';
import { composers } from './composers';
import { pdf } from './pdf';
import { sharing } from './sharing';
import { storage, tokenStore } from './storage';

/** The server is on the page's own host. `?port=` names its port once, and the browser remembers it. */
function findServer(): string {
  const port = new URLSearchParams(location.search).get('port');
  if (port && /^\d+$/.test(port)) localStorage.setItem('serverPort', port);
  return `${location.protocol}//${location.hostname}:${localStorage.getItem('serverPort') ?? 4000}`;
}

export const browserServices: Services = {
  serverUrl: findServer(),
  storage,
  tokenStore,
  device: createDevice(uptimeStandIn),
  sharing,
  pdf,
  beeper,
  wakeLock,
  composers,
  links,
  clips,
  lock,
  reminders,
  backgroundTask,
  dateTimePicker,
};
