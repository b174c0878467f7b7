import { record } from '../../support/records';
import {
  advanceTime,
  expectVisible,
  fill,
  flow,
  getElement,
  launchApp,
  navigate,
  press,
  readStoredRecords,
  runOnSecondPhone,
} from '../harness';

const SAM = record('athlete', { club: 'Lakeside' });
const FUTSAL = record('team', { id: 'futsal', name: 'Futsal' });
const CLUB_GAME = record('feedEvent', { id: 'cup', opponent: 'Eagles' });
const AFTER_CLUB_CHANGE = [
  record('athlete', { club: 'Harbor' }),
  record('team', { id: 'sam', name: 'Lakeside' }),
  record('team', { id: 'harbor', name: 'Harbor', clubSince: '2027-03-01' }),
];

flow('a club game that is reviewed from Schedule takes its calendar’s team', async () => {
  const feed = record('calendarFeed', { id: 'feed', teamId: 'futsal' });
  await launchApp({ records: [SAM, FUTSAL, feed, CLUB_GAME], path: '/athletes/sam/schedule' });
  await press(/^Review .*Eagles/);
  await fill('Team score', '3');
  await press('Save review');
  expect(await readStoredRecords('gameReview')).toMatchObject([{ id: 'cup', teamId: 'futsal', teamScore: 3 }]);
});

flow('a video of an unreviewed club game shows in its later review', async () => {
  const records = [SAM, record('calendarFeed', { id: 'feed' }), CLUB_GAME, record('video', { gameId: 'cup' })];
  await launchApp({ records, path: '/athletes/sam/games' });
  await press(/^Review vs Eagles/);
  await press('Save review');
  await navigate('/review?id=cup');
  expectVisible(/^Free kick, .*Eagles$/);
});

flow('choosing a calendar’s team moves its reviewed games', async () => {
  const review = record('gameReview', { id: 'cup', eventId: 'cup' });
  const records = [SAM, FUTSAL, record('calendarFeed', { id: 'feed' }), CLUB_GAME, review];
  await launchApp({ records, path: '/calendar?id=feed' });
  await press('Futsal');
  await press('Save calendar');
  expect(await readStoredRecords('gameReview')).toMatchObject([{ teamId: 'futsal' }]);
});

flow('End season says that the team’s calendar stays', async () => {
  await launchApp({ records: [SAM, record('gameReview'), record('calendarFeed')], path: '/athletes/sam/games' });
  await press('End season');
  expectVisible(/Keep the club’s events/);
});

flow('a coach who is added after a change of club is the new club’s', async () => {
  await launchApp({ records: AFTER_CLUB_CHANGE, path: '/coach?athleteId=sam' });
  await fill('Name', 'Coach Chen');
  await press('Save coach');
  expect(await readStoredRecords('coachContact')).toMatchObject([{ teamId: 'harbor' }]);
});

flow('a coach from before a change of club shows the former club', async () => {
  await launchApp({ records: [...AFTER_CLUB_CHANGE, record('coachContact', { id: 'kim' })], path: '/coach?id=kim' });
  expect(getElement('Lakeside', { role: 'radio' })).toBeChecked();
});

flow('a form that was left open does not tick a coach whom another phone unticked', async () => {
  const coaches = ['Kim', 'Chen'].map((name) => record('coachContact', { id: name, name }));
  const schedule = record('reportSchedule', { recipientIds: ['Kim'] });
  await launchApp({ records: [SAM, ...coaches, schedule], path: '/auto-report?athleteId=sam' });
  await runOnSecondPhone(({ records }) => {
    records.save('reportSchedule', 'sam', { recipientIds: [] });
    records.save('coachContact', 'Kim', { isUnticked: true });
  });
  await press('Chen', { role: 'switch' });
  await press('Save settings');
  await advanceTime(6000);
  await navigate('/auto-report?athleteId=sam');
  expect(getElement('Kim', { role: 'switch' })).not.toBeChecked();
  expect(getElement('Chen', { role: 'switch' })).toBeChecked();
});

flow('ticking an unticked coach clears the mark', async () => {
  const records = [SAM, record('coachContact', { id: 'kim', isUnticked: true })];
  await launchApp({
    records: [...records, record('reportSchedule', { recipientIds: ['kim'] })],
    path: '/auto-report?athleteId=sam',
  });
  await press('Coach Rivera', { role: 'switch' });
  await press('Save settings');
  expect(await readStoredRecords('coachContact')).toMatchObject([{ isUnticked: false }]);
});
