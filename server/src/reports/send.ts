import { getReplyAddress, listRecipients, type Recipient } from '@cleatbook/domain/reports/recipients';
import type { Coverage } from '@cleatbook/domain/reports/records';
import type { Report } from '@cleatbook/domain/reports/report';
import { renderReportMail } from '@cleatbook/domain/reports/report-html';
import { formatReportSms, formatReportText } from '@cleatbook/domain/reports/text';
import { buildWeeklyReport, type WeeklyReport } from '@cleatbook/domain/reports/weekly';
import { millisecondsInMinute as MINUTE_MS } from 'date-fns/constants';
import { and, eq, isNotNull, lte, type SQL } from 'drizzle-orm';
import { ReadLimitError } from '../db/errors';
import type { FamilyTransaction } from '../db/family-transaction';
import { reportMessages } from '../db/tables/reports';
import { SendFailure } from '../messages/channels';
import { createOutgoing, type MessageContext } from '../messages/outgoing';
import { getStopToken } from './consent';
import { createLink } from './link-pages';
import { readReportRecords, readSetup } from './read';
import { updateFailures } from './status';

type Message = typeof reportMessages.$inferSelect;

interface PreparedReport extends WeeklyReport {
  recipient: Recipient;
  replyTo: string | undefined;
}

interface SendResult {
  isDelivered?: boolean;
  failure?: SendFailure;
  /** What the recipient has, or may have, after the attempt. */
  coverage?: Coverage;
}

const RETRY_MINUTES = [1, 5, 15, 60, 180, 360, 720];
/** Well past the channels' own timeouts. */
const SEND_TIMEOUT_MINUTES = 30;
const REASON = 'A parent added you as a coach in Cleatbook, the app that sends this report.';

/** Matches only while no other process has begun or finished an attempt since `message` was read. */
function isUnchanged({ id, attempts, isSending }: Message): SQL | undefined {
  return and(
    eq(reportMessages.id, id),
    eq(reportMessages.attempts, attempts),
    eq(reportMessages.isSending, isSending),
    isNotNull(reportMessages.dueAt),
  );
}

async function storeResult(write: FamilyTransaction, message: Message, result: SendResult): Promise<void> {
  const { isDelivered, failure, coverage } = result;
  const retryMinutes = failure?.kind === 'transient' && RETRY_MINUTES[message.attempts - 1];
  const dueAt = retryMinutes ? write.now + retryMinutes * MINUTE_MS : null;
  const updatedRows = await write.db
    .update(reportMessages)
    .set({ isSending: false, dueAt, error: failure?.message ?? null })
    .where(isUnchanged(message))
    .returning();
  // No row is updated if the address was corrected meanwhile, and the new address has had nothing.
  if (coverage && updatedRows.length > 0) {
    const stored = (await write.get('coachContact', message.coachId))?.coverage;
    await write.setServerFields('coachContact', message.coachId, {
      coverage: { ...stored, [message.channel]: coverage },
    });
  }
  if (isDelivered)
    await write.setServerFields('reportSchedule', message.athleteId, { lastSentAt: new Date(write.now).toISOString() });
  await updateFailures(write, await readSetup(write));
}

/** Returns undefined if `message` has lost its recipient, or if a newer weekly report is about to replace it. */
async function prepareReport({ pool, now }: MessageContext, message: Message): Promise<PreparedReport | undefined> {
  const recordSet = await readReportRecords(pool, message);
  const athlete = recordSet.get('athlete', message.athleteId);
  const schedule = recordSet.get('reportSchedule', message.athleteId);
  const recipient = listRecipients(recordSet, message.athleteId).find(
    ({ coach, channel }) => coach.id === message.coachId && channel === message.channel,
  );
  const isSuperseded = !!schedule?.nextSendAt && Date.parse(schedule.nextSendAt) <= now();
  if (!athlete || !recipient || isSuperseded) return undefined;
  return {
    ...buildWeeklyReport(recordSet, athlete, recipient, message.day),
    recipient,
    replyTo: getReplyAddress(schedule),
  };
}

/** Returns a function that sends one queued message, if it is due, and records the result. */
export function createSender(context: MessageContext): (messageId: string) => Promise<void> {
  const { db, settings, now } = context;
  const outgoing = createOutgoing(context, 'report');

  async function deliverReport(
    familyId: string,
    report: Report,
    { recipient, replyTo }: PreparedReport,
  ): Promise<void> {
    const to = recipient.address;
    const stopUrl = createLink(settings, '/stop', await getStopToken(db, familyId, to));
    if (recipient.channel === 'phone')
      return outgoing.text(familyId, { to, text: formatReportSms(report, `Stop: ${stopUrl}`) });
    const footer = replyTo ? `A reply goes to the parent. ${REASON}` : REASON;
    return outgoing.mail(familyId, {
      to,
      replyTo,
      subject: report.title,
      text: formatReportText(report, `${footer}\nStop these reports: ${stopUrl}`),
      html: renderReportMail(report, footer, stopUrl),
      unsubscribeUrl: stopUrl,
    });
  }

  function toFailure(error: unknown): SendFailure {
    if (error instanceof SendFailure) return error;
    if (error instanceof ReadLimitError)
      return new SendFailure('Your family has more stored than a report can cover.', 'permanent');
    context.log.error({ err: error }, 'A report was not sent');
    return new SendFailure('The server had a problem.', 'transient');
  }

  async function attemptSend(message: Message): Promise<SendResult> {
    let prepared: PreparedReport | undefined;
    try {
      prepared = await prepareReport(context, message);
      if (prepared?.report) await deliverReport(message.familyId, prepared.report, prepared);
      return { isDelivered: !!prepared?.report, coverage: prepared?.getNextCoverage() };
    } catch (error) {
      const failure = toFailure(error);
      return {
        failure,
        coverage: failure.kind === 'unconfirmed' ? prepared?.getNextCoverage() : prepared?.previousCoverage,
      };
    }
  }

  return async (messageId) => {
    const [message] = await db
      .select()
      .from(reportMessages)
      .where(and(eq(reportMessages.id, messageId), lte(reportMessages.dueAt, now())));
    if (!message) return;
    if (message.isSending) {
      // Its process died, before or after the message left. Sending it again could give the coach two.
      const failure = new SendFailure('The server stopped while sending, so it may not have arrived.', 'permanent');
      return context.write(message.familyId, (write) => storeResult(write, message, { failure }));
    }
    const [claimed] = await db
      .update(reportMessages)
      .set({ isSending: true, attempts: message.attempts + 1, dueAt: now() + SEND_TIMEOUT_MINUTES * MINUTE_MS })
      .where(isUnchanged(message))
      .returning();
    if (!claimed) return;
    const result = await attemptSend(claimed);
    await context.write(claimed.familyId, (write) => storeResult(write, claimed, result));
  };
}
