import { isKeeper } from '@cleatbook/domain/athletes/position';
import { shiftDay } from '@cleatbook/domain/days';
import type { SampleContext, SampleWeek } from './context';
import { getGameId } from './games';
import { hasSaturdayGame } from './seasons';

const HIGHLIGHT_INTERVAL_WEEKS = 4;
const TRAINING_VIDEOS = [
  { title: 'Wall passes', tags: ['left foot'] },
  { title: 'Cone dribbling', tags: ['1v1'] },
  { title: 'Juggling record', tags: ['first touch'] },
  { title: 'Free kicks', tags: ['set piece'] },
  { title: 'Turns', tags: ['first touch'] },
];
const GAME_VIDEOS = {
  outfield: [
    { title: 'Pressing', tags: ['pressing'], moments: ['Cuts off the pass', 'Wins the ball back'] },
    { title: 'Build-up', tags: ['first touch'], moments: ['Looks before the pass', 'Turns away', 'Through ball'] },
    { title: 'Counterattack', tags: ['1v1'], moments: ['Run into space'] },
  ],
  keeper: [
    { title: 'Saves', tags: ['save'], moments: ['Set before the shot', 'Low dive to the left'] },
    { title: 'Breakaway', tags: ['save', '1v1'], moments: ['Stays big'] },
    { title: 'Goal kicks', tags: ['set piece'], moments: [] },
  ],
};

function pickInRotation<Item>(items: readonly Item[], weeksAgo: number): Item {
  return items[weeksAgo % items.length] as Item;
}

export function getVideoId({ getId }: SampleContext, athleteId: string, weeksAgo: number): string {
  return getId('video', athleteId, weeksAgo);
}

/** Adds a link each week: to a training video, or in odd weeks to a game's video with its moments. */
export function addVideo(week: SampleWeek): void {
  const { add, random, athlete, monday, weeksAgo, today } = week;
  const date = shiftDay(monday, 5);
  if (date >= today) return;
  const videoId = getVideoId(week, athlete.id, weeksAgo);
  const searchPage = random.pick(['www.youtube.com/results?search_query', 'vimeo.com/search?q']);
  const url = `https://${searchPage}=soccer+drill+${random.between(1, 999)}`;
  const link = { athleteId: athlete.id, source: 'link' as const, url, date };
  if (weeksAgo % 2 === 0 || !hasSaturdayGame(week)) {
    add(
      'video',
      date,
      { ...link, ...pickInRotation(TRAINING_VIDEOS, weeksAgo), kind: 'training', highlight: false },
      videoId,
    );
    return;
  }

  const { title, tags, moments } = pickInRotation(GAME_VIDEOS[isKeeper(athlete) ? 'keeper' : 'outfield'], weeksAgo);
  const gameId = getGameId(week, athlete.id, weeksAgo);
  const highlight = weeksAgo % HIGHLIGHT_INTERVAL_WEEKS === 1;
  add('video', date, { ...link, kind: 'game', gameId, title, tags, highlight }, videoId);
  for (const [index, text] of moments.entries())
    add('videoMoment', date, { videoId, text, offsetSec: 60 * index + random.between(5, 55) });
}
