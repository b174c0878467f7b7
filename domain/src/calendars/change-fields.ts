import type { Fields } from '../records/registry';

type FeedEvent = Fields<'feedEvent'>;
type TrackedFields = Pick<FeedEvent, 'start' | 'location' | 'cancelled'>;
type ChangeFields = Pick<FeedEvent, 'changedAt' | 'previousStart' | 'previousLocation' | 'wasCancelled'>;

function normalizeLocation(location: string): string {
  return location.toLowerCase().replace(/[\s.,#-]+/g, '');
}

/**
 * The change fields to store when a refresh replaces `stored` with `incoming`. Each keeps its value until its own
 * field changes again, so a second change does not hide a first that nobody has seen.
 */
export function getChangeFields(
  stored: TrackedFields & ChangeFields,
  incoming: TrackedFields,
  now: number,
): ChangeFields {
  const hasNewStart = stored.start !== incoming.start;
  const hasNewStatus = stored.cancelled !== incoming.cancelled;
  const hasNewLocation =
    !!stored.location &&
    !!incoming.location &&
    normalizeLocation(stored.location) !== normalizeLocation(incoming.location);
  return {
    changedAt: hasNewStart || hasNewStatus || hasNewLocation ? new Date(now).toISOString() : stored.changedAt,
    previousStart: hasNewStart ? stored.start : stored.previousStart,
    previousLocation: hasNewLocation ? stored.location : stored.previousLocation,
    wasCancelled: hasNewStatus ? stored.cancelled : stored.wasCancelled,
  };
}
