import { createKannelChannel } from '@cleatbook/server/messages/kannel';
import { createSmtpChannel } from '@cleatbook/server/messages/smtp';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { call, createFamily } from './client';
import { startGateway, type TestGateway } from './gateway';
import { record } from './records';
import { runJob, startServer, type TestServer, type TestServerOptions } from './server';
import { startSmtp, type TestSmtp } from './smtp';

export const RIVERA = 'rivera@club.example';
export const CHEN = 'chen@club.example';
export const PHONE = '+12015550123';
export const SCHEDULE_PATH = '/report-schedules/sam';
/** 18:00 in New York. */
export const SUNDAY = '2027-03-14T22:00:00.000Z';
export const NEXT_SUNDAY = '2027-03-21T22:00:00.000Z';

export let smtp: TestSmtp;
export let gateway: TestGateway;
export let server: TestServer;
let now = 0;

export function setTime(time: string) {
  now = Date.parse(time);
}

const getOptions = (): TestServerOptions => ({
  now: () => now,
  channels: { mail: createSmtpChannel(smtp.url, 'reports@cleatbook.test'), sms: createKannelChannel(gateway.url) },
  environment: { SMS_COUNTRIES: 'US' },
});

/** Gives a test file a server with a mail server and a gateway. Each test starts with no family, on Wednesday, March 10. */
export function setUpReportServer() {
  beforeAll(async () => {
    [smtp, gateway] = await Promise.all([startSmtp(), startGateway()]);
    server = await startServer(getOptions());
  });
  afterAll(() => Promise.all([server.stop(), smtp.stop(), gateway.stop()]));
  beforeEach(async () => {
    setTime('2027-03-10T12:00Z');
    for (const { received, refusals } of [smtp, gateway]) {
      received.length = 0;
      refusals.clear();
    }
    await server.context.pool.query('delete from spaces; delete from rate_limits');
  });
}

export async function startSecondServer(options: TestServerOptions = {}) {
  const other = await startServer({ ...getOptions(), database: server.database, ...options });
  onTestFinished(() => other.stop());
  return other;
}

/** Does at `time` what the job queue does every minute. */
export async function runTick(time: string, servers = [server]) {
  setTime(time);
  await Promise.all(servers.map((instance) => runJob(instance, 'findDueReports')));
}

/** A family with one workout on March 10, whose report goes to `coaches` on Sundays at 18:00. */
export async function createScheduledFamily({
  coaches = [{}] as object[],
  timeZone = 'America/New_York',
  ...changes
} = {}) {
  const family = await createFamily(server, { timeZone });
  const contacts = coaches.map((fields) => record('coachContact', fields));
  await family.push(record('athlete'), record('workout', { id: 'workout' }), ...contacts);
  const settings = { enabled: true, weekday: 0, hour: 18, recipientIds: contacts.map(({ id }) => id), ...changes };
  const putSettings = (fields = {}) => family.call('PUT', SCHEDULE_PATH, { ...settings, ...fields });
  await putSettings();
  const sendNow = async (body?: object) => {
    const reply = await family.call('POST', `${SCHEDULE_PATH}/send`, body);
    await server.jobs.runDue();
    return reply.body;
  };
  const logWorkout = (date = '2027-03-10') => family.push(record('workout', { date }));
  const readSchedule = async () => (await family.find('reportSchedule', 'sam'))!;
  return { family, contacts, putSettings, sendNow, logWorkout, readSchedule };
}

export const listMailRecipients = () => smtp.received.flatMap(({ recipients }) => recipients).sort();
export const listMailTexts = (): string[] => smtp.received.map(({ mail }) => mail.text);
export const findLinkPath = (text = '') => /https:\/\/cleatbook\.test(\/\w+\/\w+)/.exec(text)![1]!;
export const openLink = (method: string, path: string) => call(server.url, undefined, method, path);
