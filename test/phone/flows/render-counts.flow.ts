import { record } from '../../support/records';
import {
  advanceTime,
  countRenders,
  expectVisible,
  flow,
  launchApp,
  navigate,
  press,
  runOnSecondPhone,
} from '../harness';

/** Three of each kind, so that every list has rows that a save leaves unchanged. */
const RECORDS = [
  record('athlete'),
  ...['2027-03-08', '2027-03-09', '2027-03-10'].flatMap((date, index) => [
    record('workout', { id: `workout-${index}`, date }),
    record('gameReview', { id: `gameReview-${index}`, date }),
    record('video', { id: `video-${index}`, date }),
    record('goal', { id: `goal-${index}`, startDate: date }),
    record('event', {
      id: `event-${index}`,
      type: 'practice',
      title: `Practice ${index}`,
      start: `2027-03-10T1${index}:00`,
      end: `2027-03-10T1${index}:30`,
    }),
  ]),
  record('skillRating', { id: 'rating' }),
];

/** `rowPart` is a component that each of the list's rows renders once. */
const LISTS = [
  { path: '/', type: 'event', field: 'title', rowPart: 'DisplayRow' },
  { path: '/week', type: 'event', field: 'title', rowPart: 'Row' },
  { path: '/athletes/sam/schedule', type: 'event', field: 'title', rowPart: 'SwipeToDelete' },
  { path: '/athletes/sam/fitness', type: 'workout', field: 'title', rowPart: 'SwipeToDelete' },
  { path: '/athletes/sam/plan', type: 'goal', field: 'title', rowPart: 'SwipeToDelete' },
  { path: '/athletes/sam/videos', type: 'video', field: 'title', rowPart: 'TileMedia' },
  { path: '/athletes/sam/games', type: 'gameReview', field: 'opponent', rowPart: 'SwipeToDelete' },
] as const;

for (const { path, type, field, rowPart } of LISTS) {
  flow(`an edit re-renders one row of ${path}`, async () => {
    await launchApp({ records: RECORDS, path });
    const renderCounts = await countRenders(() =>
      runOnSecondPhone(({ records }) => records.save(type, `${type}-1`, { [field]: 'Edited' })),
    );
    expectVisible(/Edited/);
    expect(renderCounts[rowPart]).toBe(1);
  });
}

flow('a rating re-renders only its skill’s row with its category', async () => {
  await launchApp({ records: RECORDS, path: '/athletes/sam/skills' });
  await press(/^Dribbling, /);
  const renderCounts = await countRenders(() =>
    runOnSecondPhone(({ records }) => records.save('skillRating', 'rating', { stars: 5 })),
  );
  expectVisible(/^Close control, 5 stars/);
  expect(renderCounts.Row).toBe(2);
});

const TIME_DEPENDENT_PATHS = [
  ...LISTS.map((list) => list.path),
  '/athletes/sam/skills',
  '/event-details?athleteId=sam&id=event-0',
  '/player-profile?athleteId=sam',
  '/recently-deleted',
  '/settings',
  '/member',
  '/invites',
];

flow('a new minute re-renders only the clock', async () => {
  await launchApp({ records: RECORDS });
  for (const path of TIME_DEPENDENT_PATHS) {
    await navigate(path);
    const renderCounts = await countRenders(() => advanceTime(60_000));
    const names = Object.keys(renderCounts).filter((name) => !/^(Text|View)/.test(name));
    expect({ path, names }).toEqual({ path, names: ['ClockLine', 'DisplayLine', 'DisplayText'] });
  }
});

flow('Home offers to log an event in the minute in which it starts', async () => {
  await launchApp({ records: RECORDS, now: '2027-03-10T09:59' });
  await advanceTime(60_000);
  expectVisible('Log Practice 0');
});
