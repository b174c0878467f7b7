import type { RevocationReason } from '@cleatbook/domain/errors';
import type { Role } from '@cleatbook/domain/family/records';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';
import { dateTime, familyKey, recordTable } from '../record-table';

export const families = recordTable('families', {
  name: text(),
  unit: text(),
  timeZone: text(),
  createdAt: dateTime(),
  hasRecoveryKey: boolean(),
});

export const members = recordTable('members', {
  displayName: text(),
  athleteId: text(),
  role: text().$type<Role>(),
  deviceIds: text().array(),
});

export const devices = pgTable(
  'devices',
  { tokenHash: text().primaryKey(), id: text().notNull(), familyId: familyKey(), memberId: text().notNull() },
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
    familyId: familyKey(),
    role: text().$type<Role>().notNull(),
    expiresAt: dateTime().notNull(),
  },
  (table) => [index('invites_family').on(table.familyId)],
);
