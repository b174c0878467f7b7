import { mailHtml } from '@cleatbook/domain/reports/page';
import { lastDays, weekSince } from '@cleatbook/domain/reports/range';
import { type Recipient, recipientsOf } from '@cleatbook/domain/reports/recipients';
import { buildReport, REPORT_TYPES } from '@cleatbook/domain/reports/report';
import type { Summary } from '@cleatbook/domain/reports/summary';
import { plainText, shortText } from '@cleatbook/domain/reports/text';
import { and, eq, isNotNull, lte, type SQL } from 'drizzle-orm';
import { ReadLimitError } from '../db/errors';
import { readRecordSet } from '../db/read-records';
import { reportMessages } from '../db/tables/reports';
import { SendFailure } from '../messages/channels';
import { createOutgoing, type MessageContext } from '../messages/outgoing';
import { stopToken } from './consent';
import { readSetup, zoneOf } from './queue';
import { listFailures } from './status';
import { almanacFor } from './timetable';

type Message = typeof reportMessages.$inferSelect;

const MINUTE = 60_000;
const RETRY_MINUTES = [1, 5, 15, 60, 180, 360, 720];
/** Well past the channels' own timeouts. */
const LONGEST_SEND_MINUTES = 30;
const REASON = 'A parent added you as a coach in Cleatbook, the app that sends this report.';

/** Matches only while no other process has begun or settled an attempt since `message` was read. */
function isUnchanged({ id, attempts, isSending }: Message): SQL | undefined {
  return and(
    eq(reportMessages.id, id),
    eq(reportMessages.attempts, attempts),
    eq(reportMessages.isSending, isSending),
    isNotNull(reportMessages.dueAt),
  );
}

/** Makes what sends one queued message, if it is due, and records how that went. */
export function createSender(context: MessageContext): (id: string) => Promise<void> {
  const { db, pool, settings, now } = context;
  const outgoing = createOutgoing(context, 'report');

  async function post(familyId: string, { channel, address: to }: Recipient, report: Summary): Promise<void> {
    if (!settings.PUBLIC_URL) throw new SendFailure('This server is not set up to send reports.', 'permanent');
    const link = `${settings.PUBLIC_URL.replace(/\/$/, '')}/stop/${await stopToken(db, familyId, to)}`;
    if (channel === 'phone') return outgoing.text(familyId, { to, text: shortText(report, `Stop: ${link}`) });
    return outgoing.mail(familyId, {
      to,
      subject: report.title,
      text: plainText(report, `${REASON}\nStop these reports: ${link}`),
      html: mailHtml(report, REASON, link),
      unsubscribeUrl: link,
    });
  }

  function asFailure(error: unknown): SendFailure {
    if (error instanceof SendFailure) return error;
    context.log.error({ err: error }, 'A report was not sent');
    return new SendFailure('The server had a problem.', 'transient');
  }

  function settle(message: Message, failure: SendFailure | undefined): Promise<void> {
    const wait = failure?.kind === 'transient' && RETRY_MINUTES[message.attempts - 1];
    return context.write(message.familyId, async (write) => {
      await write.db
        .update(reportMessages)
        .set({ isSending: false, dueAt: wait ? now() + wait * MINUTE : null, error: failure?.message ?? null })
        .where(isUnchanged(message));
      if (!failure)
        await write.setServerFields('reportSchedule', message.athleteId, { lastSentAt: new Date(now()).toISOString() });
      await listFailures(write, await readSetup(write));
    });
  }

  return async (id) => {
    const [message] = await db
      .select()
      .from(reportMessages)
      .where(and(eq(reportMessages.id, id), lte(reportMessages.dueAt, now())));
    if (!message) return;
    // Its process died, before or after the message left. Sending it again could give the coach two.
    if (message.isSending)
      return settle(
        message,
        new SendFailure('The server stopped while sending, so it may not have arrived.', 'permanent'),
      );

    const { familyId, athleteId, day, previousAt } = message;
    const recordSet = await readRecordSet(pool, familyId, [...REPORT_TYPES, 'coachContact', 'reportSchedule']).catch(
      (error: unknown) => {
        if (!(error instanceof ReadLimitError)) throw error;
      },
    );
    if (!recordSet)
      return settle(message, new SendFailure('Your family has more stored than a report can cover.', 'permanent'));
    const athlete = recordSet.get('athlete', athleteId);
    const recipient = recipientsOf(recordSet, athleteId).find(
      ({ coach, channel }) => coach.id === message.coachId && channel === message.channel,
    );
    const nextSendAt = recordSet.get('reportSchedule', athleteId)?.nextSendAt;
    const isOvertaken = !!nextSendAt && Date.parse(nextSendAt) <= now();
    if (!athlete || !recipient || isOvertaken) return;

    const range = previousAt ? weekSince(recordSet, athleteId, day, previousAt) : lastDays(7, day);
    const report = buildReport(recordSet, athlete, range, almanacFor(zoneOf(recordSet)));
    const [claimed] = await db
      .update(reportMessages)
      .set({ isSending: true, attempts: message.attempts + 1, dueAt: now() + LONGEST_SEND_MINUTES * MINUTE })
      .where(isUnchanged(message))
      .returning();
    if (claimed) await settle(claimed, await post(familyId, recipient, report).then(() => undefined, asFailure));
  };
}
