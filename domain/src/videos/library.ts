import type { Day } from '../days';
import { memoize, compareText, groupBy } from '../lists';
import type { ActiveRecord } from '../records/registry';

export type Video = ActiveRecord<'video'>;
type Game = ActiveRecord<'gameReview'>;

function byNewest(a: Video | Game, b: Video | Game): number {
  return compareText(b.date, a.date);
}

/** A day's videos go by title, so that an edit of anything else moves no tile. */
export const newestVideos = memoize((videos: readonly Video[]): readonly Video[] =>
  [...videos].sort((a, b) => byNewest(a, b) || compareText(a.title, b.title) || compareText(a.id, b.id)),
);

/** The most used first. */
export const tagsIn = memoize((videos: readonly Video[]): readonly string[] => {
  const uses = groupBy(
    videos.flatMap(({ tags }) => tags),
    (tag) => tag,
  );
  return [...uses].sort(([a, ofA], [b, ofB]) => ofB.length - ofA.length || compareText(a, b)).map(([tag]) => tag);
});

export interface VideoFilter {
  highlightsOnly: boolean;
  /** A video must have them all. */
  tags: readonly string[];
  search: string;
}

export const NO_FILTER: VideoFilter = { highlightsOnly: false, tags: [], search: '' };

const folded = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();
const wordsOf = memoize(({ title, tags, notes }: Video) => folded([title, ...tags, notes].join(' ')));

export function filterVideos(videos: readonly Video[], { highlightsOnly, tags, search }: VideoFilter): Video[] {
  const wanted = folded(search)
    .split(/[\s,#]+/)
    .filter(Boolean);
  return videos.filter(
    (video) =>
      (video.highlight || !highlightsOnly) &&
      tags.every((tag) => video.tags.includes(tag)) &&
      wanted.every((word) => wordsOf(video).includes(word)),
  );
}

const newestGames = memoize((games: readonly Game[]) => [...games].sort(byNewest));

/** The games that a video of this day may show: the one after it, the last four up to it, and the one it has. */
export function gamesAround(games: readonly Game[], day: Day, linkedId: string | null | undefined): Game[] {
  const sorted = newestGames(games);
  const later = sorted.filter(({ date }) => date > day).length;
  return sorted.filter(({ id }, index) => id === linkedId || (index >= later - 1 && index < later + 4));
}
