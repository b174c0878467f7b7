import { HttpError } from '../http/errors';
import { defineWorkerTask } from '../lib/worker-task';
import type { CalendarErrorCode } from './errors';
import { readCalendar, type Reading, type ReadOptions } from './reader';

export type ReadRequest = [text: string, options: ReadOptions];
/** An `HttpError` would lose its class on the way out of the thread, so only its code travels. */
export type ReadReply = Reading | CalendarErrorCode;

export default defineWorkerTask((request: ReadRequest): ReadReply => {
  try {
    return readCalendar(...request);
  } catch (error) {
    return error instanceof HttpError ? (error.code as CalendarErrorCode) : 'damagedCalendar';
  }
});
