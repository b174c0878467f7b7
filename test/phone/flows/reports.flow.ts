import { composeAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { sendSMSAsync } from 'expo-sms';
import { Share } from 'react-native';
import { record } from '../../support/records';
import {
  advanceTime,
  countRenders,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getElement,
  goOffline,
  launchApp,
  listRequests,
  pickDateTime,
  press,
  readStoredRecords,
  stubRoute,
} from '../harness';

const path = '/athletes/sam/reports';
const weeklyPath = '/weekly-report?athleteId=sam';
const settingsPath = '/auto-report?athleteId=sam';
const profilePath = '/player-profile?athleteId=sam';
const SEND_ROUTE = 'POST /report-schedules/sam/send';

const coach = record('coachContact', { id: 'rivera', phone: '+12015550123' });
const schedule = record('reportSchedule', { enabled: true, recipientIds: ['rivera'], signature: 'Alex' });
const records = [record('athlete'), record('workout'), record('gameReview'), coach];
const oldWorkout = record('workout', { title: 'Swim', date: '2027-02-20' });

const getSharedText = () => jest.mocked(Share.share).mock.lastCall![0].message;
const getComposedMail = () => jest.mocked(composeAsync).mock.lastCall![0];

flow.main('a row that is left out of the preview is not shared', async () => {
  await launchApp({ records, path });
  await press('Choose rows');
  await press('Easy Run', { role: 'switch' });
  await press('Done');
  expectAbsent(/Easy Run/);
  await press('Share');
  expect(getSharedText()).toBe(
    'Sam’s soccer report, Mar 4 to 10, 2027\n\nGames\n- vs Northside, 60 min, 1 goal, W 2–1',
  );
});

flow('the range decides the rows', async () => {
  await launchApp({ records: [...records, oldWorkout], path });
  expectAbsent(/Swim/);
  await press('30 days');
  await press('Custom');
  await pickDateTime(/^To:/, '2027-02-25');
  expectVisible(/Swim/);
  expectAbsent(/Easy Run/);
});

flow('sharing one child’s goal titles does not share a sibling’s', async () => {
  const sibling = [record('athlete', { id: 'mia', name: 'Mia' }), record('goal', { athleteId: 'mia' })];
  await launchApp({ records: [...records, ...sibling], path });
  for (const name of ['Choose rows', 'Goal titles', 'Done', 'Mia']) await press(name);
  expectVisible(/Personal goal/);
});

flow('a text from the phone keeps its rows for a name with an accent', async () => {
  const workouts = Array.from({ length: 12 }, (_, index) => record('workout', { title: `Workout number ${index}` }));
  await launchApp({ records: [record('athlete', { name: 'Zoë' }), coach, ...workouts], path });
  await press('Text Coach Rivera');
  expect(jest.mocked(sendSMSAsync).mock.lastCall![1].match(/Workout number/g)).toHaveLength(12);
});

flow('a mail to the futsal coach has no club game', async () => {
  const futsal = [
    record('team', { id: 'futsal', name: 'Futsal' }),
    record('coachContact', { name: 'Chen', teamId: 'futsal' }),
  ];
  await launchApp({ records: [...records, ...futsal], path });
  await press('Email Chen');
  expect(getComposedMail().body).toMatch(/Easy Run, 30 min$/);
});

flow('a coach who is added from the auto-report form is a recipient', async () => {
  await launchApp({ records: [record('athlete')], path: settingsPath });
  await press('Add coach');
  await fill('Name', 'Coach Chen');
  await fill('Phone', '(201) 555-0123');
  await press('Save coach');
  expect(getElement('Coach Chen', { role: 'switch' })).toBeChecked();
  await press('Save settings');
  const [stored] = await readStoredRecords('coachContact');
  expect(listRequests('PUT /report-schedules/sam')).toMatchObject([{ body: { recipientIds: [stored!.id] } }]);
});

flow('a coach with no address is not enough for an auto-report', async () => {
  await launchApp({ records: [record('athlete'), record('coachContact', { email: null })], path: settingsPath });
  await press('Coach Rivera');
  await press('Save settings');
  expectVisible(/^Pick at least one coach/);
});

flow('saving a reply address asks for its confirmation link', async () => {
  const route = 'POST /report-schedules/sam/confirmation';
  await launchApp({ records: [...records, schedule], path: weeklyPath });
  stubRoute(route, () => ({ body: { isConfirmed: false } }));
  await press(/^Auto-report/);
  await fill('Email for replies', ' Alex@Family.example');
  await press('Save settings');
  expect(listRequests(route)).toHaveLength(1);
  expectVisible('Confirm alex@family.example to get replies.');
});

flow('Send now sends the weekly preview, whatever range the tab shows', async () => {
  await launchApp({ records: [...records, oldWorkout, schedule], path });
  stubRoute(SEND_ROUTE, () => ({ body: { queued: 2 } }));
  await press('30 days');
  await press(/^Auto-report/);
  expectAbsent(/Swim/);
  await press('Send now');
  expect(listRequests(SEND_ROUTE)).toMatchObject([{ body: { day: '2027-03-10', coachIds: ['rivera'] } }]);
});

flow('Send now waits for changes that have not synced', async () => {
  await launchApp({ records: [...records, schedule], path: weeklyPath });
  await goOffline();
  for (const name of [/^Auto-report/, 'Monday', 'Save settings', 'Send now']) await press(name);
  expectVisible(/^Your changes have not synced yet/);
});

flow('a failed send shows in Reports', async () => {
  const lastError = 'Email to Coach Rivera: The mail server refused that address.';
  await launchApp({ records: [...records, { ...schedule, lastError }], path });
  expectVisible(lastError);
});

flow('an athlete can read the weekly report but not send it', async () => {
  await launchApp({ records: [...records, schedule], path: weeklyPath, role: 'athlete' });
  expectVisible(/Easy Run/);
  expectAbsent('Send now');
});

flow('a player mails the profile under a ready subject', async () => {
  await launchApp({ records, path: profilePath, role: 'athlete' });
  await press('Add contact');
  await fill('Player’s email', 'sam@family.example');
  await fill('Graduation year', '2031');
  await press('Save profile');
  await press('Email profile');
  expect(getComposedMail()).toMatchObject({
    subject: 'Sam, Class of 2031',
    attachments: [expect.stringMatching(/\.pdf$/)],
  });
});

flow('a game that a parent picks is printed with its field', async () => {
  const game = record('event', { start: '2027-03-13T09:00', end: '2027-03-13T11:00', location: 'Alder Park, Field 4' });
  await launchApp({ records: [...records, game], path: profilePath });
  for (const name of ['Edit', 'Add game', /^Mar 13, Game/, 'Done', 'Save profile', 'A4', 'Share as PDF'])
    await press(name);
  expect(jest.mocked(printToFileAsync).mock.lastCall![0]).toMatchObject({
    width: 595,
    html: expect.stringContaining('Alder Park, Field 4'),
  });
});

flow('a clock tick does not render the profile', async () => {
  await launchApp({ records, path: profilePath });
  expect(await countRenders(() => advanceTime(60_000))).not.toHaveProperty('ProfileScreen');
});
