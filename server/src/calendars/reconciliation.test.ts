import { shiftDay } from '@cleatbook/domain/days';
import { LAST_DAY, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createEvents, getDays, vcalendar } from '../../../test/support/calendars';
import { createRecordSet, record } from '../../../test/support/records';
import { createFamilyClock } from './clock';
import type { EventRow } from './copies';
import { readCalendar } from './reader';
import { planUpdate } from './update-plan';

const TODAY = '2027-03-10';
const PRACTICES = ['03-16', '03-23', '03-30', '04-06'];
const GAMES = ['03-20 Comets vs Falcons', '03-27 Comets at Eagles', '04-03 Comets vs Hawks'];
const FEEDS = [record('calendarFeed', { id: '1', hasLink: true }), record('calendarFeed', { id: '2', copyOfId: '1' })];

/** The schedule after a link is added, then a file as a copy of it, and then each refresh of the link. */
function listVisibleDays(...readings: (readonly string[])[]) {
  const rows = new Map<string, EventRow>();
  for (const [index, entries] of readings.entries()) {
    const { writtenRows, deletedIds } = planUpdate({
      athleteId: 'sam',
      feedId: index === 1 ? '2' : '1',
      reading: readCalendar(vcalendar(...createEvents(...entries)), { from: TODAY, to: '2027-12-31', timeZone: 'UTC' }),
      clock: createFamilyClock(Date.parse(TODAY), 'UTC'),
      storedRows: [...rows.values()],
      feeds: createRecordSet(...FEEDS).list('calendarFeed'),
      references: { ids: new Set(), hiddenIds: new Set() },
      isRefresh: index > 1,
    });
    for (const row of writtenRows) rows.set(row.id, row);
    for (const id of deletedIds) rows.delete(id);
  }
  const recordSet = createRecordSet(...FEEDS, ...[...rows.values()].map((row) => record('feedEvent', row)));
  return occurrencesBetween(recordSet, 'sam', TODAY, LAST_DAY, TODAY).map(({ day }) => day.slice(5));
}

describe('a newer file of the same schedule', () => {
  test.for([
    ['every practice moved', PRACTICES, ['03-17', '03-24', '03-31', '04-07']],
    ['a practice in another week', PRACTICES, ['03-16', '03-30', '04-01', '04-06']],
    ['the first practice after the last', PRACTICES, ['03-23', '03-30', '04-06', '04-15']],
    ['a practice moved under another title', PRACTICES, ['03-16', '03-30', '04-01 Indoor practice', '04-06']],
    ['one practice left out', PRACTICES, ['03-16', '03-30', '04-06']],
    ['two practices merged into one', PRACTICES, ['03-16', '03-18', '04-06']],
    ['every game moved', GAMES, ['03-21 Comets vs Hawks', '04-10 Comets vs Falcons', '04-17 Comets at Eagles']],
    ['games in other words', GAMES, ['03-27 Eagles v Comets', '04-03 Comets v Hawks', '04-24 Comets v Falcons U14']],
    ['its only game in another month', ['03-20 Comets vs Falcons'], ['04-24 Comets vs Falcons']],
  ] as const)('with %s is the whole schedule', ([, linkEntries, fileEntries]) => {
    expect(listVisibleDays(linkEntries, fileEntries)).toEqual(getDays(fileEntries));
  });

  test.for([
    ['the next month', ['03-16', '03-23', '03-30'], ['04-01', '04-08', '04-15']],
    ['the next week', ['03-16', '03-18'], ['03-23', '03-25']],
    ['next season’s games', GAMES, GAMES.map((game, index) => `09-1${index}${game.slice(5)}`)],
    ['games alone', [...PRACTICES, ...GAMES], GAMES],
    ['the last weeks with an extra practice', ['03-11', ...PRACTICES], ['04-06', '04-08']],
  ] as const)('that has only %s hides nothing', ([, linkEntries, fileEntries]) => {
    expect(listVisibleDays(linkEntries, fileEntries)).toEqual(
      [...new Set(getDays([...linkEntries, ...fileEntries]))].sort(),
    );
  });

  test('with any two events moved is the whole schedule', () => {
    const season = [...PRACTICES, ...GAMES];
    const freeDays = Array.from({ length: 50 }, (_, index) => shiftDay(TODAY, index + 1).slice(5)).filter(
      (day) => !getDays(season).includes(day),
    );
    const pickTwoItems = (items: string[]) => fc.shuffledSubarray(items, { minLength: 2, maxLength: 2 });
    const property = fc.property(pickTwoItems(season), pickTwoItems(freeDays), (movedEntries, days) => {
      const fileEntries = season.map(
        (entry) => (days[movedEntries.indexOf(entry)] ?? entry.slice(0, 5)) + entry.slice(5),
      );
      expect(listVisibleDays(season, fileEntries)).toEqual(getDays(fileEntries).sort());
    });
    fc.assert(property, { seed: 6, numRuns: 50 });
  });
});

describe('a link with random UIDs, after a file moved its first practice', () => {
  const fileEntries = ['03-18', '03-23', '03-30', '04-06', '04-20'];

  test.for([
    ['makes that move and fills the old slot', ['03-16', ...fileEntries]],
    ['drops that practice and adds the file’s new one', fileEntries.slice(1)],
  ] as const)('is the whole schedule once it %s', ([, refreshedEntries]) => {
    expect(listVisibleDays(PRACTICES, fileEntries, refreshedEntries)).toEqual(refreshedEntries);
  });
});
