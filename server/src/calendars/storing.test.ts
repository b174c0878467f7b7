import { listOrphanedNotes } from '@cleatbook/domain/calendars/club-occurrences';
import { listClubChanges } from '@cleatbook/domain/today/club-changes';
import { getClubChangeRows } from '@cleatbook/mobile/src/features/week/home-rows';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createCalendarFamily, LATER, startCalendarServer, TODAY } from '../../../test/support/calendar-family';
import { serveFeed, vcalendar, vevent } from '../../../test/support/calendars';
import { createHomeContext } from '../../../test/support/home';
import { record } from '../../../test/support/records';
import type { TestServer } from '../../../test/support/server';
import { createDigest } from './reader';

const TUESDAY = vevent('tuesday', ':20270323T170000', 'Practice');
const THURSDAY = vevent('thursday', ':20270325T170000', 'Practice');
const FALCONS = vevent('falcons', ':20270327T100000', 'Comets vs Falcons');
const EAGLES = vevent('eagles', ':20270403T100000', 'Comets at Eagles');
const SEASON = [TUESDAY, THURSDAY, FALCONS, EAGLES];
const MOVED_SEASON = [TUESDAY, THURSDAY, FALCONS.replace('0327', '0328'), EAGLES];
const LEAGUE = [
  vevent('101', ':20270327T100000', 'Comets U14 v Falcons FC'),
  vevent('102', ':20270403T100000', 'Eagles v Comets U14'),
  vevent('103', ':20270410T100000', 'Comets U14 v Hawks'),
];

let server: TestServer;
beforeAll(async () => {
  server = await startCalendarServer();
});
afterAll(() => server.stop());

