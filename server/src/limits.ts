const MEGABYTE = 1024 ** 2;

/** What keeps one family, one client or one stalled process from exhausting the server. docs/hosting.md lists them. */
export const DEFAULT_LIMITS = {
  lockTimeoutMs: 5000,
  statementTimeoutMs: 30_000,
  /** PostgreSQL ends a transaction whose process has stalled, which releases the family's lock. */
  idleTransactionTimeoutMs: 20_000,
  /** Both the interval and the timeout of the check on the LISTEN connection. */
  listenHeartbeatMs: 10_000,
  /** How long a shutdown waits for a request, a mail server or a text gateway. */
  shutdownTimeoutMs: 20_000,

  bodyIdleTimeoutMs: 30_000,
  bodyTimeoutMs: 5 * 60_000,
  /** Request bodies that one process holds in memory for one family or, on public routes, one address. */
  bufferedBytesPerClient: 48 * MEGABYTE,
  /** Past this total, a process accepts only small bodies. */
  bufferedBytesPerProcess: 96 * MEGABYTE,
  /** How long a reply waits for a resumable upload to be remuxed and stored. Android gives up after 60 seconds. */
  clipReplyTimeoutMs: 8000,

  /** Five children with 60 logged games and 1,500 other records a year each store 170,000 records, or 70 MB, in ten years. */
  recordsPerFamily: 1_000_000,
  recordBytesPerFamily: 1024 * MEGABYTE,
  /** A child's clubs schedule about 300 events a year. */
  clubEventsPerAthlete: 20_000,
  /** For one family on one process. */
  pushesPerTenMinutes: 6000,
};

export type Limits = typeof DEFAULT_LIMITS;
