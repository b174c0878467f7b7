import { record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  fill,
  flow,
  launchApp,
  press,
  readStoredRecords,
  runOnSecondPhone,
} from '../harness';
import { disk } from '../mocks/storage';

const EDIT_SAM = {
  records: [record('athlete'), record('skillRating', { notes: 'A private note' })],
  path: '/athlete?id=sam',
};

const readStorage = () => [...disk.storage.items.values()].join();

flow('an athlete needs a name and a birth year', async () => {
  await launchApp({ path: '/athlete' });
  await press('Save athlete');
  expectVisible('Name is required.', 'Birth year is required.');
});

flow('an age outside 6 to 18 saves after a warning', async () => {
  await launchApp({ records: [record('athlete')] });
  for (const name of ['Add', 'Athlete', 'Forward']) await press(name);
  await fill('Name', '  Mia ');
  await fill('Birth year', ' 2023');
  expectVisible('That is age 3 or 4. Cleatbook is made for ages 6 to 18, but you can still save.');
  await press('Save athlete');
  expectVisible(/^Mia, Age 3 or 4, Forward, Added today/);
});

flow('an athlete’s phone cannot delete an athlete', async () => {
  await launchApp({ ...EDIT_SAM, role: 'athlete' });
  expectVisible('Save athlete');
  expectAbsent('Delete athlete');
});

flow('a canceled deletion keeps the athlete', async () => {
  await launchApp(EDIT_SAM);
  for (const name of ['Delete athlete', 'Cancel']) await press(name);
  expect(await readStoredRecords('athlete')).toHaveLength(1);
});

flow('deleting an athlete erases their records from the phone', async () => {
  await launchApp(EDIT_SAM);
  expect(readStorage()).toContain('A private note');
  for (const name of ['Delete athlete', 'Delete forever']) await press(name);
  expectVisible('Add your first athlete');
  expect(readStorage()).not.toContain('A private note');
});

flow('an athlete deleted on another phone is erased from this one', async () => {
  await launchApp({ ...EDIT_SAM, path: '/athletes/sam/skills' });
  await runOnSecondPhone((phone) => phone.records.remove('athlete', 'sam'));
  expectVisible('Nothing to show');
  expect(readStorage()).not.toContain('A private note');
});