describe('several calendars', () => {
  test.for([
    ['stable', 'UID:'],
    ['random', 'UID:other-'],
  ] as const)('a game that a newer file with %s UIDs moved shows once, at its new time', async ([, uidPrefix]) => {
    const family = await createCalendarFamily(server);
    await family.addLink(SEASON);
    await family.addNotes();
    await family.addFile(MOVED_SEASON.map((event) => event.replace('UID:', uidPrefix)));
    expect(await family.listNotes()).toEqual(['03-23T17 03-23', '03-25T17 03-25', '03-28T10 03-27', '04-03T10 04-03']);
  });

  describe('with a link and a file that share no UIDs', () => {
    const changeUids = (events: string[]) => events.map((event) => event.replace('UID:', 'UID:other-'));
    const MOVED_PRACTICE = [TUESDAY.replace('0323', '0324'), THURSDAY, FALCONS, EAGLES];

    async function movePracticeInLink() {
      const family = await createCalendarFamily(server);
      await family.addFile(changeUids(SEASON));
      const link = await family.addLink(SEASON, { replaceId: null });
      await link.refreshWith(MOVED_PRACTICE);
      return { family, link };
    }

    test('a practice that the newer file moved shows once, at its new time', async () => {
      const family = await createCalendarFamily(server);
      await family.addLink(SEASON);
      await family.addFile(changeUids(MOVED_PRACTICE));
      expect(await family.listDays()).toEqual(['03-24', '03-25', '03-27', '04-03']);
    });

    test('a practice that the link moves later shows once, at its new time', async () => {
      const { family } = await movePracticeInLink();
      expect(await family.listDays()).toEqual(['03-24', '03-25', '03-27', '04-03']);
    });

    test('the refresh after a move writes nothing', async () => {
      const { family, link } = await movePracticeInLink();
      const { cursor } = await family.pull();
      await link.refreshWith(MOVED_PRACTICE);
      expect((await family.pull()).cursor).toBe(cursor);
    });

    test('Home has one row for the move', async () => {
      const { family } = await movePracticeInLink();
      const rows = getClubChangeRows(createHomeContext(await family.pullAll(), { now: '2027-03-22T12:00' }));
      expect(rows.map(({ details }) => details.flatMap(({ facts }) => facts).filter(Boolean))).toEqual([
        ['Moved by the club', 'Now 2027-03-24 17:00', 'Was 2027-03-23 17:00'],
      ]);
    });
  });

  test('two teams that share one weekly practice keep their own other ones', async () => {
    const family = await createCalendarFamily(server);
    const createPractices = (team: string, days: string[]) =>
      days.map((day) => vevent(team + day, `:2027${day}T170000`, 'Practice'));
    await family.addLink(createPractices('blue', ['0316', '0317', '0323', '0324']));
    await family.addLink(createPractices('white', ['0316', '0318', '0323', '0325']));
    expect(await family.listDays()).toEqual(['03-16', '03-17', '03-18', '03-23', '03-24', '03-25']);
  });

  test('a link’s later change wins over a file', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(SEASON);
    await family.addFile(MOVED_SEASON);
    await link.refreshWith(SEASON.map((event) => event.replace('0327', '0329')));
    expect(await family.listDays()).toEqual(['03-23', '03-25', '03-29', '04-03']);
  });

  test('an older file moves nothing', async () => {
    const family = await createCalendarFamily(server);
    await family.addLink([FALCONS.replace('END:', 'LAST-MODIFIED:20270301T000000Z\r\nEND:')]);
    await family.addFile([FALCONS.replace('0327', '0328').replace('END:', 'LAST-MODIFIED:20270201T000000Z\r\nEND:')]);
    expect(await family.listDays()).toEqual(['03-27']);
  });

  test('a file does not keep a game on that its link has dropped', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(SEASON);
    await family.addFile(SEASON);
    await link.refreshWith([TUESDAY, THURSDAY, FALCONS]);
    expect((await family.listEvents()).at(-1)).toMatchObject({ opponent: 'Eagles', cancelled: true });
  });

  test('a league link that shares two games leaves the team’s practices', async () => {
    const family = await createCalendarFamily(server);
    await family.addFile(SEASON);
    await family.addLink(LEAGUE);
    expect(await family.listDays()).toEqual(['03-23', '03-25', '03-27', '04-03', '04-10']);
  });

  test('a refresh of overlapping calendars with no change writes nothing', async () => {
    const family = await createCalendarFamily(server);
    const [team, league] = [await family.addLink(SEASON), await family.addLink(LEAGUE)];
    const { cursor } = await family.pull();
    await team.refreshWith(SEASON);
    await league.refreshWith(LEAGUE);
    expect((await family.pull()).cursor).toBe(cursor);
  });

  test('deleting a calendar keeps the games that another has, with their notes', async () => {
    const family = await createCalendarFamily(server);
    const team = await family.addLink(SEASON);
    await family.addNotes();
    const league = await family.addLink(LEAGUE);
    await family.deleteCalendar(team.id);
    await league.refreshWith(LEAGUE);
    expect(await family.listNotes()).toEqual(['03-27T10 03-27', '04-03T10 04-03', '04-10T10 undefined']);
  });

  test('two teams’ practices at one hour in different places both show', async () => {
    const family = await createCalendarFamily(server);
    await family.addLink([vevent('a', ':20270323T170000', 'Practice', 'LOCATION:Oak Park')]);
    await family.addLink([vevent('b', ':20270323T170000', 'Practice', 'LOCATION:School gym')]);
    expect(await family.listDays()).toEqual(['03-23', '03-23']);
  });

  test('practices that only looked alike part when one moves', async () => {
    const family = await createCalendarFamily(server);
    await family.addLink([TUESDAY]);
    const second = await family.addLink([vevent('b', ':20270323T170000', 'Practice')]);
    await second.refreshWith([vevent('b', ':20270324T170000', 'Practice')]);
    expect(await family.listDays()).toEqual(['03-23', '03-24']);
  });

  test('a game that release 1.0 stored twice becomes the one that has a review', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(MOVED_SEASON);
    const times = { start: '2027-03-28T10:00', end: '2027-03-28T10:00' };
    const copy = { ...times, id: 'club-copy', title: 'Comets vs Falcons', sourceKey: `${createDigest('falcons')}.0` };
    await family.push(record('calendarFeed', { id: 'feed' }));
    await server.context.write(family.familyId, (write) =>
      write.put([record('feedEvent', { ...copy, updatedBy: 'server' })]),
    );
    await family.push(record('gameReview', { eventId: 'club-copy' }));
    await link.refreshWith(MOVED_SEASON);
    expect((await family.listEvents()).filter(({ day }) => day === '2027-03-28')).toMatchObject([{ id: 'club-copy' }]);
  });
});

