import { randomBytes } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { FamilyTransaction } from '../db/family-transaction';
import { readRecordSet } from '../db/read-records';
import { reportConsents } from '../db/tables/reports';
import { hashSecret } from '../lib/hash';
import { normalizeMailbox } from '../messages/outgoing';

/** 96 bits, in characters that no messaging app leaves off the end of a link. */
const TOKEN_BYTES = 12;

const hashOf = (address: string): string => hashSecret(normalizeMailbox(address));

/** The same for every message from a family to an address, so that the link in an old one still works. */
export async function stopToken(db: Database, familyId: string, address: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('hex');
  const [kept] = await db
    .insert(reportConsents)
    .values({ familyId, addressHash: hashOf(address), token })
    .onConflictDoUpdate({ target: [reportConsents.familyId, reportConsents.addressHash], set: { familyId } })
    .returning();
  return kept?.token ?? token;
}

/** Marks each contact with what its addresses have stopped, for the sender to obey and the parent to see. */
export async function markStopped(write: FamilyTransaction): Promise<void> {
  const stops = await write.db
    .select()
    .from(reportConsents)
    .where(and(eq(reportConsents.familyId, write.familyId), reportConsents.isStopped));
  const isStopped = (address: string | null | undefined): boolean =>
    !!address && stops.some(({ addressHash }) => addressHash === hashOf(address));
  const recordSet = await readRecordSet(write.client, write.familyId, ['athlete', 'coachContact']);
  for (const coach of recordSet.list('coachContact')) {
    const [emailStopped, phoneStopped] = [isStopped(coach.email), isStopped(coach.phone)];
    if (emailStopped !== !!coach.emailStopped || phoneStopped !== !!coach.phoneStopped)
      await write.setServerFields('coachContact', coach.id, { emailStopped, phoneStopped });
  }
}
