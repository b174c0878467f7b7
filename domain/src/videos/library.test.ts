import { createRecordSet, record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { clipLength } from './clips';
import { videoForm } from './form';
import { filterVideos, gamesAround, newestVideos, NO_FILTER, tagsIn } from './library';
import { video } from './records';
import { readTags, suggestTags } from './tags';

const videos = newestVideos(
  createRecordSet(
    record('video', { id: 'drill', date: '2027-01-05', tags: ['left foot'], notes: 'With Zoë’s help' }),
    record('video', { id: 'goal', date: '2027-02-01', tags: ['1v1', 'left foot'], highlight: true }),
    record('video', { id: 'save', date: '2026-12-01', highlight: true }),
  ).list('video'),
);

test.each([
  [{}, ['goal', 'drill', 'save']],
  [{ highlightsOnly: true }, ['goal', 'save']],
  [{ tags: ['left foot'] }, ['goal', 'drill']],
  [{ tags: ['left foot', '1v1'] }, ['goal']],
  [{ search: " ZOE's  #left" }, ['drill']],
])('the filter %j shows %j', (filter, ids) => {
  expect(filterVideos(videos, { ...NO_FILTER, ...filter }).map(({ id }) => id)).toEqual(ids);
});

test('tags ignore case and stray spaces, whether typed or pushed', () => {
  expect(readTags(' Left  Foot,left foot ,, #1v1 #Goal')).toEqual(['left foot', '1v1', 'goal']);
  expect(video.fields.parse({ ...VALID_FIELDS.video, tags: [' Left  Foot', 'left foot'] }).tags).toEqual(['left foot']);
});

test.each([
  ['', ['left foot, ', '1v1, ']],
  ['1v1, Fo', ['1v1, left foot, ']],
  ['Left foot', ['left foot, 1v1, ']],
  ['1v1, header', ['1v1, header, left foot, ']],
])('after %j, the suggestions give %j', (typed, texts) => {
  expect(suggestTags(typed, tagsIn(videos)).map(({ text }) => text)).toEqual(texts);
});

test('the games on offer are those round the date, and the linked one', () => {
  const days = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  const games = createRecordSet(...days.map((day) => record('gameReview', { id: `${day}`, date: `2027-03-0${day}` })));
  expect(
    gamesAround(games.list('gameReview'), '2027-03-07', '1')
      .map(({ id }) => id)
      .join(''),
  ).toBe('876541');
});

test('the form names every fault at once, and ignores the source that was not chosen', () => {
  const faults = (entry: object) =>
    videoForm(true)
      .safeParse({ ...VALID_FIELDS.video, tags: '', title: undefined, ...entry })
      .error?.issues.map(({ message }) => message);
  expect(faults({ url: undefined })).toEqual(['Link is required.', 'Title is required.']);
  expect(faults({ source: 'upload', url: 'half a li' })).toEqual(['Title is required.', 'Choose a clip.']);
});

test('a length reads as a player shows it', () => {
  expect([8, 605, 3725].map(clipLength)).toEqual(['0:08', '10:05', '1:02:05']);
});
