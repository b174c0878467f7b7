import { record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  launchApp,
  listRequests,
  navigate,
  press,
  readStoredRecords,
  stubRoute,
} from '../harness';

const CALENDARS_PATH = '/calendars?athleteId=sam';
const EVENT_PATH = '/event?athleteId=sam&id=cup';
const RECORDS = [
  record('athlete'),
  record('calendarFeed', { id: 'feed', name: 'Spring', reminderMinutes: 60 }),
  record('feedEvent', { id: 'cup', opponent: 'Falcons', homeAway: 'home' }),
];
const GAME = { type: 'game', title: 'Otters vs Herons', opponent: 'Herons', homeAway: 'home', cancelled: false };
const PREVIEW = {
  name: 'My Team Events',
  events: [{ ...GAME, start: '2027-03-13T10:00', end: '2027-03-13T11:00', allDay: false }],
  unreadable: 0,
  titleContext: { teamNames: ['Otters'], candidateNames: ['Otters', 'Herons'], hasDashMatchups: false },
};
const OVERLAP = {
  id: 'feed',
  name: 'Spring',
  hasLink: false,
  isSameLink: false,
  sharedCount: 1,
  removedCount: 12,
  movedCount: 1,
  supersededCount: 2,
};

async function findEvents(overlap?: object) {
  await launchApp({ records: RECORDS, path: CALENDARS_PATH });
  stubRoute('POST /calendars/preview-link', () => ({ body: { ...PREVIEW, overlap } }));
  stubRoute('POST /calendars', () => ({ body: { id: 'feed', added: 1, changed: 0, removed: 0 } }));
  await press('Add calendar');
  await fill('Calendar link', 'Subscribe at webcal://club.example/team.ics.');
  await press('Find events');
}

const listAddedCalendars = () => listRequests('POST /calendars').map(({ body }) => body);

flow.main('a parent corrects our team in the review', async () => {
  await findEvents();
  await press(/^Our team/);
  await press('Herons');
  expectVisible('Away game against Otters');
  await press('Add to schedule');
  expect(listAddedCalendars()).toMatchObject([{ url: 'https://club.example/team.ics', teamName: 'Herons' }]);
});

flow('a different calendar replaces none', async () => {
  await findEvents(OVERLAP);
  expectVisible(/Removes 12 upcoming events/);
  await press(/^Different calendar/);
  await press('Add to schedule');
  expect(listAddedCalendars()).toMatchObject([{ name: 'My Team Events', replaceId: null, isSeparate: true }]);
});

flow('a copy of a schedule starts with its reminder', async () => {
  await findEvents(OVERLAP);
  await press(/^Same schedule.*moves 1 event and hides 2 events/);
  await press('Add to schedule');
  expect(listAddedCalendars()).toMatchObject([{ copyOfId: 'feed', reminderMinutes: 60, replaceId: null }]);
});

flow('an answer about stored calendars can be changed', async () => {
  await launchApp({
    records: [...RECORDS, record('calendarFeed', { id: 'file', name: 'Spring' })],
    path: CALENDARS_PATH,
  });
  await press('Is this the same schedule as Spring?');
  await press(/^Different calendar/);
  expectAbsent('Is this the same schedule as Spring?');
  await navigate('/calendar?id=file');
  await press(/^Same schedule as/);
  await press(/^Spring/);
  await press('Save calendar');
  expect(await readStoredRecords('calendarFeed')).toContainEqual(
    expect.objectContaining({ copyOfId: 'feed', isSeparate: false }),
  );
});

flow('a replacement keeps the calendar’s settings', async () => {
  await findEvents(OVERLAP);
  await press(/^Replace/);
  await press('Update calendar');
  expect(listAddedCalendars()).toMatchObject([{ name: 'Spring', reminderMinutes: 60, replaceId: 'feed' }]);
});

flow('cancelling the question keeps the link in its field', async () => {
  await findEvents(OVERLAP);
  await press('Cancel');
  expect(getInput('Calendar link')).toHaveDisplayValue(/team\.ics/);
});

flow('a club event saves only the overrides that were touched', async () => {
  await launchApp({ records: RECORDS, path: EVENT_PATH });
  await press('Away');
  await press('Canceled');
  await press('Save event');
  const [note] = await readStoredRecords('feedEventNote');
  expect([note?.homeAway, note?.cancelled, note?.type, note?.opponent]).toEqual(['away', true, undefined, undefined]);
});

flow('a hidden event can be shown again', async () => {
  await launchApp({ records: RECORDS, path: CALENDARS_PATH });
  await navigate(EVENT_PATH);
  await press('Hide event');
  await press('Show Cup Game');
  expectAbsent('Hidden events');
});

flow('a note opens under its event’s title after the calendar is deleted', async () => {
  const note = record('feedEventNote', { id: 'cup', notes: 'White socks' });
  await launchApp({ records: [...RECORDS, note], path: CALENDARS_PATH });
  await press(/^Spring/);
  await press('Delete calendar');
  await press('Delete');
  await press(/^Cup Game/);
  expect(getInput('Notes')).toHaveDisplayValue('White socks');
});
