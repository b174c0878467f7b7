import { listOrphanedNotes } from '@cleatbook/domain/calendars/club-occurrences';
import { listClubChanges } from '@cleatbook/domain/today/club-changes';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createCalendarFamily, LATER, startCalendarServer, TODAY } from '../../../test/support/calendar-family';
import { createEvents, getDays, serveFeed, vcalendar } from '../../../test/support/calendars';
import { record } from '../../../test/support/records';
import type { TestServer } from '../../../test/support/server';

const addLine = (line: string) => (event: string) => event.replace('END:', `${line}\r\nEND:`);
const moveEvent = (events: string[], from: string, to: string) =>
  events.map((event) => event.replace(`:2027${from}T`, `:2027${to}T`));

const PRACTICES = ['03-16', '03-23', '03-30', '04-06'];
const GAMES = ['03-20 Comets vs Falcons', '03-27 Comets at Eagles', '04-03 Comets vs Hawks'];

let server: TestServer;
beforeAll(async () => {
  server = await startCalendarServer();
});
afterAll(() => server.stop());

async function addLinkAndCopy(linkEntries: readonly string[], fileEntries: readonly string[]) {
  const family = await createCalendarFamily(server);
  const linkEvents = createEvents(...linkEntries);
  const link = await family.addLink(linkEvents, { reminderMinutes: 60 });
  await family.addNotes();
  const file = await family.addFile(createEvents(...fileEntries), { copyOfId: link.id });
  return { family, link, linkEvents, file };
}

describe('a newer file of the same schedule', () => {
  test('leaves a past event that has a note', async () => {
    const { family } = await addLinkAndCopy(['02-23', '03-02', '03-16'], ['02-23', '03-16']);
    expect(await family.listDays()).toEqual(['02-23', '03-02', '03-16']);
  });

  test('carries a note to another week', async () => {
    const { family } = await addLinkAndCopy(PRACTICES, ['03-16', '03-30', '04-01', '04-06']);
    expect(await family.listNotes()).toContain('04-01T17 03-23');
  });

  test('keeps a moved event hidden', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(createEvents(...PRACTICES));
    await family.push(record('feedEventNote', { id: (await family.listEvents())[1]?.id, hidden: true }));
    await family.addFile(createEvents('03-16', '03-30', '04-01', '04-06'), { copyOfId: link.id });
    expect(await family.listDays()).toEqual(['03-16', '03-30', '04-06']);
  });

  test('gives its new events the schedule’s reminder', async () => {
    const { family } = await addLinkAndCopy(PRACTICES, [...PRACTICES, '04-13']);
    expect((await family.listEvents()).at(-1)).toMatchObject({ day: '2027-04-13', reminderMinutes: 60 });
  });

  test('leaves reachable the note of an event that it lacks', async () => {
    const { family } = await addLinkAndCopy(PRACTICES, ['03-16', '03-30', '04-06']);
    expect(listOrphanedNotes(await family.pullRecordSet(), 'sam')).toMatchObject([{ notes: '03-23' }]);
  });

  test('shows its own arrival time', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(createEvents('03-16'));
    await family.addFile(createEvents('03-16').map(addLine('DESCRIPTION:Arrive by 4:30')), { copyOfId: link.id });
    expect(await family.listEvents()).toMatchObject([{ arrivalMinutes: 30 }]);
  });

  test('keeps a place that only the link names', async () => {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(createEvents('03-16').map(addLine('LOCATION:Oak Park')));
    await family.addFile(createEvents('03-16'), { copyOfId: link.id });
    expect(await family.listEvents()).toMatchObject([{ location: 'Oak Park' }]);
  });

  test('gives the schedule back to the link when it is deleted', async () => {
    const { family, file } = await addLinkAndCopy(PRACTICES, ['03-17', '04-06']);
    await family.deleteCalendar(file.id);
    expect(await family.listDays()).toEqual(PRACTICES);
  });

  test.for(['copyOfId', 'replaceId'])('loses to a third one that names it in `%s`', async (field) => {
    const { family, file } = await addLinkAndCopy(PRACTICES, ['03-17', '04-06']);
    await family.addFile(createEvents('03-16', '03-23', '04-07'), { [field]: file.id });
    expect(await family.listNotes()).toEqual(['03-16T17 03-16', '03-23T17 03-23', '04-07T17 04-06']);
  });

  test('is previewed with what it would change', async () => {
    const family = await createCalendarFamily(server);
    await family.addLink(createEvents(...PRACTICES));
    const feed = await serveFeed(vcalendar(...createEvents('03-17', '04-07')));
    onTestFinished(feed.stop);
    const { body } = await family.call('POST', '/calendars/preview-link?athleteId=sam', { url: feed.url });
    expect(body.overlap).toMatchObject({ movedCount: 2, supersededCount: 2 });
  });
});

