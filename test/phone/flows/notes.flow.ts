import { record } from '../../support/records';
import {
  advanceTime,
  expectAbsent,
  expectVisible,
  fill,
  flow,
  getElement,
  launchApp,
  navigate,
  press,
  pressBack,
  readStoredRecords,
  relaunchApp,
  runOnSecondPhone,
} from '../harness';

const SKILL_PATH = '/skill-history?athleteId=sam&skillId=first-touch';
const EVALUATION_PATH = '/evaluation?id=evaluation';
const MARK_ID = 'evaluation:first-touch';
const SAM = record('athlete');
const MIA = record('athlete', { id: 'mia', name: 'Mia', birthYear: 2018 });
const EVALUATED = [
  SAM,
  record('evaluation', { id: 'evaluation', notes: 'A good term' }),
  record('evaluationMark', { id: MARK_ID, skillId: 'first-touch', notes: 'Open up' }),
];

flow.main('a coach’s evaluation shows beside the family’s rating', async () => {
  await launchApp({ records: [SAM, record('skillRating', { skillId: 'first-touch', stars: 4 })] });
  await press('Add');
  await press('Coach evaluation');
  await fill('Coach', 'Coach Kim');
  await press('First touch, 2 stars');
  await fill('About First touch', 'Open up');
  await press(/^Passing, 0 of/);
  await press('Short passing, 5 stars');
  await press('Save evaluation');
  expect(await readStoredRecords('evaluationMark')).toHaveLength(2);
  await navigate(SKILL_PATH);
  expectVisible('Rating chart: 4 stars on Mar 10, coach’s mark 2 stars on Mar 10', 'Mar 10, Coach Kim', 'Open up');
});

flow('an evaluation’s draft survives a kill', async () => {
  await launchApp({ records: [SAM], path: '/evaluation?athleteId=sam' });
  await press(/^Passing, 0 of/);
  await press('Short passing, 3 stars');
  await relaunchApp({ path: '/evaluation?athleteId=sam' });
  expect(getElement('Short passing, 3 stars')).toBeChecked();
});

flow('an empty evaluation is refused', async () => {
  await launchApp({ records: [SAM], path: '/evaluation?athleteId=sam' });
  await fill('Coach', 'Coach Kim');
  await press('Save evaluation');
  expectVisible('Mark a skill or write a comment.');
});

flow('clearing a mark does not drop its comment silently', async () => {
  await launchApp({ records: EVALUATED, path: EVALUATION_PATH });
  await press('First touch, 2 stars');
  await press('Save evaluation');
  expectVisible('Give First touch its stars, or clear this comment.');
});

flow('a skill that is marked again has no old comment', async () => {
  await launchApp({ records: EVALUATED, path: EVALUATION_PATH });
  await fill('About First touch', '');
  await press('First touch, 2 stars');
  await press('Save evaluation');
  await navigate(EVALUATION_PATH);
  expectVisible(/^Ball Control, 0 of/);
  await press('First touch, 4 stars');
  await press('Save evaluation');
  const marks = await readStoredRecords('evaluationMark');
  expect(marks.map(({ stars, notes }) => [stars, notes ?? null])).toEqual([[4, null]]);
});

flow('an open evaluation keeps another phone’s change to a mark', async () => {
  await launchApp({ records: EVALUATED, path: EVALUATION_PATH });
  await runOnSecondPhone((phone) => phone.records.save('evaluationMark', MARK_ID, { notes: 'Look first' }));
  await advanceTime(60_000);
  await press('First touch, 3 stars');
  await press('Save evaluation');
  expect(await readStoredRecords('evaluationMark')).toMatchObject([{ stars: 3, notes: 'Look first' }]);
});

flow('saving a mark revives an evaluation that another phone deleted', async () => {
  await launchApp({ records: EVALUATED, path: EVALUATION_PATH });
  await runOnSecondPhone((phone) => phone.records.remove('evaluation', 'evaluation'));
  await advanceTime(60_000);
  await press('First touch, 3 stars');
  await press('Save evaluation');
  await navigate(SKILL_PATH);
  expectVisible('Rating chart: coach’s mark 3 stars on Mar 10');
});

