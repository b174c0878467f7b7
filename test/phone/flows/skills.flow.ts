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
  press,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
} from '../harness';

const DRIBBLING_PATH = '/athletes/sam/skills?category=Dribbling';
const DETAIL_PATH = '/skill-history?athleteId=sam&skillId=close-control';
const sam = record('athlete');

flow.main('a second rating of a day offers to remove the first', async () => {
  const ratings = [record('skillRating', { stars: 2, ratedAt: '2027-02-01' }), record('skillRating', { stars: 5 })];
  await launchApp({ records: [sam, ...ratings], path: DRIBBLING_PATH });
  await press(/^Close control, 5 stars/);
  await press('3 stars');
  await press('Save rating');
  expectVisible('Close control, 3 stars, trending up', 'Also rated 5 stars earlier today');
  expect(await readStoredRecords('skillRating')).toHaveLength(3);
  await press('Remove it');
  expect((await readStoredRecords('skillRating')).map(({ stars }) => stars).sort()).toEqual([2, 3]);
});

flow('an edit of a superseded rating from release 1 leaves the level alone', async () => {
  const superseded = record('skillRating', { stars: 5, updatedAt: at(1) });
  const current = record('skillRating', { stars: 3, updatedAt: at(2) });
  await launchApp({ records: [sam, superseded, current], path: DRIBBLING_PATH });
  await navigate(`/rating?id=${superseded.id}`);
  await press('4 stars');
  await press('Save rating');
  expectVisible(/^Close control, 3 stars/);
});

flow('a rating form names each error', async () => {
  await launchApp({ records: [sam], path: DETAIL_PATH });
  await press('Rate skill');
  await fill('Notes', 'x'.repeat(2001));
  await press('Save rating');
  expectVisible('A star rating is required.', 'Notes can have up to 2,000 characters.');
});

flow('a rating’s draft survives a kill', async () => {
  const path = '/rating?athleteId=sam&skillId=close-control';
  await launchApp({ records: [sam], path });
  await fill('Notes', 'Half a thought');
  await relaunchApp({ path });
  expect(getInput('Notes')).toHaveDisplayValue('Half a thought');
});

flow('two notes that were written unseen can both be kept', async () => {
  const rating = record('skillRating', { notes: 'First look' });
  await launchApp({ records: [sam, rating], path: DETAIL_PATH });
  await press(/First look/);
  await fill('Notes', 'Felt easy today');
  await runOnSecondPhone((phone) => phone.records.save('skillRating', rating.id, { notes: 'Head stays up' }));
  await press('Save rating');
  await press(/Felt easy today Has another version/);
  await press('Keep both');
  await press('Save rating');
  expectAbsent('Has another version');
  expect(await readStoredRecords('skillRating')).toMatchObject([{ notes: 'Felt easy today\n\nHead stays up' }]);
});

flow('a custom skill cannot repeat a name of its category', async () => {
  await launchApp({ records: [sam], path: DRIBBLING_PATH });
  await press('Add skill to Dribbling');
  await fill('Name', ' turns ');
  await press('Save skill');
  expectVisible('This category already has a skill with that name.');
  await fill('Name', 'Nutmegs');
  await press('Save skill');
  expectVisible('Nutmegs, not rated');
});

const customSkill = record('skill', { id: 'custom', name: 'Nutmegs' });
const siblingHistory = [
  record('athlete', { id: 'mia', name: 'Mia' }),
  record('skillRating', { athleteId: 'mia', skillId: 'custom', stars: 2, ratedAt: '2027-01-01' }),
  record('skillRating', { athleteId: 'mia', skillId: 'custom', stars: 4, ratedAt: '2027-02-01' }),
  record('goal', { athleteId: 'mia', skillId: 'custom', startDate: '2027-01-01', targetDate: '2027-03-01' }),
];

async function openCustomSkill(options: Parameters<typeof launchApp>[0]) {
  await launchApp({ ...options, path: DRIBBLING_PATH });
  await press('Nutmegs, not rated');
  await press(/^History/);
}

flow('a skill with no history is deleted with Undo', async () => {
  await openCustomSkill({ records: [sam, customSkill] });
  await press('Edit skill');
  await press('Delete skill');
  expectVisible('Dribbling, 0 of 6 rated');
  await press('Undo');
  expectVisible('Dribbling, 0 of 7 rated');
});

flow('a child can rename a custom skill but not delete it', async () => {
  await openCustomSkill({ records: [sam, customSkill], role: 'athlete', member: { athleteId: 'sam' } });
  await press('Edit skill');
  expectAbsent('Delete skill');
  await fill('Name', 'Pannas');
  await press('Save skill');
  expectVisible('Pannas');
});

flow('a hidden skill can be shown again', async () => {
  await openCustomSkill({ records: [sam, customSkill] });
  await press('Hide for Sam');
  await press('Back');
  await press('Close');
  expectVisible('Dribbling, 0 of 6 rated');
  await press('Hidden skills, 1');
  await press('Show Nutmegs');
  expectVisible('Dribbling, 0 of 7 rated');
});

flow('a parent who hears what a deletion takes can hide the skill instead', async () => {
  await openCustomSkill({ records: [sam, customSkill, ...siblingHistory] });
  await press('Edit skill');
  await press('Delete skill');
  expectVisible('Mia loses 2 ratings.');
  await press('Hide for Sam');
  expect(await readStoredRecords('skillRating')).toHaveLength(2);
  expect(await readStoredRecords('skillSetting')).toMatchObject([{ athleteId: 'sam', hidden: true }]);
});

flow('a sibling’s achieved goal stays achieved when its skill is deleted', async () => {
  await openCustomSkill({ records: [sam, customSkill, ...siblingHistory] });
  await press('Edit skill');
  await press('Delete skill');
  await press('Delete for everyone');
  await advanceTime(10_000);
  await relaunchApp({ path: '/athletes/mia/plan' });
  await press('Archive, 1 goal');
  expectVisible('Finish with my left, Achieved on Feb 1');
});

flow('Progress starts from a new family’s first rating', async () => {
  const ratings = [
    record('skillRating', { stars: 1, ratedAt: '2026-08-20' }),
    record('skillRating', { stars: 4, ratedAt: '2026-12-05' }),
  ];
  await launchApp({ records: [sam, ...ratings], now: '2027-01-09T12:00', path: '/athletes/sam/skills' });
  await press('Progress 1 skill up since August');
  await press('6 months');
  expectVisible('Close control: from 1 to 4 stars', 'Dribbling: from 1.0 to 4.0, on 1 skill');
});
