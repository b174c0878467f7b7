import { deletionOf, record } from '@cleatbook/test/support/records';
import {
  CHEN,
  createScheduledFamily,
  findLinkPath,
  gateway,
  listMailRecipients,
  listMailTexts,
  openLink,
  PHONE,
  RIVERA,
  runTick,
  SCHEDULE_PATH,
  server,
  setTime,
  setUpReportServer,
  smtp,
  SUNDAY,
} from '@cleatbook/test/support/report-server';
import { describe, expect, test } from 'vitest';

setUpReportServer();

describe('a coach’s stop link', () => {
  async function sendFirstReport() {
    const scheduled = await createScheduledFamily({ coaches: [{ phone: PHONE }] });
    await scheduled.sendNow();
    await scheduled.logWorkout();
    return { ...scheduled, coach: scheduled.contacts[0]!, path: findLinkPath(listMailTexts()[0]) };
  }

  test('only asks on GET', async () => {
    const { path, sendNow } = await sendFirstReport();
    expect((await openLink('GET', path)).body).toContain('Stop these reports?');
    expect(await sendNow()).toEqual({ queued: 2 });
  });

  test('in a mail stops the texts too', async () => {
    const { family, coach, path, sendNow } = await sendFirstReport();
    await openLink('POST', path);
    expect(await family.find('coachContact', coach.id)).toMatchObject({ emailStopped: true, phoneStopped: true });
    expect(await sendNow()).toEqual({ queued: 0 });
  });

  test('holds after the stopped address is removed from the contact', async () => {
    const { family, coach, path, sendNow } = await sendFirstReport();
    await openLink('POST', path);
    await family.push({ ...coach, email: null, updatedAt: SUNDAY });
    expect(await sendNow()).toEqual({ queued: 0 });
  });

  test('holds after the contact is added again in another spelling', async () => {
    const { family, coach, path, putSettings, sendNow } = await sendFirstReport();
    await openLink('POST', path);
    const copy = record('coachContact', { email: 'RIVERA+again@club.example', emailStopped: false });
    await family.push(deletionOf(coach, SUNDAY), copy);
    await putSettings({ recipientIds: [copy.id] });
    expect(await sendNow()).toEqual({ queued: 0 });
  });

  test('does not affect another family', async () => {
    await openLink('POST', (await sendFirstReport()).path);
    expect(await (await createScheduledFamily()).sendNow()).toEqual({ queued: 1 });
  });

  test('can start both channels again', async () => {
    const { path, sendNow } = await sendFirstReport();
    await openLink('POST', path);
    await openLink('POST', `${path}?undo=true`);
    expect(await sendNow()).toEqual({ queued: 2 });
  });

  test('cannot be undone from the contact’s other address', async () => {
    const { path, sendNow } = await sendFirstReport();
    await openLink('POST', path);
    const reply = await openLink('POST', `${findLinkPath(gateway.received[0]?.text)}?undo=true`);
    expect(reply.body).toContain('stopped from another address');
    expect(await sendNow()).toEqual({ queued: 0 });
  });

  test.each(['/', ')', ').', '/)', '%E2%80%9D'])('opens its page when followed by %s', async (suffix) => {
    const { path } = await sendFirstReport();
    expect(await openLink('GET', path + suffix)).toMatchObject({
      status: 200,
      body: expect.stringContaining('Stop these reports?'),
    });
  });

  test.each([new URLSearchParams(), new FormData()])('takes a mail program’s one click (%#)', async (body) => {
    await sendFirstReport();
    const headers = smtp.received[0]!.mail.headerLines.map(({ line }: { line: string }) => line).join('\n');
    expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
    body.set('List-Unsubscribe', 'One-Click');
    expect((await fetch(server.url + findLinkPath(headers), { method: 'POST', body })).status).toBe(200);
    await runTick(SUNDAY);
    expect(listMailRecipients()).toEqual([RIVERA]);
  });

  test.each(['/stop/abc', '/stop/'])('that was cut to %s says so', async (path) => {
    expect(await openLink('GET', path)).toMatchObject({
      status: 404,
      body: expect.stringContaining('This link does not work'),
    });
  });
});

describe('a parent’s reply address', () => {
  const PARENT = 'alex@family.example';

  async function requestLink() {
    const scheduled = await createScheduledFamily({ replyTo: PARENT, signature: 'Typed name' });
    const request = () => scheduled.family.call('POST', `${SCHEDULE_PATH}/confirmation`);
    await request();
    const readReplyTo = async () => {
      await scheduled.sendNow();
      return smtp.received.find(({ recipients }) => recipients.includes(RIVERA))!.mail.replyTo?.text;
    };
    return { ...scheduled, request, readReplyTo, path: findLinkPath(listMailTexts()[0]) };
  }

  test('is the Reply-To once it is confirmed', async () => {
    const { path, readReplyTo } = await requestLink();
    await openLink('POST', path);
    expect(await readReplyTo()).toBe(PARENT);
  });

  test('is not confirmed by a mail scanner’s GET', async () => {
    const { path, readReplyTo } = await requestLink();
    expect((await openLink('GET', path)).body).toContain('Confirm address');
    expect(await readReplyTo()).toBeUndefined();
  });

  test('is not confirmed by the link of an earlier address', async () => {
    const { path, putSettings, readReplyTo } = await requestLink();
    await putSettings({ replyTo: CHEN });
    await openLink('POST', path);
    expect(await readReplyTo()).toBeUndefined();
  });

  test('needs no second confirmation for a sibling', async () => {
    const { family, path } = await requestLink();
    await openLink('POST', path);
    await family.push(
      record('athlete', { id: 'mia' }),
      record('reportSchedule', { athleteId: 'mia', replyTo: PARENT }),
    );
    expect(await family.find('reportSchedule', 'mia')).toMatchObject({ confirmedReplyTo: PARENT });
  });

  test('cannot be confirmed after seven days', async () => {
    const { path } = await requestLink();
    setTime('2027-03-17T12:01Z');
    expect((await openLink('POST', path)).status).toBe(404);
  });

  test('gets a mail with nothing that the family typed', async () => {
    await requestLink();
    const { subject, text } = smtp.received[0]!.mail;
    expect(subject + text).not.toMatch(/Typed name|Okafor|Alex|Sam/);
  });

  test('gets three mails a day at most', async () => {
    const { request } = await requestLink();
    const statuses = [(await request()).status, (await request()).status, (await request()).status];
    expect(statuses).toEqual([200, 200, 429]);
  });
});
