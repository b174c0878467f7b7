import { getDefinition, RECORD_TYPES } from '@cleatbook/domain/records/registry';
import { repairRecords } from '@cleatbook/domain/sync/repair';
import { getMaxTimestamp } from '@cleatbook/domain/sync/timestamps';
import { eq } from 'drizzle-orm';
import type pg from 'pg';
import { DEFAULT_LIMITS } from '../limits';
import { createDrizzle } from './database';
import type { FamilyTransaction } from './family-transaction';
import { createFamilyWriter } from './family-writer';
import { queryRecords } from './read-records';
import { recordStatements } from './record-statements';
import { spaces } from './tables/core';

async function repairFamily(write: FamilyTransaction): Promise<void> {
  const { client, familyId, now } = write;
  const text = RECORD_TYPES.map((type) =>
    recordStatements[type].selectWhere(getDefinition(type).repair ? 'true' : 'updated_at > $2'),
  ).join(' union all ');
  const candidates = await queryRecords(client, { text, values: [familyId, getMaxTimestamp(now)] });
  await write.put(repairRecords(candidates, now).filter((record, index) => record !== candidates[index]));
  await write.db.update(spaces).set({ needsRepair: false }).where(eq(spaces.id, familyId));
}

/** Applies the domain's repairs to each family that a migration has flagged, under a new cursor so that phones pull them. */
export async function repairFlaggedFamilies(pool: pg.Pool): Promise<void> {
  const writeFamily = createFamilyWriter({ pool, now: Date.now, limits: DEFAULT_LIMITS });
  const flagged = await createDrizzle(pool).select({ id: spaces.id }).from(spaces).where(eq(spaces.needsRepair, true));
  for (const { id } of flagged) await writeFamily(id, repairFamily);
}
