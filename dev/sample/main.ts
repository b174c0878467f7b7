import { toDay } from '@cleatbook/domain/days';
import { createInviteCode } from './members';
import { createShowcaseFamily } from './showcase';

const url = `http://127.0.0.1:${process.env.PORT || 4000}`;

await fetch(`${url}/health`).catch(() => {
  console.error(`No server answers at ${url}: run "npm run dev" first.`);
  process.exit(1);
});
const { token, recoveryKey } = await createShowcaseFamily(url, Date.now(), toDay(Date.now()));
console.log(`
  Made the Okafor family, with a year of Sam (16) and Mia (9). To open it, tap Join family and enter a code.
  A code works once, within an hour.

  As a parent    ${await createInviteCode(url, token, 'parent')}
  As an athlete  ${await createInviteCode(url, token, 'athlete')}
  Recovery key   ${recoveryKey}
`);
