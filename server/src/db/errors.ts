/** The family was deleted before the transaction acquired its lock. */
export class FamilyNotFoundError extends Error {}

/** The family's lock was not acquired in time. Nothing was written, and the caller may retry. */
export class FamilyBusyError extends Error {}

/** The requested records are too large to load in one statement. */
export class ReadLimitError extends Error {}
