import type { RecordSet } from '@cleatbook/domain/records/record-set';
import { millisecondsInWeek } from 'date-fns/constants';
import { and, eq, gt, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { replyAddresses } from '../db/tables/reports';
import type { Api } from '../http/api';
import { hashSecret } from '../lib/hash';
import { toHttpError, waitForDelivery } from '../messages/delivery';
import type { Outgoing } from '../messages/outgoing';
import {
  createLink,
  createToken,
  type LinkPage,
  linkParams,
  registerTrailingSlashRedirect,
  sendPage,
} from './link-pages';
import { readSetup } from './read';

const QUESTION_PAGE: LinkPage = {
  title: 'Get coaches’ replies here?',
  text: 'Coaches will see this address on your family’s weekly reports. If you did not ask for that, close this page.',
  button: { title: 'Confirm address', query: '' },
};
const CONFIRMED_PAGE: LinkPage = { title: 'Address confirmed', text: 'A coach who answers a report will reach you.' };
const UNKNOWN_PAGE: LinkPage = {
  title: 'This link does not work',
  text: 'A link lasts seven days. Send a new one from Auto-report in Cleatbook.',
  status: 404,
};

/** It has nothing that a user typed, since anyone can have it sent to any address. */
function formatConfirmationMail(link: string): string {
  return [
    'Someone asked Cleatbook to send coaches’ replies to this address. If that was you, open this link within seven days:',
    link,
    'If it was not you, ignore this message. The address will not be used.',
  ].join('\n\n');
}

/** Keeps each schedule's `confirmedReplyTo` true to its `replyTo`. */
export async function markConfirmed(write: FamilyTransaction, recordSet: RecordSet): Promise<void> {
  for (const { id, replyTo, confirmedReplyTo } of recordSet.list('reportSchedule')) {
    if (replyTo === confirmedReplyTo) continue;
    const confirmedCount = await write.db.$count(
      replyAddresses,
      and(
        eq(replyAddresses.familyId, write.familyId),
        eq(replyAddresses.addressHash, hashSecret(replyTo ?? '')),
        replyAddresses.isConfirmed,
      ),
    );
    if (confirmedCount > 0 || confirmedReplyTo)
      await write.setServerFields('reportSchedule', id, { confirmedReplyTo: confirmedCount > 0 ? replyTo : null });
  }
}

/** Mails a confirmation link to `address`, unless the family has confirmed it already. Earlier links stay valid. */
export async function requestConfirmation(
  { db, settings, now }: Context,
  outgoing: Outgoing,
  { familyId, address }: { familyId: string; address: string },
): Promise<{ isConfirmed: boolean }> {
  const expiresAt = now() + millisecondsInWeek;
  const created = { familyId, addressHash: hashSecret(address), token: createToken(), expiresAt, isConfirmed: false };
  const [{ token, isConfirmed } = created] = await db
    .insert(replyAddresses)
    .values(created)
    .onConflictDoUpdate({ target: [replyAddresses.familyId, replyAddresses.addressHash], set: { expiresAt } })
    .returning();
  if (isConfirmed) return { isConfirmed };
  try {
    const text = formatConfirmationMail(createLink(settings, '/confirm', token));
    await waitForDelivery(
      outgoing.mail(familyId, { to: address, subject: 'Confirm your address for Cleatbook', text }),
    );
  } catch (error) {
    // Refused requests would otherwise fill the table. A row from an earlier request has another token, and stays.
    await db.delete(replyAddresses).where(eq(replyAddresses.token, created.token));
    throw toHttpError(error);
  }
  return { isConfirmed };
}

export function registerConfirmRoutes(api: Api, context: Context): void {
  const findAddress = async (token: string): Promise<typeof replyAddresses.$inferSelect | undefined> => {
    const isValid = or(replyAddresses.isConfirmed, gt(replyAddresses.expiresAt, context.now()));
    return (
      await context.db
        .select()
        .from(replyAddresses)
        .where(and(eq(replyAddresses.token, token), isValid))
    )[0];
  };

  api.get(
    '/confirm/:token',
    {
      config: { access: 'public' },
      schema: { summary: 'Ask a parent to confirm a reply address', params: linkParams },
    },
    async ({ params }, reply) => {
      const address = await findAddress(params.token);
      if (!address) return sendPage(reply, UNKNOWN_PAGE);
      return sendPage(reply, address.isConfirmed ? CONFIRMED_PAGE : QUESTION_PAGE);
    },
  );
  registerTrailingSlashRedirect(api, '/confirm');

  api.post(
    '/confirm/:token',
    { config: { access: 'public' }, schema: { summary: 'Confirm a reply address', params: linkParams } },
    async ({ params }, reply) => {
      const address = await findAddress(params.token);
      if (!address) return sendPage(reply, UNKNOWN_PAGE);
      await context.write(address.familyId, async (write) => {
        await write.db.update(replyAddresses).set({ isConfirmed: true }).where(eq(replyAddresses.token, address.token));
        await markConfirmed(write, await readSetup(write));
      });
      return sendPage(reply, CONFIRMED_PAGE);
    },
  );
}
