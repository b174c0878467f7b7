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
import { type ReportClaim, reportMessages } from '../db/tables/reports';
import { SendFailure } from '../messages/channels';
import { createOutgoing, type MessageContext } from '../messages/outgoing';
import { getStopToken } from './consent';
import { createLink } from './link-pages';
import { queueMessage } from './queue';
import { readReportRecords, readSetup } from './read';
import { updateFailures } from './status';

type Message = typeof reportMessages.$inferSelect;

interface PreparedReport extends WeeklyReport {
  recipient: Recipient;
  replyTo: string | undefined;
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

/** Stores `coverage` on each of the athlete's contacts that has its address, so that it outlives any one of them. */
async function storeCoverage(
  write: FamilyTransaction,
  { athleteId, channel }: Message,
  coverage: Coverage,
): Promise<void> {
  for (const coach of await write.listBy('coachContact', 'athleteId', athleteId)) {
    if (coach[channel] !== coverage.address) continue;
    await write.setServerFields('coachContact', coach.id, { coverage: { ...coach.coverage, [channel]: coverage } });
  }
}

/** Returns undefined if another process has the message, or if its address is no longer a recipient. */
async function updateMessage(
  write: FamilyTransaction,
  message: Message,
  changes: Partial<Message>,
): Promise<Message | undefined> {
  const [updated] = await write.db.update(reportMessages).set(changes).where(isUnchanged(message)).returning();
  return updated;
}

/** Stores the report and what it covers before it is sent, so that a crash can neither repeat its entries nor lose them. */
async function claimMessage(
  write: FamilyTransaction,
  message: Message,
  claim: ReportClaim,
  coverage: Coverage | undefined,
): Promise<Message | undefined> {
  const dueAt = write.now + SEND_TIMEOUT_MINUTES * MINUTE_MS;
  const claimed = await updateMessage(write, message, {
    isSending: true,
    attempts: message.attempts + 1,
    dueAt,
    claim,
  });
  if (claimed && coverage) await storeCoverage(write, claimed, coverage);
  return claimed;
}

/** Ends an attempt. Unless `changes` schedules a retry, that also ends the message. */
async function releaseMessage(
  write: FamilyTransaction,
  message: Message,
  changes: Partial<Message>,
  coverage?: Coverage,
): Promise<void> {
  const finished = { isSending: false, dueAt: null, error: null, claim: null };
  const released = await updateMessage(write, message, { ...finished, ...changes });
  if (!released) return;
  if (coverage) await storeCoverage(write, released, coverage);
  if (released.nextDay && !released.claim) await queueMessage(write, released, released.nextDay);
  await updateFailures(write, await readSetup(write));
}

async function storeDelivery(write: FamilyTransaction, message: Message): Promise<void> {
  await write.setServerFields('reportSchedule', message.athleteId, { lastSentAt: new Date(write.now).toISOString() });
  await releaseMessage(write, message, {});
}

function getRetryTime({ kind }: SendFailure, attempts: number, now: number): number | null {
  const retryMinutes = kind === 'transient' && RETRY_MINUTES[attempts - 1];
  return retryMinutes ? now + retryMinutes * MINUTE_MS : null;
}

function storeBuildFailure(write: FamilyTransaction, message: Message, failure: SendFailure): Promise<void> {
  const attempts = message.attempts + 1;
  const dueAt = getRetryTime(failure, attempts, write.now);
  return releaseMessage(write, message, { error: failure.message, attempts, dueAt, claim: message.claim });
}

function storeSendFailure(
  write: FamilyTransaction,
  message: Message,
  failure: SendFailure,
  { claim, isResumed }: { claim: ReportClaim; isResumed: boolean },
): Promise<void> {
  const changes = { error: failure.message, dueAt: getRetryTime(failure, message.attempts, write.now) };
  if (failure.kind === 'unconfirmed') return releaseMessage(write, message, changes);
  // The interrupted attempt may have arrived, so a retry must send the same report and not a rebuilt one.
  if (isResumed && failure.kind === 'transient') return releaseMessage(write, message, { ...changes, claim });
  return releaseMessage(write, message, changes, claim.rollbackCoverage);
}

/** Returns undefined if `message` has lost its recipient, or if a newer weekly report is about to replace it. */
async function prepareReport({ pool, now }: MessageContext, message: Message): Promise<PreparedReport | undefined> {
  const recordSet = await readReportRecords(pool, message);
  const athlete = recordSet.get('athlete', message.athleteId);
  const schedule = recordSet.get('reportSchedule', message.athleteId);
  const recipient = listRecipients(recordSet, message.athleteId).find(
    ({ coach, channel }) => coach.id === message.coachId && channel === message.channel,
  );
  const isSuperseded = !message.claim && !!schedule?.nextSendAt && Date.parse(schedule.nextSendAt) <= now();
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
    { id, familyId }: Message,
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
      messageId: `<${id}@${new URL(stopUrl).hostname}>`,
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

  async function attemptSend(message: Message, prepared: PreparedReport): Promise<void> {
    const { familyId } = message;
    const isResumed = message.claim !== null;
    const { report, rollbackCoverage, sharingKey } = message.claim ?? prepared;
    // The claimed report may have something that a parent has stopped sharing, so the next attempt rebuilds it.
    if (sharingKey !== prepared.sharingKey)
      return context.write(familyId, (write) => releaseMessage(write, message, { dueAt: write.now }, rollbackCoverage));
    const coverage = isResumed ? undefined : prepared.getNextCoverage();
    if (!report) return context.write(familyId, (write) => releaseMessage(write, message, {}, coverage));

    const claim = { report, rollbackCoverage, sharingKey };
    const claimed = await context.write(familyId, (write) => claimMessage(write, message, claim, coverage));
    if (!claimed) return;
    const failure = await deliverReport(claimed, report, prepared).then(() => undefined, toFailure);
    await context.write(familyId, (write) =>
      failure ? storeSendFailure(write, claimed, failure, { claim, isResumed }) : storeDelivery(write, claimed),
    );
  }

  return async (messageId) => {
    const [message] = await db
      .select()
      .from(reportMessages)
      .where(and(eq(reportMessages.id, messageId), lte(reportMessages.dueAt, now())));
    if (!message) return;
    const endMessage = (error: string | null): Promise<void> =>
      context.write(message.familyId, (write) => releaseMessage(write, message, { error }));

    // A message that is due while `isSending` has lost its process, before or after the report left.
    const canResume = message.claim && message.attempts <= RETRY_MINUTES.length;
    if (message.isSending && !canResume)
      return endMessage('The server stopped while sending, so it may not have arrived.');
    let prepared: PreparedReport | undefined;
    try {
      prepared = await prepareReport(context, message);
    } catch (error) {
      return context.write(message.familyId, (write) => storeBuildFailure(write, message, toFailure(error)));
    }
    return prepared ? attemptSend(message, prepared) : endMessage(null);
  };
}
