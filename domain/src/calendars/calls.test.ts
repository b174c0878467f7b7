import { expect, test } from 'vitest';
import { feedLink } from './calls';

test.for([
  'https://club.example/team.ics?key=Ab1',
  'webcal://club.example/team.ics?key=Ab1',
  ' <WEBCAL://Club.example/team.ics?key=Ab1>\n',
  'club.example/team.ics?key=Ab1',
])('%j is the one link', (pasted) => {
  expect(feedLink.parse(pasted)).toBe('https://club.example/team.ics?key=Ab1');
});
