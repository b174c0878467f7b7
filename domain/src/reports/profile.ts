import { type Day, shiftDay } from '../days';
import { formatOpponent } from '../games/results';
import { getLatestSeasonYear, listReviews } from '../games/seasons';
import { getTotals } from '../games/totals';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { occurrencesBetween } from '../schedule/occurrences';
import { getCategoryLevels, formatAverage } from '../skills/levels';
import { newestVideos } from '../videos/library';
import { type Almanac, section, type Summary, tally } from './summary';

const DAYS_AHEAD = 365;

/** For tryouts and recruiting. It goes to strangers, so it has no place or time of day, and no uploaded clip. */
export function buildProfile(
  recordSet: RecordSet,
  { id, name, birthYear, position, club, jerseyNumber }: ActiveRecord<'athlete'>,
  { today, hasRatings }: { today: Day; hasRatings: boolean },
  { fullDate }: Almanac,
): Summary {
  const season = getLatestSeasonYear(recordSet, id, today);
  const totals = getTotals(listReviews(recordSet, id, season));
  const highlights = newestVideos(recordSet.list('video', id)).filter(
    ({ highlight, source }) => highlight && source === 'link',
  );
  const games = occurrencesBetween(recordSet, id, today, shiftDay(today, DAYS_AHEAD), today).filter(
    ({ type, cancelled }) => type === 'game' && !cancelled,
  );
  const levels = hasRatings ? getCategoryLevels(recordSet, id).filter(({ rated }) => rated > 0) : [];
  return {
    title: `${name}’s player profile`,
    kind: 'Player Profile',
    name,
    dates: `${season.name} season`,
    lead: [`Born ${birthYear}`, jerseyNumber != null && `#${jerseyNumber}`, position, club].filter(Boolean).join(' · '),
    figures: [
      tally(totals.gameCount, 'Game'),
      tally(totals.minutes ?? 0, 'Minute'),
      tally(totals.goals ?? 0, 'Goal'),
      tally(totals.assists ?? 0, 'Assist'),
    ],
    // These bounds are what keeps it to one page.
    sections: [
      ...section({ title: 'Highlights', most: 4 }, highlights, ({ title, url, date }) => ({
        title,
        url: url ?? undefined,
        value: fullDate(date),
      })),
      ...section({ title: 'Coming Games', most: 4 }, games, ({ title, opponent, homeAway = 'home', day }) => ({
        title: opponent ? formatOpponent({ opponent, homeAway }) : title,
        value: fullDate(day),
      })),
      ...section({ title: 'Skills, as Rated by the Family', most: levels.length }, levels, ({ category, average }) => ({
        title: category,
        value: `${formatAverage(average)} of 5`,
      })),
    ].map((part) => ({ ...part, more: 0 })),
  };
}
