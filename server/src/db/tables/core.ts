import { bigint, integer, pgTable, primaryKey, text, varchar } from 'drizzle-orm/pg-core';

/** One row a family. Every write to the family's records holds this row's lock. */
export const spaces = pgTable('spaces', {
  id: text().primaryKey(),
  cursor: bigint({ mode: 'number' }).notNull().default(0),
  recoveryKeyHash: text().unique('spaces_recovery_key'),
});

/** Every cursor that a family was given. One that is not here comes from before a restore. */
export const issuedCursors = pgTable(
  'issued_cursors',
  {
    familyId: text()
      .notNull()
      .references(() => spaces.id, { onDelete: 'cascade' }),
    cursor: bigint({ mode: 'number' }).notNull(),
    /** How many rows that write marked, from which a pull sizes its page. */
    size: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.familyId, table.cursor] })],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
