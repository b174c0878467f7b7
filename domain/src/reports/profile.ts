import { type Day, shiftDay } from '../days';
import { opponentLine } from '../games/results';
import { seasonOn } from '../games/seasons';
import type { Book } from '../records/book';
import type { Live } from '../records/registry';
import { occurrencesBetween } from '../schedule/occurrences';
import { categoryLevels, formatAverage } from '../skills/levels';
import { newestVideos } from '../videos/library';
import { type Almanac, section, type Summary, tally } from './summary';

const DAYS_AHEAD = 365;

/** For tryouts and recruiting. It goes to strangers, so it has no place or time of day, and no uploaded clip. */
export function buildProfile(
  book: Book,
  { id, name, birthYear, position, club, jerseyNumber }: Live<'athlete'>,
  { today, hasRatings }: { today: Day; hasRatings: boolean },
  { fullDate }: Almanac,
): Summary {
  const season = seasonOn(book, id, today);
  const highlights = newestVideos(book.list('video', id)).filter(
    ({ highlight, source }) => highlight && source === 'link',
  );
  const games = occurrencesBetween(book, id, today, shiftDay(today, DAYS_AHEAD), today).filter(
    ({ type, cancelled }) => type === 'game' && !cancelled,
  );
  const levels = hasRatings ? categoryLevels(book, id).filter(({ rated }) => rated > 0) : [];
  return {
    title: `${name}’s player profile`,
    kind: 'Player Profile',
    name,
    dates: `${season.name} season`,
    lead: [`Born ${birthYear}`, jerseyNumber != null && `#${jerseyNumber}`, position, club].filter(Boolean).join(' · '),
    figures: [
      tally(season.games.length, 'Game'),
      tally(season.minutes, 'Minute'),
      tally(season.goals, 'Goal'),
      tally(season.assists, 'Assist'),
    ],
    // These bounds are what keeps it to one page.
    sections: [
      ...section({ title: 'Highlights', most: 4 }, highlights, ({ title, url, date }) => ({
        title,
        url: url ?? undefined,
        value: fullDate(date),
      })),
      ...section({ title: 'Coming Games', most: 4 }, games, ({ title, opponent, homeAway = 'home', day }) => ({
        title: opponent ? opponentLine({ opponent, homeAway }) : title,
        value: fullDate(day),
      })),
      ...section({ title: 'Skills, as Rated by the Family', most: levels.length }, levels, ({ category, average }) => ({
        title: category,
        value: `${formatAverage(average)} of 5`,
      })),
    ].map((part) => ({ ...part, more: 0 })),
  };
}