describe('replacing a calendar', () => {
  test('a preview says what a replacement would remove', async () => {
    const family = await createCalendarFamily(server);
    const { id } = await family.addFile(SEASON);
    const league = await serveFeed(vcalendar(...LEAGUE));
    onTestFinished(league.stop);
    const { body } = await family.call('POST', '/calendars/preview-link?athleteId=sam', { url: league.url });
    expect(body.overlap).toMatchObject({ id, name: 'Comets', sharedCount: 2, removedCount: 2, isSameLink: false });
  });

  test('a newer file keeps the calendar’s settings', async () => {
    const family = await createCalendarFamily(server);
    await family.addFile(SEASON, { name: 'Spring', reminderMinutes: 60 });
    await family.addFile(MOVED_SEASON);
    const feeds = (await family.pullRecordSet()).list('calendarFeed');
    expect(feeds).toMatchObject([{ name: 'Spring', reminderMinutes: 60 }]);
  });

  test('`replaceId` removes the events that the new calendar lacks', async () => {
    const family = await createCalendarFamily(server);
    const { id } = await family.addFile(SEASON);
    expect(await family.addFile(LEAGUE, { replaceId: id })).toEqual({ id, added: 1, changed: 2, removed: 2 });
  });

  test('`replaceId` cannot name a sibling’s calendar', async () => {
    const family = await createCalendarFamily(server);
    await family.push(record('athlete', { id: 'mia' }));
    const { id } = await family.addFile(SEASON, { athleteId: 'mia' });
    expect(await family.addFile(LEAGUE, { replaceId: id })).toMatchObject({ code: 'notFound' });
  });
});

