import { shiftDay, toDay } from '@cleatbook/domain/days';
import { getTimeline } from '@cleatbook/domain/sideline/logs';
import { MAX_CLOCK_OFFSET_SEC } from '@cleatbook/domain/sideline/records';
import { CLOCK_OFFSET_SEC } from '@/store/settings/sideline';
import { getSteadyTime } from '@/store/steady-clock';
import { isOwnLog } from './scorer';
import type { SidelineContext } from './sideline-actions';

/** The `Date` header has whole seconds, and a server may cache it. */
const TOLERANCE_MS = 3000;

function saveOffset({ session, device }: SidelineContext, clockOffsetSec: number): void {
  const { recordSet } = session.recordStore;
  const yesterday = shiftDay(toDay(device.now()), -1);
  session.settings.set(CLOCK_OFFSET_SEC, clockOffsetSec);
  const liveLogs = recordSet
    .list('gameLog')
    .filter(
      (log) =>
        log.date >= yesterday && isOwnLog(session.settings, log) && getTimeline(recordSet, log).phase !== 'finished',
    );
  for (const log of liveLogs) session.records.save('gameLog', log.id, { clockOffsetSec });
}

/**
 * Measures the steady clock against the `Date` header of the server's responses, and publishes the offset in the logs
 * that it keeps. Two phones whose clocks differ then show the same game clock.
 */
export function startClockWorker(context: SidelineContext): void {
  const { session, device } = context;
  const { request, response } = session.http.interceptors;
  const startTimes = new WeakMap<object, number>();
  const requestInterceptorId = request.use((config) => {
    startTimes.set(config, getSteadyTime(session, device));
    return config;
  });
  const responseInterceptorId = response.use((reply) => {
    const serverTime = Date.parse(String(reply.headers.date));
    const endTime = getSteadyTime(session, device);
    const startTime = startTimes.get(reply.config) ?? endTime;
    // The header was written at some time during the request, which is long if the app was suspended meanwhile.
    const expectedTime = serverTime - session.settings.get(CLOCK_OFFSET_SEC) * 1000;
    const hasChanged = expectedTime < startTime - TOLERANCE_MS || expectedTime > endTime + TOLERANCE_MS;
    const offsetSec = Math.round((serverTime - endTime) / 1000);
    if (hasChanged && Math.abs(offsetSec) <= MAX_CLOCK_OFFSET_SEC) saveOffset(context, offsetSec);
    return reply;
  });
  session.onClose(() => {
    request.eject(requestInterceptorId);
    response.eject(responseInterceptorId);
  });
}
