import { and, eq, not, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { reportConsents } from '../db/tables/reports';
import { storeReportStop } from '../family/report-stops';
import type { Api } from '../http/api';
import { listMailboxHashes, markStopped } from './consent';
import { createToken, type LinkPage, linkParams, registerTrailingSlashRedirect, sendPage } from './link-pages';
import { readSetup } from './read';

type Consent = typeof reportConsents.$inferSelect;

const QUESTION_PAGE: LinkPage = {
  title: 'Stop these reports?',
  text: 'Cleatbook sends you one family’s soccer reports. If you stop them, the family will see that you did.',
  button: { title: 'Stop reports', query: 'undo=false' },
};
const STOPPED_PAGE: LinkPage = {
  title: 'Reports stopped',
  text: 'Cleatbook will send you no more of this family’s reports, by email or by text.',
  button: { title: 'Get them again', query: 'undo=true' },
};
const STOPPED_ELSEWHERE_PAGE: LinkPage = {
  title: 'Reports stopped',
  text: 'They were stopped from another address. To get them again, open the link that stopped them.',
};
const RESUMED_PAGE: LinkPage = { title: 'Reports are on again', text: 'The next one will come as usual.' };
const UNKNOWN_PAGE: LinkPage = {
  title: 'This link does not work',
  text: 'Check that you opened all of it. If the family has left Cleatbook, their reports have stopped already.',
  status: 404,
};

/** Also stops the coach's other address, so that the stop holds if a parent removes this one from the contact. */
async function stopReports(write: FamilyTransaction, { familyId, addressHash, token }: Consent): Promise<void> {
  await write.db
    .update(reportConsents)
    .set({ isStopped: true, stoppedByHash: null })
    .where(eq(reportConsents.token, token));
  await storeReportStop(write, addressHash, true);
  const contactHashes = (await readSetup(write)).list('coachContact').map(listMailboxHashes);
  for (const otherHash of new Set(contactHashes.filter((hashes) => hashes.includes(addressHash)).flat())) {
    const stop = { isStopped: true, stoppedByHash: addressHash };
    await write.db
      .insert(reportConsents)
      .values({ familyId, addressHash: otherHash, token: createToken(), ...stop })
      .onConflictDoUpdate({
        target: [reportConsents.familyId, reportConsents.addressHash],
        set: stop,
        setWhere: not(reportConsents.isStopped),
      });
    await storeReportStop(write, otherHash, true);
  }
}

/** Undoes only what this link stopped. Otherwise a parent could add an address of their own to a contact and undo its stop. */
async function resumeReports(write: FamilyTransaction, { familyId, addressHash }: Consent): Promise<void> {
  const isStoppedByLink = or(
    eq(reportConsents.addressHash, addressHash),
    eq(reportConsents.stoppedByHash, addressHash),
  );
  const resumed = await write.db
    .update(reportConsents)
    .set({ isStopped: false, stoppedByHash: null })
    .where(and(eq(reportConsents.familyId, familyId), isStoppedByLink))
    .returning();
  for (const consent of resumed) await storeReportStop(write, consent.addressHash, false);
}

function getStatusPage(consent: Consent | undefined): LinkPage {
  if (!consent) return UNKNOWN_PAGE;
  if (consent.stoppedByHash) return STOPPED_ELSEWHERE_PAGE;
  return consent.isStopped ? STOPPED_PAGE : QUESTION_PAGE;
}

export function registerStopRoutes(api: Api, context: Context): void {
  const findConsent = async (token: string): Promise<Consent | undefined> =>
    (await context.db.select().from(reportConsents).where(eq(reportConsents.token, token)))[0];

  api.get(
    '/stop/:token',
    {
      config: { access: 'public' },
      schema: { summary: 'Ask a coach whether to stop a family’s reports', params: linkParams },
    },
    async ({ params }, reply) => sendPage(reply, getStatusPage(await findConsent(params.token))),
  );
  registerTrailingSlashRedirect(api, '/stop');

  api.post(
    '/stop/:token',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Stop a family’s reports to one coach',
        params: linkParams,
        querystring: z.object({ undo: z.stringbool().default(false).describe('Starts them again.') }),
      },
    },
    async ({ params, query: { undo } }, reply) => {
      const consent = await findConsent(params.token);
      if (!consent || (undo && consent.stoppedByHash)) return sendPage(reply, getStatusPage(consent));
      await context.write(consent.familyId, async (write) => {
        await (undo ? resumeReports(write, consent) : stopReports(write, consent));
        await markStopped(write);
      });
      return sendPage(reply, undo ? RESUMED_PAGE : STOPPED_PAGE);
    },
  );
}
