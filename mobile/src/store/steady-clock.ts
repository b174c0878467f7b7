import type { Device } from '@/services/device';
import type { SettingReader } from './local-settings';
import type { Session } from './session';
import { CLOCK_ANCHOR, type ClockAnchor } from './settings/clock';

/** No game or timer lasts this long with the app out of view. */
const RESET_AFTER_MS = 6 * 3_600_000;

/** A restart resets the uptime, so the time across one can be read only from the phone's clock. */
function getTimeSince(anchor: ClockAnchor, device: Device): number {
  const phoneElapsedMs = device.now() - anchor.phoneTime;
  const uptimeMs = device.getUptimeMs();
  const mayHaveRestarted = uptimeMs < anchor.uptimeMs || uptimeMs <= phoneElapsedMs;
  return mayHaveRestarted ? phoneElapsedMs : uptimeMs - anchor.uptimeMs;
}

/** Epoch milliseconds that do not jump when the phone's clock is set. Use it for durations, and never for a date. */
export function getSteadyTime({ settings }: Session, device: Device): number {
  const anchor = settings.get(CLOCK_ANCHOR);
  return anchor ? anchor.steadyTime + getTimeSince(anchor, device) : device.now();
}

/** Converts `phoneTime` by the clocks' difference when the app last entered or left the foreground. */
export function toSteadyTime(getSetting: SettingReader, phoneTime: number): number {
  const anchor = getSetting(CLOCK_ANCHOR);
  return anchor ? phoneTime + anchor.steadyTime - anchor.phoneTime : phoneTime;
}

/** Keeps the anchor recent. After a long absence it sets the steady clock to the phone's, so they do not drift apart. */
export function startSteadyClock(session: Session, device: Device): void {
  const { settings } = session;
  const saveAnchor = (isInForeground: boolean): void => {
    const anchor = settings.get(CLOCK_ANCHOR);
    const shouldReset = isInForeground && anchor && getTimeSince(anchor, device) > RESET_AFTER_MS;
    const steadyTime = shouldReset ? device.now() : getSteadyTime(session, device);
    settings.set(CLOCK_ANCHOR, { steadyTime, phoneTime: device.now(), uptimeMs: device.getUptimeMs() });
  };
  session.onClose(device.onForeground(saveAnchor));
  if (device.isInForeground()) saveAnchor(true);
}
