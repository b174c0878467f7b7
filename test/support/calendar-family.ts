import { RecordSet } from '@cleatbook/domain/records/record-set';
import { LAST_DAY, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { onTestFinished } from 'vitest';
import { MOCK_FEEDS_ONLY, serveFeed, vcalendar } from './calendars';
import { createFamily } from './client';
import { deletionOf, record } from './records';
import { startServer, type TestServer } from './server';

export const TODAY = '2027-03-10';
export const LATER = '2027-03-10T15:01:00.000Z';

export function startCalendarServer() {
  return startServer({ now: () => Date.parse(`${TODAY}T15:00Z`), feedPolicy: MOCK_FEEDS_ONLY });
}

export async function createCalendarFamily(server: TestServer) {
  const family = await createFamily(server);
  await family.push(record('athlete'));
  const addCalendar = async (fields: object) =>
    (await family.call('POST', '/calendars', { athleteId: 'sam', name: 'Comets', ...fields })).body;
  const pullRecordSet = async () => RecordSet.empty.with(await family.pullAll());
  const listEvents = async () => occurrencesBetween(await pullRecordSet(), 'sam', '2027-01-01', LAST_DAY, TODAY);
  return {
    ...family,
    pullRecordSet,
    listEvents,
    listDays: async () => (await listEvents()).map(({ day }) => day.slice(5)),
    listNotes: async () => (await listEvents()).map(({ start, notes }) => `${start.slice(5, 13)} ${notes}`),
    /** Puts each event's current date in its note. */
    async addNotes() {
      const events = await listEvents();
      await family.push(...events.map(({ id, day }) => record('feedEventNote', { id, notes: day.slice(5) })));
    },
    deleteCalendar: (id: string) => family.push(deletionOf(record('calendarFeed', { id }), LATER)),
    addFile: (events: string[], fields = {}) => addCalendar({ text: vcalendar(...events), ...fields }),
    async addLink(events: string[], fields = {}) {
      const feed = await serveFeed(vcalendar(...events));
      onTestFinished(feed.stop);
      const { id } = await addCalendar({ url: feed.url, ...fields });
      const refreshWith = (nextEvents: string[]) => {
        feed.reply = vcalendar(...nextEvents);
        return family.call('POST', `/calendars/${id}/refresh`);
      };
      return { id, refreshWith };
    },
  };
}
