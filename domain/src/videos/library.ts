import { compareText, groupBy, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';

export type Video = ActiveRecord<'video'>;
export type VideoMoment = ActiveRecord<'videoMoment'>;

/** A day's videos go by title, so that an edit of anything else moves no tile. */
export const newestVideos = memoize((videos: readonly Video[]): readonly Video[] =>
  [...videos].sort((a, b) => compareText(b.date, a.date) || compareText(a.title, b.title) || compareText(a.id, b.id)),
);

export const sortMoments = memoize((moments: readonly VideoMoment[]): readonly VideoMoment[] =>
  [...moments].sort((a, b) => a.offsetSec - b.offsetSec || compareText(a.id, b.id)),
);

/** The most used first. */
export const listTags = memoize((videos: readonly Video[]): readonly string[] => {
  const usesByTag = groupBy(
    videos.flatMap(({ tags }) => tags),
    (tag) => tag,
  );
  return [...usesByTag]
    .sort(([a, usesOfA], [b, usesOfB]) => usesOfB.length - usesOfA.length || compareText(a, b))
    .map(([tag]) => tag);
});

export interface VideoFilter {
  highlightsOnly: boolean;
  /** A video must have them all. */
  tags: readonly string[];
  search: string;
}

export const NO_FILTER: VideoFilter = { highlightsOnly: false, tags: [], search: '' };

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();
}

const getVideoText = memoize(({ title, tags, notes }: Video) => foldText([title, ...tags, notes].join(' ')));
const getMomentText = memoize(({ text }: VideoMoment) => foldText(text));

/** The search also reads the videos' moments in `recordSet`. */
export function filterVideos(recordSet: RecordSet, videos: readonly Video[], filter: VideoFilter): Video[] {
  const words = foldText(filter.search)
    .split(/[\s,#]+/)
    .filter(Boolean);
  const hasWord = (video: Video, word: string): boolean =>
    getVideoText(video).includes(word) ||
    recordSet.list('videoMoment', video.id).some((videoMoment) => getMomentText(videoMoment).includes(word));
  return videos.filter(
    (video) =>
      (video.highlight || !filter.highlightsOnly) &&
      filter.tags.every((tag) => video.tags.includes(tag)) &&
      words.every((word) => hasWord(video, word)),
  );
}

/** Undefined for a link, and for a clip whose length no phone could read. */
export function getDurationSec({ clipDurationSec, durationSec, storageKey }: Video): number | undefined {
  return (storageKey ? clipDurationSec : undefined) ?? durationSec ?? undefined;
}
