import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listAddresses } from '@cleatbook/domain/reports/recipients';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { FamilyTransaction } from '../db/family-transaction';
import { reportConsents } from '../db/tables/reports';
import { hashSecret } from '../lib/hash';
import { normalizeMailbox } from '../messages/outgoing';
import { createToken } from './link-pages';
import { readSetup } from './read';

function hashMailbox(address: string): string {
  return hashSecret(normalizeMailbox(address));
}

export function listMailboxHashes(coach: ActiveRecord<'coachContact'>): string[] {
  return listAddresses(coach).map(({ address }) => hashMailbox(address));
}

/** The same for every message from a family to an address, so that the link in an old one still works. */
export async function getStopToken(db: Database, familyId: string, address: string): Promise<string> {
  const token = createToken();
  const [stored] = await db
    .insert(reportConsents)
    .values({ familyId, addressHash: hashMailbox(address), token })
    .onConflictDoUpdate({ target: [reportConsents.familyId, reportConsents.addressHash], set: { familyId } })
    .returning();
  return stored?.token ?? token;
}

/** Marks each contact that has a stopped address, for the sender to obey and the parent to see. */
export async function markStopped(write: FamilyTransaction): Promise<void> {
  const stops = await write.db
    .select({ addressHash: reportConsents.addressHash })
    .from(reportConsents)
    .where(and(eq(reportConsents.familyId, write.familyId), reportConsents.isStopped));
  const stoppedHashes = new Set(stops.map(({ addressHash }) => addressHash));
  for (const coach of (await readSetup(write)).list('coachContact')) {
    const isStopped = listMailboxHashes(coach).some((hash) => stoppedHashes.has(hash));
    const [emailStopped, phoneStopped] = [isStopped && !!coach.email, isStopped && !!coach.phone];
    if (emailStopped !== !!coach.emailStopped || phoneStopped !== !!coach.phoneStopped)
      await write.setServerFields('coachContact', coach.id, { emailStopped, phoneStopped });
  }
}
