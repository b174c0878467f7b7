import draftsV1 from '../../samples/store-1-drafts.json';
import { record } from '../../support/records';
import {
  advanceTime,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  goOffline,
  goOnline,
  isVisible,
  launchApp,
  navigate,
  press,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
  stubRoute,
  writeOnServer,
} from '../harness';
import { disk } from '../mocks/storage';

const WITH_REVIEW = [record('athlete'), record('gameReview', { id: 'game', strengths: 'Brave tackles' })];

const deleteReviewElsewhere = () => runOnSecondPhone((phone) => phone.records.remove('gameReview', 'game'));

async function coverReflectionWithDelete() {
  await launchApp({ records: WITH_REVIEW, path: '/review?id=game' });
  await goOffline();
  await fill('Athlete reflection', 'My best game');
  await press('Save review');
  await deleteReviewElsewhere();
  await goOnline();
}

flow.main('a draft is finished from Home a month later, over another phone’s edit', async () => {
  await launchApp({ records: WITH_REVIEW, path: '/review?id=game' });
  await fill('Athlete reflection', 'My best game');
  await relaunchApp({ now: '2027-04-10T18:00' });
  await runOnSecondPhone((phone) => phone.records.save('gameReview', 'game', { teamScore: 5 }));
  await press(/^Draft, Game review: Northside/);
  expect(getInput('Team score')).toHaveDisplayValue('5');
  await press('Save review');
  expect(await readStoredRecords('gameReview')).toMatchObject([{ teamScore: 5, reflection: 'My best game' }]);
  expectAbsent(/^Draft/);
});

flow('every draft of a format 1 store is saved from Home', async () => {
  await launchApp();
  disk.storage.items.clear();
  for (const [key, value] of Object.entries(draftsV1)) disk.storage.items.set(key, JSON.stringify(value));
  await relaunchApp();
  for (const title of ['Northside', 'Eastside', 'Hill sprints', 'Practice', 'Team photo', 'Club event note']) {
    const rowName = new RegExp(`^Draft, .*${title}`);
    await press(rowName);
    if (isVisible(rowName)) await press(rowName);
    if (title === 'Eastside') for (const choice of ['Minutes played 60', 'Overall rating 7']) await press(choice);
    await press(/^Save/);
    if (title === 'Practice') await press('This one');
  }
  expectAbsent(/^Draft/);
  const storedRecords = [];
  for (const type of ['gameReview', 'workout', 'event', 'feedEventNote'] as const)
    storedRecords.push(await readStoredRecords(type));
  for (const text of ['I kept going', 'Good passing', 'Hill sprints', 'Bring water', 'Team photo', 'White socks'])
    expect(JSON.stringify(storedRecords)).toContain(text);
});

flow('a record that another phone deleted is restored from Settings', async () => {
  await launchApp({ records: WITH_REVIEW, path: '/settings' });
  await deleteReviewElsewhere();
  await press(/^Recently deleted/);
  expectVisible('Deleted by Jo');
  expectVisible('30 days left');
  await press('Restore Game review: Northside');
  expectVisible('Nothing deleted');
  expect(await readStoredRecords('gameReview')).toMatchObject([{ strengths: 'Brave tackles' }]);
});

flow('a parent erases a deleted record after a confirmation', async () => {
  await launchApp({ records: WITH_REVIEW, path: '/recently-deleted' });
  await deleteReviewElsewhere();
  await press(/^Game review: Northside/);
  expectVisible('Brave tackles');
  await press('Erase now');
  await press('Erase for good');
  expect([...disk.storage.items.values()].join()).not.toContain('Brave tackles');
});

flow('an athlete is not offered to erase a deleted record', async () => {
  await launchApp({ records: WITH_REVIEW, role: 'athlete', path: '/recently-deleted' });
  await deleteReviewElsewhere();
  await press(/^Game review: Northside/);
  expectVisible('Brave tackles');
  expectAbsent('Erase now');
});

flow('Home offers to restore a record whose delete covered an edit', async () => {
  await coverReflectionWithDelete();
  await press(/^Restore .*Deleted by Jo/);
  expect(await readStoredRecords('gameReview')).toMatchObject([{ reflection: 'My best game' }]);
});

flow('a page tells of a covered edit until that is dismissed', async () => {
  await coverReflectionWithDelete();
  await navigate('/athletes/sam/games');
  expectVisible('Jo deleted “Game review: Northside” without seeing your change.');
  await press('Leave deleted');
  expectAbsent(/^Jo deleted/);
});

flow('sync continues behind the crash screen', async () => {
  // React logs the error that its boundary catches.
  jest.mocked(console.error).mockImplementation(() => {});
  await launchApp({ records: WITH_REVIEW });
  await writeOnServer([record('athlete', { name: { unexpected: true } })]);
  expectVisible('Something went wrong');
  await writeOnServer([record('athlete', { name: 'Samuel' })]);
  await press('Try again');
  expectVisible(/^Samuel/);
});

flow('a server that answers 502 shows as the reason in Settings', async () => {
  await launchApp({ records: WITH_REVIEW });
  stubRoute('GET /sync/pull', () => ({ status: 502, body: '<html>Bad Gateway</html>' }));
  await advanceTime(10_000);
  expectVisible(/Can’t sync/);
  await press('Settings');
  expectVisible('The server has a problem (error 502). Cleatbook keeps trying.');
});

flow('a first sync shows how much has arrived until it ends', async () => {
  await launchApp();
  stubRoute('GET /sync/pull', async ({ params }) => {
    if (params.since === 0) return { body: { records: WITH_REVIEW, cursor: 1, more: true } };
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return { body: { records: [], cursor: 1, more: false } };
  });
  disk.storage.items.clear();
  await relaunchApp();
  expectVisible('Getting your data: 2 items so far');
  await advanceTime(5000);
  expectAbsent(/Getting your data/);
});
