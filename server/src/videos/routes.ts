import type { Context, Subject } from '../context';

export function videoSubject(_context: Context): Subject {
  return { routes() {} };
}
