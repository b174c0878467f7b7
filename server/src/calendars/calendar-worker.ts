import { HttpError } from '../http/refusal';
import { workInThread } from '../threads';
import type { CalendarProblem } from './problems';
import { type Range, readCalendar, type Reading } from './reader';

export type ReadRequest = [text: string, range: Range];
/** A refusal would lose its class on the way out of the thread, so only its code travels. */
export type ReadReply = Reading | CalendarProblem;

workInThread((request: ReadRequest): ReadReply => {
  try {
    return readCalendar(...request);
  } catch (error) {
    return error instanceof HttpError ? (error.code as CalendarProblem) : 'damagedCalendar';
  }
});
