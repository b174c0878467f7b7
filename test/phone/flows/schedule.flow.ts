import { at, record } from '../../support/records';
import {
  advanceTime,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  launchApp,
  navigate,
  pickDateTime,
  press,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
  writeOnServer,
} from '../harness';

const SCHEDULE_PATH = '/athletes/sam/schedule';
const THURSDAY_ID = 'practice:2027-03-11';
const THURSDAY_FORM_PATH = `/event?athleteId=sam&id=${THURSDAY_ID}`;
const SYNC_INTERVAL_MS = 6000;
const sam = record('athlete');
const practice = record('eventSeries', { id: 'practice', startDate: '2027-03-01' });

const createSegment = (second: number, fields: object) =>
  record('eventSeries', { seriesId: 'practice', startDate: '2027-03-11', updatedAt: at(second), ...fields });

async function editThursday(...records: ReturnType<typeof record>[]) {
  await launchApp({ records: [sam, practice, ...records], path: SCHEDULE_PATH });
  await press(/^Practice Thu/);
  await press('Edit event');
}

flow.main('"all future" changes the practices from that date on', async () => {
  await editThursday();
  await pickDateTime(/^Start time/, '18:00');
  await press('Save event');
  await press('All future');
  await press('Back');
  expectVisible(/^Practice Tue, 17:00/, /^Practice Thu, 18:00 – 19:30/);
  await press('Next week');
  expectVisible(/^Practice Tue, 18:00/);
});

flow('moving a date says what "all future" would move', async () => {
  await editThursday();
  await pickDateTime(/^Date/, '2027-03-12');
  await press('Save event');
  expectVisible('All future moves every Thursday to Friday.');
});

flow('a delete of all future dates can be undone', async () => {
  await editThursday();
  await press('Delete event');
  await press('All future');
  expectVisible(/^Practice Tue/);
  expectAbsent(/^Practice Thu/);
  await press('Undo');
  expectVisible(/^Practice Thu/);
});

for (const [scope, title, detail] of [
  ['This one', 'Event: Practice', 'Sam, Mar 11'],
  ['All future', 'All future: Practice', 'Sam, from Mar 11'],
] as const) {
  flow(`Recently deleted restores "${scope}"`, async () => {
    await editThursday();
    await press('Delete event');
    await press(scope);
    await navigate('/recently-deleted');
    expectVisible(detail);
    await press(`Restore ${title}`);
    await navigate(SCHEDULE_PATH);
    expectVisible(/^Practice Thu/);
  });
}

flow('saving a date that another phone deleted asks before it puts it back', async () => {
  await editThursday();
  await fill('Notes', 'Still on');
  await runOnSecondPhone((phone) => phone.records.remove('event', THURSDAY_ID));
  await advanceTime(SYNC_INTERVAL_MS);
  await press('Save event');
  await press('Put it back');
  expect(await readStoredRecords('event')).toMatchObject([{ id: THURSDAY_ID, notes: 'Still on' }]);
});

flow('a draft keeps a change that arrived while the app was closed', async () => {
  await launchApp({ records: [sam, practice], path: THURSDAY_FORM_PATH });
  await fill('Notes', 'Bring cones');
  await writeOnServer([createSegment(1, { location: 'North field' })]);
  await relaunchApp({ path: SCHEDULE_PATH });
  await advanceTime(SYNC_INTERVAL_MS);
  await navigate(THURSDAY_FORM_PATH);
  expect(getInput('Notes')).toHaveDisplayValue('Bring cones');
  await press('Save event');
  await press('All future');
  expectVisible(/^Practice Thu.*North field, Bring cones/);
});

flow('notes that another phone’s "all future" covered can be kept', async () => {
  await editThursday(createSegment(1, { notes: 'Dana drives' }), createSegment(2, { notes: 'Red kit' }));
  await press('Keep both');
  await press('Save event');
  await press('All future');
  await press('Back');
  expectVisible(/^Practice Thu.*Red kit\s+Dana drives, Repeats$/);
});

flow('the week turns to an event that was just saved', async () => {
  await launchApp({ records: [sam], path: SCHEDULE_PATH });
  await press('Add event');
  await press('Game');
  await fill('Opponent', 'Northside');
  await press('Neutral');
  await pickDateTime(/^Date/, '2027-03-20');
  await press('Save event');
  expectVisible('Mar 15 to 21', /^Game vs Northside Sat.*Neutral/);
});

flow('a rest day on the selected day needs no times', async () => {
  await launchApp({ records: [sam], path: SCHEDULE_PATH });
  await press('Sunday, Mar 14: 0 events');
  await press('Add event');
  await press('Rest day');
  expectAbsent(/^Start time/);
  await press('Save event');
  expectVisible('Rest day Sun, All day');
});

flow('the next event leads to its week', async () => {
  const game = record('event', { start: '2027-03-20T10:00', end: '2027-03-20T11:00' });
  await launchApp({ records: [sam, game], path: '/athletes/sam/skills' });
  await press(/^Next event: Game/);
  expectVisible('Mar 15 to 21');
});

flow('an event can be for a second team', async () => {
  await editThursday(record('team', { id: 'futsal', name: 'Futsal' }));
  await press('Futsal');
  await press('Save event');
  await press('This one');
  expect(await readStoredRecords('event')).toMatchObject([{ teamId: 'futsal' }]);
});

flow('a game that has begun offers its review', async () => {
  await launchApp({ records: [sam, record('event', { opponent: 'Northside' })], path: SCHEDULE_PATH });
  await press('Review Game vs Northside');
  expectVisible('vs Northside', 'Save review');
});

flow('a row says that its event was missed', async () => {
  await launchApp({ records: [sam, practice], path: SCHEDULE_PATH });
  await press(/^Practice Tue/);
  await press('Didn’t go');
  await press('Back');
  expectVisible(/^Practice Didn’t go, Tue/);
});
