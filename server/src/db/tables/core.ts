import { bigint, boolean, integer, pgTable, primaryKey, text, varchar } from 'drizzle-orm/pg-core';

/** One row a family. Every write to the family's records holds this row's lock. */
export const spaces = pgTable('spaces', {
  id: text().primaryKey(),
  cursor: bigint({ mode: 'number' }).notNull().default(0),
  recoveryKeyHash: text().unique('spaces_recovery_key'),
  /** Records that are not deleted. */
  recordCount: integer().notNull().default(0),
  /** The sum of `json_bytes`, including deleted records. */
  recordBytes: bigint({ mode: 'number' }).notNull().default(0),
  /** Set by a migration, and cleared once the server has repaired the family's records. */
  needsRepair: boolean().notNull().default(false),
});

/** The cursors that a family was given. One that is not here was lost in a restore, or is old and was pruned. */
export const issuedCursors = pgTable(
  'issued_cursors',
  {
    familyId: text()
      .notNull()
      .references(() => spaces.id, { onDelete: 'cascade' }),
    cursor: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.familyId, table.cursor] })],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
