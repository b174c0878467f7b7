import { toDay } from '@cleatbook/domain/days';
import { invite } from '@cleatbook/domain/family/entry';
import { exitWith } from '@cleatbook/server/serve';
import { SetupError } from '@cleatbook/server/settings';
import { createSampleFamily, post } from './family';
import { YEAR_RECORD_COUNT } from './records';

const url = `http://127.0.0.1:${process.env.PORT ?? 4000}`;

await fetch(`${url}/health`).catch(() =>
  exitWith(new SetupError(`No server answers at ${url}: run "npm run dev" first.`)),
);
const { token, records } = await createSampleFamily(url, {
  seed: Date.now(),
  today: toDay(Date.now()),
  count: YEAR_RECORD_COUNT,
});
const { inviteCode } = invite.parse(await post(`${url}/families/invites`, { role: 'parent' }, token));
console.log(
  `Made a family with two athletes and ${records.length} records. To join it as a parent, tap Join family and enter ${inviteCode}.`,
);
