import hash from '@emotion/hash';
import { memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import { NOTES_SEEN_LIMIT } from './records';
import { findSource, getSpansByWeekday, type Segment, type Series, type Span } from './series';
import { findSeriesDate } from './series-dates';

/** The `notesSeen` of a segment whose author replaced `seenNotes` on a date of `span`. */
export function listSeenNotes(span: Span, seenNotes: string | null | undefined): string[] {
  const earlierHashes = findSource(span.segments, 'notes')?.notesSeen ?? [];
  return [...new Set([...earlierHashes, ...(seenNotes ? [hash(seenNotes)] : [])])].slice(-NOTES_SEEN_LIMIT);
}

const getVisibleNotes = memoize(
  (series: Series) =>
    new Set(
      getSpansByWeekday(series)
        .flat()
        .filter(({ repeats, ending }) => repeats && !ending)
        .map(({ segments }) => findSource(segments, 'notes')?.notes),
    ),
);

/** Segments whose notes show on no date, because the notes of the date `id` were written without sight of them. */
export function listCoveredSegments(recordSet: RecordSet, athleteId: string, id: string): Segment[] {
  const seriesDate = findSeriesDate(recordSet, athleteId, id);
  if (!seriesDate) return [];
  const [source, ...lower] = seriesDate.span.segments.filter((segment) => findSource([segment], 'notes'));
  return lower.filter(
    ({ notes }) => notes && !getVisibleNotes(seriesDate.series).has(notes) && !source?.notesSeen?.includes(hash(notes)),
  );
}
