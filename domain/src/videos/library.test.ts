import { createRecordSet, record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { createVideoSchema } from './form';
import { filterVideos, listTags, newestVideos, NO_FILTER } from './library';
import { video } from './records';
import { parseTags, suggestTags } from './tags';

const recordSet = createRecordSet(
  record('video', { id: 'drill', date: '2027-01-05', tags: ['left foot'], notes: 'With Zoë’s help' }),
  record('video', { id: 'goal', date: '2027-02-01', tags: ['1v1', 'left foot'], highlight: true }),
  record('video', { id: 'save', date: '2026-12-01', highlight: true }),
  record('videoMoment', { videoId: 'save', text: 'Good first touch' }),
);
const videos = newestVideos(recordSet.list('video'));

test.each([
  [{}, ['goal', 'drill', 'save']],
  [{ highlightsOnly: true }, ['goal', 'save']],
  [{ tags: ['left foot'] }, ['goal', 'drill']],
  [{ tags: ['left foot', '1v1'] }, ['goal']],
  [{ search: 'touch' }, ['save']],
  [{ search: " ZOE's  #left" }, ['drill']],
])('the filter %j shows %j', (filter, ids) => {
  expect(filterVideos(recordSet, videos, { ...NO_FILTER, ...filter }).map(({ id }) => id)).toEqual(ids);
});

test('tags ignore case and stray spaces, whether typed or pushed', () => {
  expect(parseTags(' Left  Foot,left foot ,, #1v1 #Goal')).toEqual(['left foot', '1v1', 'goal']);
  expect(video.fields.parse({ ...VALID_FIELDS.video, tags: [' Left  Foot', 'left foot'] }).tags).toEqual(['left foot']);
});

test.each([
  ['', ['left foot, ', '1v1, ']],
  ['1v1, Fo', ['1v1, left foot, ']],
  ['Left foot', ['left foot, 1v1, ']],
  ['1v1, header', ['1v1, header, left foot, ']],
])('after %j, the suggestions give %j', (input, texts) => {
  expect(suggestTags(input, listTags(videos)).map(({ text }) => text)).toEqual(texts);
});

test('the form names every fault of the chosen source at once', () => {
  const listErrors = (entry: object) =>
    createVideoSchema({}, true)
      .safeParse({ ...VALID_FIELDS.video, tags: '', title: undefined, ...entry })
      .error?.issues.map(({ message }) => message);
  expect(listErrors({ url: undefined })).toEqual(['Link is required.', 'Title is required.']);
  expect(listErrors({ source: 'upload', url: 'half a li' })).toEqual(['Title is required.', 'Choose a clip.']);
});
