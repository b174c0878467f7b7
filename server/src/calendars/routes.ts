import type { Context, Subject } from '../context';

export function calendarSubject(_context: Context): Subject {
  return { routes() {} };
}