flow('a note without a skill is listed from the Skills tab', async () => {
  await launchApp({ records: [SAM] });
  await press('Add');
  await press('Note');
  await fill('Note', 'Collected the cones');
  await fill('Who said it', 'Grandpa');
  await press('Save note');
  await navigate('/athletes/sam/skills');
  await press(/^Notes and evaluations/);
  expectVisible('Mar 10, Grandpa', 'Collected the cones');
});

flow('a note added on a skill’s page shows there', async () => {
  await launchApp({ records: [SAM], path: SKILL_PATH });
  await press('Add note');
  await fill('Note', 'Softer with the left');
  await press('Save note');
  expectVisible('Rate skill', 'Softer with the left');
});

flow('an empty note is refused', async () => {
  await launchApp({ records: [SAM], path: '/note?athleteId=sam' });
  await press('Save note');
  expectVisible('Note is required.');
});

flow('a search result follows an edit of its record', async () => {
  await launchApp({ records: [SAM, record('note', { text: 'Rondo was slow' })], path: '/search' });
  await fill('Search words', 'rondo');
  await press('Note, Mar 10, Rondo was slow');
  await fill('Note', 'Rondo was sharp');
  await press('Save note');
  expectVisible('Note, Mar 10, Rondo was sharp');
});

flow.android('each kind of search result opens its record', async () => {
  const cases = [
    ['eventSeries', 'notes', 'Edit event'],
    ['event', 'opponent', 'Edit event'],
    ['feedEvent', 'opponent', /^Review/],
    ['videoMoment', 'text', 'Add moment'],
    ['actionStep', 'text', 'Save goal'],
    ['drill', 'cue', 'Start drill'],
    ['fitnessTest', 'name', 'Start test'],
    ['gameReview', 'reflection', 'Save review'],
    ['evaluationMark', 'notes', 'Save evaluation'],
  ] as const;
  const targets = cases.map(([type, field], index) => record(type, { [field]: `target${index}` }));
  const parents = [
    record('calendarFeed', { id: 'feed' }),
    record('video', { id: 'video' }),
    record('goal', { id: 'goal' }),
  ];
  await launchApp({ records: [...EVALUATED, ...parents, ...targets], path: '/search' });
  for (const [index, [, , expectedName]] of cases.entries()) {
    await fill('Search words', `target${index}`);
    await press(new RegExp(`, target${index}$`), { role: 'button' });
    expectVisible(expectedName);
    await pressBack();
  }
});

const SIBLING_RECORDS = [
  SAM,
  MIA,
  record('event', { type: 'practice', title: 'U14 practice' }),
  record('event', { type: 'practice', title: 'U9 practice', athleteId: 'mia' }),
  record('testResult', { athleteId: 'mia', value: 9, date: '2027-02-01' }),
  record('testResult', { athleteId: 'mia', value: 14, date: '2027-03-01' }),
];

flow('an athlete’s phone opens on the player that they chose', async () => {
  await launchApp({ records: SIBLING_RECORDS, role: 'athlete', member: { displayName: 'Mia' } });
  expectVisible('Which player are you?');
  await press('That’s me Mia');
  await relaunchApp({});
  expectVisible(/^U9 practice/, 'Your best: Juggling, 14, +5', /^Sam, Age/);
  expectAbsent(/U14 practice/, 'Which player are you?');
});

flow('an athlete’s phone offers only their own home session', async () => {
  await launchApp({ records: [SAM, MIA], role: 'athlete', member: { athleteId: 'mia' } });
  expectVisible(/^At home, /);
  expectAbsent(/^Sam: At home/);
});

flow('an athlete changes their player in Settings', async () => {
  await launchApp({ records: SIBLING_RECORDS, role: 'athlete', member: { athleteId: 'mia' } });
  await press('Settings');
  await press(/^Which player are you/);
  await press('Sam');
  await press('Back');
  expectVisible(/^U14 practice/);
});
