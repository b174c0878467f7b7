import { AccessibilityInfo } from 'react-native';
import { record } from '../../support/records';
import {
  advanceTime,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getInput,
  launchApp,
  pickDateTime,
  press,
  readStoredRecords,
  writeOnServer,
} from '../harness';

const GAMES_PATH = '/athletes/sam/games';
const NEW_REVIEW_PATH = '/review?athleteId=sam';
const SAM = record('athlete', { club: 'Lakeside' });
const GAME = record('event', { id: 'game', opponent: 'Eagles' });

flow.main('a child saves a reflection without any number', async () => {
  await launchApp({ records: [SAM, GAME], path: GAMES_PATH, role: 'athlete' });
  await press(/^Review vs Eagles/);
  await press('Great');
  await fill('Athlete reflection', 'I kept going');
  await press('Save review');
  const [review] = await readStoredRecords('gameReview');
  expect(review).toMatchObject({ id: 'game', feeling: 'happy', reflection: 'I kept going' });
  expect(review?.teamScore ?? review?.minutesPlayed ?? review?.rating ?? review?.homeAway ?? null).toBeNull();
});

flow('entering one score proposes 0 for the other', async () => {
  await launchApp({ records: [SAM], path: NEW_REVIEW_PATH });
  await fill('Opponent score', '2');
  expect(getInput('Team score')).toHaveDisplayValue('0');
});

flow('a proposed 0 does not replace a score from another phone', async () => {
  await launchApp({ records: [SAM, GAME], path: '/review?id=game' });
  await fill('Team score', '3');
  await writeOnServer([record('gameReview', { id: 'game', oppScore: 1 })]);
  await press('Save review');
  await advanceTime(6000);
  expect(await readStoredRecords('gameReview')).toMatchObject([{ teamScore: 3, oppScore: 1 }]);
});

flow('a future date blocks the save of a review', async () => {
  await launchApp({ records: [SAM], path: NEW_REVIEW_PATH });
  await pickDateTime(/^Date/, '2028-01-15');
  await press('Save review');
  expectVisible('Date must be today or earlier.');
});

flow('impossible numbers are saved only after a question', async () => {
  await launchApp({ records: [SAM], path: NEW_REVIEW_PATH });
  await fill('Team score', '0');
  await fill('Goals', '5');
  await press('Save review');
  expectVisible('5 goals, but the team scored 0.');
  expect(await readStoredRecords('gameReview')).toEqual([]);
  await press('Save anyway');
  expect(await readStoredRecords('gameReview')).toMatchObject([{ goals: 5 }]);
});

flow('a keeper’s review stores the fields of a cup game', async () => {
  await launchApp({
    records: [record('athlete', { position: 'GK' }), record('skill', { id: 'custom' })],
    path: NEW_REVIEW_PATH,
  });
  await press('Neutral');
  await fill('Saves', '6');
  for (const name of ['Add skill', 'Step-Overs', 'Done', 'More', 'Increase team penalties', 'Save review'])
    await press(name);
  expect(await readStoredRecords('gameReview')).toMatchObject([
    { homeAway: 'neutral', saves: 6, skillIds: ['custom'], teamShootoutScore: 1, oppShootoutScore: 0 },
  ]);
});

flow('a typed review of a scheduled game takes that game’s id', async () => {
  await launchApp({ records: [SAM, GAME], path: GAMES_PATH });
  await press('Review game');
  await press('Another game');
  await fill('Opponent', 'Eagles FC');
  await press('Save review');
  await press(/^vs Eagles, Today/);
  expect(await readStoredRecords('gameReview')).toMatchObject([{ id: 'game', eventId: 'game' }]);
});

flow('a second review of a game can be merged into the first', async () => {
  await launchApp({ records: [SAM, record('gameReview', { id: 'first', strengths: 'Brave' })], path: NEW_REVIEW_PATH });
  await fill('Opponent', 'northside fc');
  await fill('Strengths', 'Quick');
  await press('Save review');
  await press('Merge them');
  expect(await readStoredRecords('gameReview')).toMatchObject([{ id: 'first', strengths: 'Brave\n\nQuick' }]);
});

flow('two stored reviews of a game count once after a merge', async () => {
  await launchApp({ records: [SAM, record('gameReview'), record('gameReview')], path: GAMES_PATH });
  await press(/^Compare vs Northside/);
  await press('Merge them');
  expectVisible('W–L–D: 1–0–0');
});

flow('a family with one team sees no team in a review', async () => {
  await launchApp({ records: [SAM], path: NEW_REVIEW_PATH });
  expectAbsent('Team');
  expectAbsent('For another team');
});

flow('a second team’s loss stays out of the club’s totals', async () => {
  await launchApp({ records: [SAM, record('gameReview', { date: '2027-03-06' })], path: GAMES_PATH });
  for (const name of ['Review game', 'Increase opponent score', 'More', 'For another team']) await press(name);
  await fill('Team name', 'Futsal');
  for (const name of ['Save team', 'Save review']) await press(name);
  expectVisible('W–L–D: 1–1–0');
  await press('Lakeside');
  expectVisible('W–L–D: 1–0–0');
});

flow('a new club leaves the former club’s name on its games', async () => {
  await launchApp({ records: [SAM, record('gameReview')], path: '/athlete?id=sam' });
  await fill('Club', 'Harbor');
  await press('Save athlete');
  await press('New club');
  expect(await readStoredRecords('team')).toContainEqual(expect.objectContaining({ id: 'sam', name: 'Lakeside' }));
});

flow('End season leads through its ticket to an assessment', async () => {
  await launchApp({ records: [SAM, record('gameReview'), record('eventSeries')], path: GAMES_PATH });
  await press('End season');
  expectVisible(/1 repeating event/);
  await press('End season', { role: 'button' });
  expectVisible('Season complete');
  await press('Done');
  await press('Start assessment');
  expectVisible('Assess skills');
});

flow('a refused team name is announced at every save', async () => {
  await launchApp({ records: [SAM], path: '/teams?athleteId=sam' });
  await press('Add team');
  await press('Save team');
  await press('Save team');
  const announcement = [expect.stringMatching(/is required/)];
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.slice(-2)).toEqual([
    announcement,
    announcement,
  ]);
});
