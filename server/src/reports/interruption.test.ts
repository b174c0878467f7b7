import type { Client } from '@cleatbook/test/support/client';
import { record } from '@cleatbook/test/support/records';
import {
  createScheduledFamily,
  findLinkPath,
  listMailTexts,
  NEXT_SUNDAY,
  openLink,
  RIVERA,
  runTick,
  server,
  setTime,
  setUpReportServer,
  smtp,
  SUNDAY,
} from '@cleatbook/test/support/report-server';
import { describe, expect, test } from 'vitest';
import type { Mail } from '../messages/channels';
import { queueWeeklyReport } from './queue';
import { createSender } from './send';

const AFTER_TIMEOUT = '2027-03-14T22:31Z';
const FIRST_REPORT = expect.stringMatching(/Mar 8 to 14, 2027\n\nWorkouts\n- Easy Run, 30 min\n\nFrom/);
const SECOND_REPORT = expect.stringMatching(/2027\n\nWorkouts\n- Swim, 30 min\n\nFrom/);

setUpReportServer();

/** Starts Sunday's send on a channel that never returns, which leaves the database as a killed process does. */
async function interruptSend(prepare?: (family: Client) => Promise<unknown>) {
  const scheduled = await createScheduledFamily();
  await prepare?.(scheduled.family);
  const { context } = server;
  setTime(SUNDAY);
  await context.write(scheduled.family.familyId, (write) => queueWeeklyReport(write, 'sam'));
  const { rows } = await context.pool.query('select id from report_messages');
  const mail = await new Promise<Mail>((resolve) => {
    const send = (message: Mail) => new Promise<void>(() => resolve(message));
    void createSender({ ...context, channels: { mail: { send } } })(rows[0].id);
  });
  await scheduled.family.push(record('workout', { title: 'Swim', date: '2027-03-14' }));
  return { ...scheduled, mail };
}

describe('a report whose process died in the middle of the send', () => {
  test('is not sent again while that process may be alive', async () => {
    await interruptSend();
    await runTick('2027-03-14T22:29Z');
    expect(listMailTexts()).toEqual([]);
  });

  test('is completed with the same Message-ID', async () => {
    const { mail } = await interruptSend();
    await runTick(AFTER_TIMEOUT);
    expect(smtp.received.map((received) => received.mail.messageId)).toEqual([mail.messageId]);
  });

  test('omits what a parent has stopped sharing since', async () => {
    const setSharing = async (family: Client, sharesTimeOff: boolean, updatedAt: string) => {
      const schedule = (await family.pullAll()).find(({ recordType }) => recordType === 'reportSchedule')!;
      await family.push({ ...schedule, stamps: undefined, sharesTimeOff, updatedAt });
    };
    const { family, mail } = await interruptSend(async (client) => {
      await client.push(record('timeOff'));
      await setSharing(client, true, '2027-03-14T21:00:00.000Z');
    });
    await setSharing(family, false, '2027-03-14T22:10:00.000Z');
    for (const time of [AFTER_TIMEOUT, '2027-03-14T22:32Z']) await runTick(time);
    expect(mail.text).toContain('Time off');
    expect(listMailTexts()).toEqual([expect.stringContaining('Easy Run')]);
    expect(listMailTexts().join()).not.toContain('Time off');
  });

  test('has none of its entries repeated in the next report', async () => {
    await interruptSend();
    for (const time of [AFTER_TIMEOUT, NEXT_SUNDAY]) await runTick(time);
    expect(listMailTexts()).toEqual([FIRST_REPORT, SECOND_REPORT]);
  });

  test('goes before the next report after a week of downtime', async () => {
    await interruptSend();
    await runTick(NEXT_SUNDAY);
    expect(listMailTexts()).toEqual([FIRST_REPORT, SECOND_REPORT]);
  });

  test('goes before a report that Send now queued meanwhile', async () => {
    const { sendNow } = await interruptSend();
    await sendNow();
    await runTick(AFTER_TIMEOUT);
    expect(listMailTexts()).toEqual([FIRST_REPORT, SECOND_REPORT]);
  });

  test('stays the same while the mail server is busy', async () => {
    await interruptSend();
    smtp.refusals.set(RIVERA, 451);
    await runTick(AFTER_TIMEOUT);
    smtp.refusals.clear();
    await runTick(NEXT_SUNDAY);
    expect(listMailTexts()).toEqual([FIRST_REPORT, SECOND_REPORT]);
  });

  test('has its entries in the next report if the mail server refuses it', async () => {
    await interruptSend();
    smtp.refusals.set(RIVERA, 550);
    await runTick(AFTER_TIMEOUT);
    smtp.refusals.clear();
    await runTick(NEXT_SUNDAY);
    expect(listMailTexts()).toEqual([expect.stringMatching(/Easy Run.*Swim/s)]);
  });

  test('is not completed after the coach has stopped the reports', async () => {
    const { mail } = await interruptSend();
    await openLink('POST', findLinkPath(mail.text));
    await runTick(AFTER_TIMEOUT);
    expect(listMailTexts()).toEqual([]);
  });

  test('is shown as a failure in place of a second send once the schedule is off', async () => {
    const { putSettings, readSchedule } = await interruptSend();
    await putSettings({ enabled: false });
    await runTick(AFTER_TIMEOUT);
    expect([listMailTexts(), (await readSchedule()).lastError]).toEqual([
      [],
      expect.stringMatching(/may not have arrived\.$/),
    ]);
  });
});
