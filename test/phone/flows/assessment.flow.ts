import { record } from '../../support/records';
import {
  expectAbsent,
  expectVisible,
  flow,
  launchApp,
  press,
  pressBack,
  readStoredRecords,
  relaunchApp,
} from '../harness';

const SKILLS_PATH = '/athletes/sam/skills';

async function rateSkills(...stars: number[]) {
  for (const value of stars) await press(new RegExp(`^${value} stars?$`));
}

async function startStarter(athleteFields: object = {}) {
  await launchApp({ records: [record('athlete', athleteFields)], path: SKILLS_PATH });
  await press('Assess skills');
  await press('Start');
}

flow.main('an assessment that was closed resumes with its first ratings in the findings', async () => {
  await startStarter();
  await rateSkills(5, 1, 3, 3);
  await press('Close');
  await press('Assess skills');
  expectVisible('5/8');
  await rateSkills(3, 2, 3, 3);
  expectVisible('8 skills rated', 'First touch', 'Short passing, 1 star, Set a goal');
  expect(await readStoredRecords('skillRating')).toHaveLength(8);
});

flow('an assessment resumes from Home after a kill', async () => {
  await startStarter();
  await rateSkills(2, 3);
  await relaunchApp();
  await press(/^Resume .*Assessment/);
  expectVisible('3/8', 'Finishing');
});

flow('findings reopen after a kill', async () => {
  await startStarter();
  await rateSkills(2, 1, 5);
  await press('Close');
  await press('Finish assessment');
  await relaunchApp({ path: SKILLS_PATH });
  await press(/^Last assessment/);
  expectVisible('3 skills rated', 'Short passing, 1 star, Set a goal');
});

flow('an assessment that was left for a month starts afresh', async () => {
  await startStarter();
  await rateSkills(2);
  await relaunchApp({ now: '2027-04-10T18:00', path: SKILLS_PATH });
  expectVisible('Last assessment');
  await press('Assess skills');
  expectVisible('Start');
});

flow.android('Back returns one step, where a new rating corrects the first', async () => {
  await startStarter();
  await rateSkills(2, 5);
  await pressBack();
  expectVisible('2/8', 'Every game, 5 stars, chosen');
  await rateSkills(3);
  expect((await readStoredRecords('skillRating')).map(({ stars }) => stars).sort()).toEqual([2, 3]);
});

flow('a double tap on Skip skips once', async () => {
  await startStarter();
  await press('Skip', { settleMs: 0 });
  await press('Skip');
  expectVisible('2/8');
});

flow('Undo deletes the last rating', async () => {
  await startStarter();
  await rateSkills(2, 5);
  await press('Undo last rating');
  expectVisible('2/8');
  expect(await readStoredRecords('skillRating')).toMatchObject([{ stars: 2 }]);
});

flow('a birth month puts a child of ten in U10, with no heading to assess', async () => {
  await launchApp({ records: [record('athlete', { birthYear: 2016 })], path: SKILLS_PATH });
  await press('Edit Sam');
  await press('Birth month: Optional');
  await press('November');
  await press('Save athlete');
  expectVisible('U10');
  await press('Assess skills');
  expectVisible('All skills, 42 skills');
  expectAbsent(/^Heading/);
});

flow('a keeper’s starter begins with handling', async () => {
  await startStarter({ position: 'Goalkeeper' });
  expectVisible('Handling');
});
