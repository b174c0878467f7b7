import type { RevocationReason } from '@cleatbook/domain/errors';
import type { Role } from '@cleatbook/domain/family/records';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { dateTime, familyKey, recordTable } from '../record-table';

export const families = recordTable('families', {
  name: text(),
  unit: text(),
  timeZone: text(),
  createdAt: dateTime(),
  hasRecoveryKey: boolean(),
  recoveryKeyChangedAt: dateTime(),
});

export const members = recordTable('members', {
  displayName: text(),
  athleteId: text(),
  role: text().$type<Role>(),
  roleChangedAt: dateTime(),
  deviceIds: text().array(),
  revokedDeviceIds: text().array(),
});

export const formerMembers = recordTable('former_members', { displayName: text() });

export const reportStops = recordTable('report_stops', { stoppedAt: dateTime() });

export const devices = pgTable(
  'devices',
  {
    tokenHash: text().primaryKey(),
    id: text().notNull(),
    familyId: familyKey(),
    memberId: text().notNull(),
    kind: text(),
    lastSyncedAt: bigint({ mode: 'number' }),
    /** From a sign-in with an `Idempotency-Key` until the token's first use: the reply may have been lost. */
    isUnconfirmed: boolean().notNull().default(false),
  },
  (table) => [index('devices_member').on(table.familyId, table.memberId)],
);

/** All that is kept of a removed member or a deleted family, so that their phones learn why and clear themselves. */
export const revokedTokens = pgTable('revoked_tokens', {
  tokenHash: text().primaryKey(),
  reason: text().$type<RevocationReason>().notNull(),
});

export const invites = pgTable(
  'invites',
  {
    codeHash: text().primaryKey(),
    id: text()
      .notNull()
      .default(sql`gen_random_uuid()::text`),
    familyId: familyKey(),
    role: text().$type<Role>().notNull(),
    expiresAt: dateTime().notNull(),
  },
  (table) => [index('invites_family').on(table.familyId)],
);

/** Keys that work beside `spaces.recovery_key_hash` until a phone confirms one of them. */
export const pendingRecoveryKeys = pgTable(
  'pending_recovery_keys',
  { keyHash: text().primaryKey(), familyId: familyKey() },
  (table) => [index('pending_recovery_keys_family').on(table.familyId)],
);

/** Sign-in replies, each encrypted with a key that only its request's `Idempotency-Key` and body can derive. */
export const idempotentReplies = pgTable(
  'idempotent_replies',
  {
    requestHash: text().primaryKey(),
    familyId: familyKey(),
    encryptedReply: text().notNull(),
    expiresAt: dateTime().notNull(),
  },
  (table) => [index('idempotent_replies_family').on(table.familyId)],
);
