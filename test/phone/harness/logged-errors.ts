import { advanceTime } from './time';

/** React logs each error that a boundary catches, which would otherwise fail the flow. */
export async function ignoreLoggedErrors(action: () => Promise<unknown>) {
  const logError = console.error;
  console.error = () => {};
  try {
    await action();
    await advanceTime(1000);
  } finally {
    console.error = logError;
  }
}
