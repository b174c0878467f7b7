import { setImmediate } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import { pendingRequests } from './network';

/** The fake time that passes after each action: enough for a transition, a debounce and a sync. */
export const SETTLE_MS = 1000;
/** React runs effects only between steps, and an effect may set the next timer. */
const STEP_COUNT = 5;

async function waitForRequests() {
  do {
    await Promise.allSettled(pendingRequests);
    await setImmediate();
  } while (pendingRequests.size > 0);
}

/** Runs the fake clock forward, with the timers, requests and renders that fall due. */
export async function advanceTime(durationMs: number) {
  const end = Date.now() + durationMs;
  for (let stepsLeft = STEP_COUNT; stepsLeft > 0; stepsLeft--) {
    await act(async () => {
      jest.advanceTimersByTime(Math.round((end - Date.now()) / stepsLeft));
      await waitForRequests();
    });
  }
}

/** Runs `action`, such as a mock's native event, and lets the app react to it. */
export async function perform(action: () => unknown, settleMs = SETTLE_MS) {
  await act(async () => {
    await action();
    await waitForRequests();
  });
  await advanceTime(settleMs);
}

/** Awaits work that yields through zero-delay timers, which the fake clock would otherwise never run. */
export async function runToCompletion<Result>(work: Promise<Result>): Promise<Result> {
  let isPending = true;
  void Promise.allSettled([work]).then(() => {
    isPending = false;
  });
  await act(async () => {
    await waitForRequests();
    while (isPending) {
      jest.advanceTimersByTime(1);
      await waitForRequests();
    }
  });
  return work;
}
