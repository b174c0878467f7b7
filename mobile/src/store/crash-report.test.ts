import { expect, test } from 'vitest';
import { crashReport } from './crash-report';

test('a crash report has the kind of error and places in the code, and no message or path', () => {
  const error = new TypeError('Sam wrote:\n    at home (sad:1:2)');
  error.stack = `${error}\n    at SkillRow (address at /Users/alex/main.jsbundle:1:2345)\n    at https://host/app.js?code=ABC234:7:8`;
  expect(crashReport(error, 'Cleatbook 1.0.0')).toBe(
    'Cleatbook 1.0.0\nTypeError\nat SkillRow:1:2345\nat anonymous:7:8',
  );
  expect(crashReport('Sam', 'Cleatbook 1.0.0')).toBe('Cleatbook 1.0.0\nUnknown error');
});
