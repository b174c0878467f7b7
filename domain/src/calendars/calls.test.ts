import { expect, test } from 'vitest';
import { feedLink } from './calls';

test.for([
  'https://club.example/team.ics?key=Ab1',
  'webcal://club.example/team.ics?key=Ab1',
  ' <WEBCAL://Club.example/team.ics?key=Ab1>\n',
  'club.example/team.ics?key=Ab1',
  'https://club.example/team.ics?key=Ab1\u200b',
  'Hi all, subscribe at webcal://club.example/team.ics?key=Ab1. See you Saturday!',
  'Our site is https://club.example/home (calendar: club.example/team.ics?key=Ab1)',
  'iPhone: webcal://club.example/team.ics?key=Ab1\nAndroid: https://club.example/team.ics?key=Ab1',
])('%j is the one link', (pasted) => {
  expect(feedLink.parse(pasted)).toBe('https://club.example/team.ics?key=Ab1');
});

test('a space in a link’s file name is part of the link', () => {
  expect(feedLink.parse('https://club.example/U12 Blue.ics')).toBe('https://club.example/U12%20Blue.ics');
});

test('a link is taken from embed code', () => {
  const code = '<iframe src="https://club.example/embed?height=600&amp;src=abc"></iframe>';
  expect(feedLink.parse(code)).toBe('https://club.example/embed?height=600&src=abc');
});

test('a text with two calendar links is refused', () => {
  expect(() => feedLink.parse('https://club.example/a.ics or https://club.example/b.ics')).toThrow('more than one');
});
