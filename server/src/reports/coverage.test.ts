import { shiftDay } from '@cleatbook/domain/days';
import { deletionOf, record } from '@cleatbook/test/support/records';
import {
  CHEN,
  createScheduledFamily,
  listMailTexts,
  NEXT_SUNDAY,
  RIVERA,
  runTick,
  setUpReportServer,
  smtp,
  SUNDAY,
} from '@cleatbook/test/support/report-server';
import { expect, test } from 'vitest';

setUpReportServer();

const listRecipientsWith = (text: string) =>
  smtp.received.filter(({ mail }) => mail.text.includes(text)).flatMap(({ recipients }) => recipients);

/** Week 0 is `SUNDAY`. */
async function runWeeks(firstWeek: number, lastWeek = firstWeek) {
  for (let week = firstWeek; week <= lastWeek; week++) await runTick(`${shiftDay('2027-03-14', 7 * week)}T22:00Z`);
}

test('a game that is moved to another team after a report reaches that team’s coach', async () => {
  const { family } = await createScheduledFamily({ coaches: [{}, { email: CHEN, teamId: 'futsal' }] });
  const game = record('gameReview');
  await family.push(record('team', { id: 'futsal' }), game);
  await runWeeks(0);
  await family.push({ ...game, teamId: 'futsal', updatedAt: SUNDAY });
  await runWeeks(1, 2);
  expect(listRecipientsWith('vs Northside')).toEqual([RIVERA, CHEN]);
});

test('a game that is reviewed ten weeks late is in the next report', async () => {
  const { family } = await createScheduledFamily();
  await runWeeks(0, 9);
  await family.push(record('gameReview', { date: '2027-03-13' }));
  await runWeeks(10, 11);
  expect(listMailTexts().slice(1)).toEqual([expect.stringMatching(/2027\n\nGames\n- Mar 13, vs Northside/)]);
});

test('a coach of two teams gets no entry again when one of the two contacts is deleted', async () => {
  const { family, contacts, sendNow } = await createScheduledFamily({ coaches: [{ teamId: 'futsal' }, {}] });
  await runTick(SUNDAY);
  await family.push(deletionOf(contacts[0]!, NEXT_SUNDAY));
  expect(await sendNow()).toEqual({ queued: 0 });
});
