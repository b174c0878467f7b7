import { createRecordSet, record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { buildProfile } from './profile';
import { createProfileDocument } from './profile-html';
import { formatLink } from './profile-metrics';

function createProfile(choices: object, ...records: SyncRecord[]) {
  const recordSet = createRecordSet(record('playerProfile', choices), ...records);
  return buildProfile(recordSet, recordSet.get('athlete', 'sam')!, '2027-03-11T12:00');
}

const listFigures = (...args: Parameters<typeof createProfile>) =>
  createProfile(...args).figures.map(({ value, label }) => `${value} ${label}`);

describe('coming games', () => {
  const title = 'Tournament at Mill Park Field 3, 9am';
  const times = { start: '2027-03-13T09:00', end: '2027-03-13T11:00' };
  const game = record('event', { id: 'game', title, location: 'Mill Park', ...times });

  test('a game that nobody picked is not on the page', () => {
    expect(createProfileDocument(createProfile({}, game), 'letter').html).not.toContain('Mill Park');
  });

  test('a picked game has its time and field', () => {
    expect(createProfile({ eventIds: ['game'] }, game).games).toEqual([
      { time: 'Sat Mar 13, 9:00 AM', title, location: 'Mill Park' },
    ]);
  });

  test.each([
    ['was played this morning', [{ ...game, start: '2027-03-11T09:00', end: '2027-03-11T11:00' }]],
    ['has a review', [game, record('gameReview', { id: 'game' })]],
    ['falls in time off', [game, record('timeOff')]],
  ])('a picked game that %s is left out', (_, records) => {
    expect(createProfile({ eventIds: ['game'] }, ...records).games).toEqual([]);
  });
});

describe('figures', () => {
  const keeperGame = record('gameReview', { oppScore: 0, goals: 0, saves: 5 });

  test('there are none before the first game', () => {
    expect(listFigures({})).toEqual([]);
  });

  test('a total of zero is left out', () => {
    expect(listFigures({ gpa: 4 }, record('gameReview', { oppScore: 0 }))).toEqual([
      '1 Game, 2026–27',
      '60 Minutes',
      '1 Goal',
      '4.0 GPA',
    ]);
  });

  test('a keeper has saves and clean sheets', () => {
    expect(listFigures({ positions: 'Goalkeeper' }, keeperGame).slice(2)).toEqual(['5 Saves', '1 Clean sheet']);
  });

  test('the season can be left out', () => {
    expect(listFigures({ isSeasonHidden: true }, keeperGame)).toEqual([]);
  });

  test('each team has its own row', () => {
    const { teams } = createProfile(
      {},
      record('athlete', { club: 'Lakeside FC' }),
      record('team', { id: 'school', name: 'Lakeside High' }),
      record('gameReview'),
      record('gameReview', { teamId: 'school', minutesPlayed: null, goals: 2 }),
    );
    expect(teams).toEqual([
      { label: 'Lakeside FC', value: '1 game, 60 minutes, 1 goal' },
      { label: 'Lakeside High', value: '1 game, 2 goals' },
    ]);
  });
});

describe('videos', () => {
  const videos = ['reel', 'game', 'starred'].map((id) => record('video', { id, title: id, highlight: true }));

  test('the reel comes before the other chosen links', () => {
    const profile = createProfile({ reelVideoId: 'reel', videoIds: ['game', 'reel'] }, ...videos);
    expect(profile.videos.map(({ title }) => title)).toEqual(['reel', 'game']);
  });

  test.each([{ source: 'upload' }, { athleteId: 'mia' }])('a video with %j is left out', (fields) => {
    const records = [record('athlete', { id: 'mia' }), record('video', { id: 'reel', ...fields })];
    expect(createProfile({ reelVideoId: 'reel' }, ...records).videos).toEqual([]);
  });

  test.each([
    ['https://www.video.example/watch?v=abc', 'video.example/watch?v=abc'],
    [`https://video.example/${'a'.repeat(100)}`, 'Open the video'],
  ])('a link is printed whole or not at all (%#)', (url, expected) => {
    expect(formatLink(url)).toBe(expected);
  });
});

test('only the chosen tests have their best', () => {
  const results = [3.6, 3.3].map((value) => record('testResult', { testId: 'sprint-20m', value }));
  const { facts } = createProfile({ testIds: ['sprint-20m'] }, ...results, record('testResult'));
  expect(facts).toEqual([{ label: expect.stringMatching(/sprint, hand-timed$/i), value: '3.3 s' }]);
});

test('the subject line has what a college coach sorts by', () => {
  const profile = createProfile(
    { graduationYear: 2029 },
    record('athlete', { position: 'Midfielder', club: 'Lakeside FC' }),
  );
  expect(profile.mailSubject).toBe('Sam, Class of 2029, Midfielder, Lakeside FC');
});
