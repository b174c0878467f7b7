import type { Stamps } from '@cleatbook/domain/sync/stamps';
import {
  bigint,
  boolean,
  index,
  jsonb,
  type PgColumnBuilderBase,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { spaces } from './tables/core';

export const moment = () => timestamp({ withTimezone: true, precision: 3, mode: 'string' });

/** Erasing a family's space erases every row that has this column. */
export const familyKey = () =>
  text()
    .notNull()
    .references(() => spaces.id, { onDelete: 'cascade' });

/** A record type's table. Its own columns all allow null, because a tombstone keeps no content. */
export function recordTable<Name extends string, Columns extends Record<string, PgColumnBuilderBase>>(
  name: Name,
  columns: Columns,
) {
  const envelope = {
    familyId: familyKey(),
    id: text().notNull(),
    cursor: bigint({ mode: 'number' }).notNull(),
    updatedAt: moment().notNull(),
    updatedBy: text().notNull(),
    deleted: boolean().notNull(),
    stamps: jsonb().$type<Stamps>(),
  };
  return pgTable(name, { ...envelope, ...columns }, (table) => [
    primaryKey({ columns: [table.familyId, table.id] }),
    index(`${name}_changes`).on(table.familyId, table.cursor),
  ]);
}
