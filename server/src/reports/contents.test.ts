import { shiftDay } from '@cleatbook/domain/days';
import { RecordSet } from '@cleatbook/domain/records/record-set';
import { listRecipients } from '@cleatbook/domain/reports/recipients';
import { formatReportText } from '@cleatbook/domain/reports/text';
import { buildWeeklyReport } from '@cleatbook/domain/reports/weekly';
import { addMember, type Client, createFamily } from '@cleatbook/test/support/client';
import { record } from '@cleatbook/test/support/records';
import { loggedEntries, REPORT_DAY, REPORT_FAMILY, sharingChoices } from '@cleatbook/test/support/report-family';
import {
  CHEN,
  createScheduledFamily,
  listMailRecipients,
  listMailTexts,
  NEXT_SUNDAY,
  runTick,
  server,
  setTime,
  setUpReportServer,
  smtp,
  startSecondServer,
  SUNDAY,
} from '@cleatbook/test/support/report-server';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readReportRecords } from './read';

const THIRD_SUNDAY = '2027-03-28T22:00Z';

setUpReportServer();

const countMailsWith = (text: string) => listMailTexts().filter((mail) => mail.includes(text)).length;

describe('each entry is reported once', () => {
  test.each([
    ['Saturday’s game that is reviewed on Monday', '2027-03-15T20:00:00Z'],
    ['a review that an offline phone wrote before the send', '2027-03-13T20:00:00Z'],
  ])('%s is in the next report', async (_, updatedAt) => {
    const { family } = await createScheduledFamily();
    await runTick(SUNDAY);
    await family.push(record('gameReview', { date: '2027-03-13', updatedAt }));
    for (const time of [NEXT_SUNDAY, THIRD_SUNDAY]) await runTick(time);
    expect(listMailTexts()).toEqual([
      expect.stringContaining('Easy Run'),
      expect.stringMatching(/Mar 13 to 21, 2027\n\nGames\n- Mar 13, vs Northside/),
    ]);
  });

  test('a late entry of an empty first week is in the next report', async () => {
    setTime('2027-03-16T12:00Z');
    const { family } = await createScheduledFamily();
    await runTick(NEXT_SUNDAY);
    await family.push(record('gameReview', { date: '2027-03-20' }));
    await runTick(THIRD_SUNDAY);
    expect(listMailTexts()).toEqual([expect.stringContaining('vs Northside')]);
  });

  test('a Sunday game is not repeated after an edit', async () => {
    const { family, logWorkout } = await createScheduledFamily();
    const game = record('gameReview', { date: '2027-03-14' });
    await family.push(game);
    await runTick(SUNDAY);
    await family.push({ ...game, goals: 2, updatedAt: '2027-03-14T23:00:00Z' });
    await logWorkout('2027-03-14');
    await runTick(NEXT_SUNDAY);
    expect([listMailTexts().length, countMailsWith('vs Northside')]).toEqual([2, 1]);
  });

  test('what Send now sent is not repeated on Sunday', async () => {
    const { sendNow } = await createScheduledFamily();
    await sendNow();
    await runTick(SUNDAY);
    expect(countMailsWith('Easy Run')).toBe(1);
  });

  test('a second rating on the send day starts from the level that was reported', async () => {
    const { family } = await createScheduledFamily();
    await family.push(
      record('skillRating', { stars: 2, ratedAt: '2027-01-01' }),
      record('skillRating', { ratedAt: REPORT_DAY }),
    );
    await runTick(SUNDAY);
    await family.push(record('skillRating', { stars: 4, ratedAt: REPORT_DAY, updatedAt: '2027-03-14T23:00:00Z' }));
    await runTick(NEXT_SUNDAY);
    expect(listMailTexts()[1]).toContain('Close control, 3 to 4 stars');
  });

  test('a question goes with one report', async () => {
    const { logWorkout } = await createScheduledFamily({ question: 'What should Sam work on?' });
    await logWorkout('2027-03-17');
    for (const time of [SUNDAY, NEXT_SUNDAY]) await runTick(time);
    expect([listMailTexts().length, countMailsWith('Question: What should Sam work on?')]).toEqual([2, 1]);
  });
});

test('a week with only an unmoved goal sends nothing', async () => {
  const { family } = await createScheduledFamily();
  await family.push(record('goal'));
  for (const time of [SUNDAY, NEXT_SUNDAY]) await runTick(time);
  expect(listMailTexts()).toEqual([expect.stringContaining('- Personal goal, 0%')]);
});

test('a futsal game goes to the futsal coach alone', async () => {
  const { family } = await createScheduledFamily({ coaches: [{}, { email: CHEN, teamId: 'futsal' }] });
  await family.push(record('team', { id: 'futsal' }), record('gameReview', { teamId: 'futsal' }));
  await runTick(SUNDAY);
  const mailsWithGame = smtp.received.filter(({ mail }) => mail.text.includes('Northside'));
  expect(mailsWithGame.map(({ recipients }) => recipients)).toEqual([[CHEN]]);
});

test('a coach of two teams gets one mail with the games of both', async () => {
  const { family } = await createScheduledFamily({ coaches: [{ email: CHEN }, { email: CHEN, teamId: 'futsal' }] });
  const futsalGame = record('gameReview', { teamId: 'futsal', opponent: 'Hall Stars', date: '2027-03-11' });
  await family.push(record('team', { id: 'futsal' }), record('gameReview'), futsalGame);
  await runTick(SUNDAY);
  expect(listMailTexts()).toEqual([expect.stringMatching(/Hall Stars.*Northside/s)]);
});

