import type { Context, Subject } from '../context';

export function reportSubject(_context: Context): Subject {
  return { routes() {} };
}