describe('notes', () => {
  test('follow a practice that moves into another’s old slot', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(SEASON);
    await family.addNotes();
    await link.refreshWith([TUESDAY.replace('0323', '0325'), THURSDAY.replace('0325', '0326'), FALCONS, EAGLES]);
    expect(await family.listNotes()).toEqual(['03-25T17 03-23', '03-26T17 03-25', '03-27T10 03-27', '04-03T10 04-03']);
  });

  test.for([
    ['hour', 'series', '0323T18', ['03-23T18 03-23', '03-30T18 03-30']],
    ['weekday', 'series', '0324T17', ['03-24T17 03-23', '03-31T17 03-30']],
    ['weekday and UID', 'next', '0324T18', ['03-24T18 03-23', '03-31T18 03-30']],
  ] as const)('follow a series to another %s', async ([, uid, start, expected]) => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink([vevent('series', ':20270323T170000', 'Practice', 'RRULE:FREQ=WEEKLY;COUNT=2')]);
    await family.addNotes();
    await link.refreshWith([vevent(uid, `:2027${start}0000`, 'Practice', 'RRULE:FREQ=WEEKLY;COUNT=2')]);
    expect(await family.listNotes()).toEqual(expected);
  });

  test.for([
    ['title', 'Comets vs Falcons'],
    ['description', 'Game\r\nDESCRIPTION:Comets vs Falcons'],
  ] as const)('of a hidden game do not pass to a new one with another %s', async ([, title]) => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink([TUESDAY, vevent('falcons', ':20270327T100000', title)]);
    const [, game] = await family.listEvents();
    await family.push(record('feedEventNote', { id: game?.id, hidden: true, notes: 'Away that weekend' }));
    await link.refreshWith([TUESDAY, vevent('hawks', ':20270327T100000', title.replace('Falcons', 'Hawks'))]);
    expect(await family.listEvents()).toMatchObject([{}, { opponent: 'Hawks', notes: undefined }]);
  });

  test.for([
    ['Comets vs Falcons', 'Cup final'],
    ['Lions vs Owls', 'Lions vs Bears'],
  ] as const)('of the hidden %j do not pass to %j in a feed with random UIDs', async ([title, nextTitle]) => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink([vevent('first', ':20270327T100000', title)]);
    await family.push(record('feedEventNote', { id: (await family.listEvents())[0]?.id, hidden: true }));
    await link.refreshWith([vevent('second', ':20270327T100000', nextTitle)]);
    expect(await family.listEvents()).toMatchObject([{ title: nextTitle }]);
  });

  test('follow a practice to another day in a feed with random UIDs', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink([TUESDAY]);
    await family.addNotes();
    await link.refreshWith([THURSDAY]);
    expect(await family.listNotes()).toEqual(['03-25T17 03-23']);
  });

  test('keep their event on the schedule as cancelled when it leaves the feed', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink([TUESDAY, EAGLES]);
    await family.addNotes();
    await link.refreshWith([TUESDAY]);
    expect((await family.listEvents())[1]).toMatchObject({ cancelled: true, notes: '04-03' });
  });

  test('are listed after their calendar is deleted', async () => {
    const family = await createCalendarFamily(server);
    const { id } = await family.addFile([EAGLES]);
    await family.addNotes();
    await family.deleteCalendar(id);
    expect(listOrphanedNotes(await family.pullRecordSet(), 'sam')).toMatchObject([{ notes: '04-03' }]);
  });

  test('return when a deleted calendar is added again', async () => {
    const family = await createCalendarFamily(server);
    const { id } = await family.addFile([EAGLES]);
    await family.addNotes();
    await family.deleteCalendar(id);
    await family.addLink([EAGLES]);
    expect(await family.listNotes()).toEqual(['04-03T10 04-03']);
  });
});

describe('a game of the next week that leaves the feed', () => {
  async function removeSaturdayGame() {
    const family = await createCalendarFamily(server);
    const link = await family.addLink([FALCONS.replace('0327', '0313'), TUESDAY]);
    await link.refreshWith([TUESDAY]);
    return { family, link };
  }

  test('is a cancellation for Home', async () => {
    const { family } = await removeSaturdayGame();
    const changes = listClubChanges(await family.pullRecordSet(), 'sam', `${TODAY}T12:00`);
    expect(changes).toMatchObject([{ kind: 'cancelled', event: { opponent: 'Falcons' } }]);
  });

  test('is not written again by the next refresh', async () => {
    const { family, link } = await removeSaturdayGame();
    const { cursor } = await family.pull();
    await link.refreshWith([TUESDAY]);
    expect((await family.pull()).cursor).toBe(cursor);
  });

  test('is on again when it returns', async () => {
    const { family, link } = await removeSaturdayGame();
    const [game] = await family.listEvents();
    await link.refreshWith([TUESDAY, FALCONS]);
    expect(await family.listEvents()).toMatchObject([{}, { id: game?.id, day: '2027-03-27', cancelled: false }]);
  });
});

describe('a corrected team name', () => {
  test('holds through a refresh', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink([FALCONS], { teamName: 'Falcons' });
    await link.refreshWith([FALCONS.replace('0327', '0328')]);
    expect(await family.listEvents()).toMatchObject([{ day: '2027-03-28', opponent: 'Comets', homeAway: 'away' }]);
  });

  test('applies to a file’s stored events', async () => {
    const family = await createCalendarFamily(server);
    const { id } = await family.addFile([FALCONS]);
    await family.push(record('calendarFeed', { id, teamName: 'Falcons', updatedAt: LATER }));
    expect(await family.listEvents()).toMatchObject([{ opponent: 'Comets', homeAway: 'away' }]);
  });
});
