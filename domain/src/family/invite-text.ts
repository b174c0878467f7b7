import type { Role } from './records';

/** Nothing that a user typed goes into an invite, so it cannot carry anyone's own message. */
export function inviteText(code: string, role: Role): string {
  const as = role === 'parent' ? 'a parent' : 'an athlete';
  return `Join your family on Cleatbook as ${as}. Open the app, tap Join Family and enter ${code}. The code works once, for an hour.`;
}
