import type { Stamps } from '@cleatbook/domain/sync/stamps';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  type PgColumnBuilderBase,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { spaces } from './tables/core';

/** A deleted record that still has its content. */
export const IS_RESTORABLE_SQL = `deleted and stamps ->> 'fields' is not null`;
export const DELETED_AT_SQL = `(stamps -> 'deletion' ->> 'at')`;

export const dateTime = () => timestamp({ withTimezone: true, precision: 3, mode: 'string' });

/** Erasing a family's space erases every row that has this column. */
export const familyKey = () =>
  text()
    .notNull()
    .references(() => spaces.id, { onDelete: 'cascade' });

/** A record type's table. Its own columns all allow null, because an erased record keeps no content. */
export function recordTable<Name extends string, Columns extends Record<string, PgColumnBuilderBase>>(
  name: Name,
  columns: Columns,
) {
  const envelope = {
    familyId: familyKey(),
    id: text().notNull(),
    cursor: bigint({ mode: 'number' }).notNull(),
    updatedAt: dateTime().notNull(),
    updatedBy: text().notNull(),
    deleted: boolean().notNull(),
    stamps: jsonb().$type<Stamps>(),
    /** The size of the record as JSON, for the size of a pull's page and for the family's quota. */
    jsonBytes: integer().notNull().default(0),
  };
  return pgTable(name, { ...envelope, ...columns }, (table) => [
    primaryKey({ columns: [table.familyId, table.id] }),
    // The predicate is always true. It keeps a lookup by id off this index, which it would otherwise scan until ANALYZE.
    index(`${name}_changes`)
      .on(table.familyId, table.cursor, table.id)
      .where(sql`cursor > 0`),
    index(`${name}_restorable`).on(sql.raw(DELETED_AT_SQL)).where(sql.raw(IS_RESTORABLE_SQL)),
  ]);
}