test.for([
  ['a deleted team', [record('gameReview', { teamId: 'futsal' })]],
  ['a new club', [record('team', { clubSince: '2027-03-01' }), record('gameReview')]],
] as const)('the game of %s does not go to the first club’s coach', async ([, records]) => {
  const { family } = await createScheduledFamily();
  await family.push(record('workout'), ...records);
  await runTick(SUNDAY);
  expect(listMailTexts()).toEqual([expect.not.stringContaining('Northside')]);
});

test('an unticked coach gets no report although a newer list has them', async () => {
  const { family, contacts } = await createScheduledFamily();
  await family.push({ ...contacts[0]!, isUnticked: true, updatedAt: '2027-03-09T12:00:00.000Z' });
  await runTick(SUNDAY);
  expect(listMailTexts()).toEqual([]);
});

test('a PUT without stamps ticks an unticked coach again', async () => {
  await createScheduledFamily({ coaches: [{ isUnticked: true }] });
  await runTick(SUNDAY);
  expect(listMailTexts()).toHaveLength(1);
});

test('Send now can be limited to one coach', async () => {
  const { contacts, sendNow } = await createScheduledFamily({ coaches: [{}, { email: CHEN }] });
  await sendNow({ coachIds: [contacts[1]!.id] });
  expect(listMailRecipients()).toEqual([CHEN]);
});

test('an athlete cannot put coming games on a new profile', async () => {
  const { family } = await createScheduledFamily();
  const athlete = await addMember(server, family, 'athlete');
  const { rejected } = await athlete.push(record('playerProfile', { eventIds: ['game'] }));
  expect(rejected).toMatchObject([{ reason: 'Only a parent can change this.' }]);
});

describe('the server’s read', () => {
  test('has no note, sibling or old entry', async () => {
    const { family } = await createScheduledFamily();
    await family.push(
      record('gameReview', { reflection: 'Secret' }),
      record('gameReview', { opponent: 'Secret', date: '2026-10-01' }),
      record('event', { title: 'Secret' }),
      record('athlete', { id: 'mia', name: 'Secret' }),
      record('workout', { athleteId: 'mia', title: 'Secret' }),
    );
    const recordSet = await readReportRecords(server.context.pool, {
      familyId: family.familyId,
      athleteId: 'sam',
      day: REPORT_DAY,
    });
    expect(recordSet.list('gameReview')).toHaveLength(1);
    expect(JSON.stringify(recordSet.listStored())).not.toContain('Secret');
  });

  test('past its limit gives an error in place of a report', async () => {
    const { family, readSchedule } = await createScheduledFamily();
    await server.context.pool.query(
      `insert into workouts (family_id, id, cursor, updated_at, updated_by, deleted, athlete_id, title, date)
       select $1, 'copy' || number, 0, now(), 'server', false, 'sam', 'Run', '2027-03-10' from generate_series(1, 25000) number`,
      [family.familyId],
    );
    await runTick(SUNDAY);
    expect([listMailRecipients(), (await readSchedule()).lastError]).toEqual([
      [],
      expect.stringContaining('more stored than a report'),
    ]);
  });
});

/** Builds the previews as a phone does, from every record that it has pulled. */
async function buildPhonePreviews(family: Client, day: string) {
  const recordSet = RecordSet.empty.with(await family.pullAll());
  const athlete = recordSet.get('athlete', 'sam')!;
  const entries = listRecipients(recordSet, 'sam').flatMap((recipient) => {
    const { report } = buildWeeklyReport(recordSet, athlete, recipient, day);
    return report ? [[recipient.address, formatReportText(report)]] : [];
  });
  return Object.fromEntries(entries);
}

test('the server’s report equals the phone’s preview, week after week', async () => {
  const sentTexts = new Map<string, string>();
  const sender = await startSecondServer({
    channels: {
      mail: { send: async ({ to, text }) => void sentTexts.set(to, text.split('\n\nA parent added you')[0]!) },
    },
  });
  const weeks = fc.array(loggedEntries, { minLength: 3, maxLength: 3 });
  // After earlier reports, entries that are two months old count as late.
  const earlierDays = fc.constantFrom([], ['2027-01-10', '2027-02-07']);
  const property = fc.asyncProperty(weeks, sharingChoices, earlierDays, async (weeklyEntries, choices, days) => {
    setTime('2027-01-04T12:00Z');
    await server.context.pool.query('delete from spaces; delete from rate_limits');
    const family = await createFamily(server, { unit: 'mi' });
    await family.push(
      ...REPORT_FAMILY,
      record('reportSchedule', {
        ...choices,
        enabled: true,
        recipientIds: ['club', 'futsal'],
        question: 'Any advice?',
      }),
    );
    for (const day of days) await runTick(`${day}T23:30Z`, [sender]);
    for (const [index, entries] of weeklyEntries.entries()) {
      const day = shiftDay(REPORT_DAY, 7 * (index - 1));
      expect((await family.push(...entries)).rejected).toEqual([]);
      const previews = await buildPhonePreviews(family, day);
      sentTexts.clear();
      await runTick(`${day}T23:30Z`, [sender]);
      expect(Object.fromEntries(sentTexts)).toEqual(previews);
    }
  });
  await fc.assert(property, { numRuns: 12, seed: 22, endOnFailure: true });
});