describe('a link that is refreshed after a newer file', () => {
  const FILE = ['03-17', '03-30', '04-06'];

  test('writes nothing if it has not changed', async () => {
    const { family, link, linkEvents } = await addLinkAndCopy(PRACTICES, FILE);
    const { cursor } = await family.pull();
    await link.refreshWith(linkEvents);
    expect((await family.pull()).cursor).toBe(cursor);
  });

  test.for([
    ['the file moved', '0316', '0319', ['03-19', '03-30', '04-06']],
    ['the file lacks', '0323', '0324', ['03-17', '03-24', '03-30', '04-06']],
    ['both had', '0406', '0414', ['03-17', '03-30', '04-14']],
  ] as const)('wins only for the event that it moves, if %s it', async ([, from, to, expected]) => {
    const { family, link, linkEvents } = await addLinkAndCopy(PRACTICES, FILE);
    await link.refreshWith(moveEvent(linkEvents, from, to));
    expect(await family.listDays()).toEqual(expected);
  });

  test('cancels an event that the file moved by dropping it', async () => {
    const { family, link, linkEvents } = await addLinkAndCopy(PRACTICES, FILE);
    await link.refreshWith(linkEvents.slice(1));
    expect((await family.listEvents())[0]).toMatchObject({ day: '2027-03-17', cancelled: true });
  });

  test('moves a game that only the file had', async () => {
    const { family, link, linkEvents } = await addLinkAndCopy(GAMES, [...GAMES, '04-10 Comets vs Owls']);
    await link.refreshWith([...linkEvents, ...createEvents('04-24 Comets vs Owls')]);
    expect(await family.listDays()).toEqual([...getDays(GAMES), '04-24']);
  });

  test('announces no second move when it catches up', async () => {
    const { family, link, linkEvents } = await addLinkAndCopy(PRACTICES, FILE);
    const listChanges = async () => listClubChanges(await family.pullRecordSet(), 'sam', `${TODAY}T12:00`);
    const [change] = await listChanges();
    await link.refreshWith(moveEvent(linkEvents, '0316', '0317'));
    expect(await listChanges()).toMatchObject([{ key: change?.key, previousTime: { start: '2027-03-16T17:00' } }]);
  });

  test('keeps the notes when it catches up under new UIDs', async () => {
    const { family, link } = await addLinkAndCopy(PRACTICES, FILE);
    await link.refreshWith(createEvents(...FILE));
    expect(await family.listNotes()).toEqual(['03-17T17 03-16', '03-30T17 03-30', '04-06T17 04-06']);
  });
});

describe('a different calendar', () => {
  test('hides no game against the same opponent', async () => {
    const family = await createCalendarFamily(server);
    await family.addLink(createEvents(...GAMES));
    await family.addFile(createEvents(...GAMES.slice(1), '04-10 Comets vs Falcons'), { isSeparate: true });
    expect(await family.listDays()).toEqual([...getDays(GAMES), '04-10']);
  });

  test('cannot be a sibling’s', async () => {
    const family = await createCalendarFamily(server);
    await family.push(record('athlete', { id: 'mia' }));
    const { id } = await family.addFile(createEvents(...GAMES), { athleteId: 'mia' });
    expect(await family.addFile(createEvents(...GAMES), { copyOfId: id })).toMatchObject({ code: 'notFound' });
  });
});

describe('calendars that nobody was asked about', () => {
  const MOVED_GAMES = ['03-27 Comets at Eagles', '04-10 Comets vs Falcons', '04-11 Comets vs Hawks'];

  async function addUnanswered(linkEntries: string[], fileEntries: string[]) {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(createEvents(...linkEntries));
    const { id } = await family.addFile(createEvents(...fileEntries));
    const saveAnswer = (fields: object) => family.push(record('calendarFeed', { id, updatedAt: LATER, ...fields }));
    return { family, link, saveAnswer };
  }

  /** Release 1.0 stored only those of a file's events that an earlier calendar lacked. */
  async function addRelease1File(title: string, start: string) {
    const family = await createCalendarFamily(server);
    const link = await family.addLink(createEvents(...PRACTICES, ...GAMES));
    await family.push(record('calendarFeed', { id: 'feed' }));
    const event = record('feedEvent', {
      id: 'club-moved',
      title,
      opponent: 'Eagles',
      homeAway: 'away',
      start,
      end: start,
    });
    await server.context.write(family.familyId, (write) => write.put([{ ...event, updatedBy: 'server' }]));
    const confirmCopy = () => family.push(record('calendarFeed', { id: 'feed', copyOfId: link.id, updatedAt: LATER }));
    return { family, confirmCopy };
  }

  test('show moved games once if they have an identical game', async () => {
    const { family } = await addUnanswered(GAMES, MOVED_GAMES);
    expect(await family.listDays()).toEqual(getDays(MOVED_GAMES));
  });

  test('keep an event that the file lacks', async () => {
    const { family } = await addUnanswered(GAMES, [GAMES[0]!, GAMES[2]!]);
    expect(await family.listDays()).toEqual(getDays(GAMES));
  });

  test('keep all practices if nothing shows that they are one team’s', async () => {
    const { family } = await addUnanswered(['03-16', '03-17'], ['03-16', '03-18']);
    expect(await family.listDays()).toEqual(['03-16', '03-17', '03-18']);
  });

  test('show a moved practice once after a parent says that they are one schedule', async () => {
    const { family, link, saveAnswer } = await addUnanswered(['03-16', '03-17'], ['03-16', '03-25']);
    await saveAnswer({ copyOfId: link.id });
    expect(await family.listDays()).toEqual(['03-16', '03-25']);
  });

  test('show every game after a parent says that they differ', async () => {
    const { family, saveAnswer } = await addUnanswered(GAMES, MOVED_GAMES);
    await saveAnswer({ isSeparate: true });
    expect(await family.listDays()).toEqual(['03-20', '03-27', '04-03', '04-10', '04-11']);
  });

  test('take only the move from a file of release 1.0', async () => {
    const { family, confirmCopy } = await addRelease1File('Comets at Eagles', '2027-04-17T10:00');
    await confirmCopy();
    expect(await family.listDays()).toEqual(['03-16', '03-20', '03-23', '03-30', '04-03', '04-06', '04-17']);
  });

  test('keep a game whose outdated copy the family has hidden', async () => {
    const { family, confirmCopy } = await addRelease1File('Comets at Eagles', '2027-04-17T10:00');
    const outdated = (await family.listEvents()).find(({ day }) => day === '2027-03-27');
    await family.push(record('feedEventNote', { id: outdated?.id, hidden: true }));
    await confirmCopy();
    expect(await family.listDays()).toContain('04-17');
  });
});
