import { expect, test, vi } from 'vitest';
import configure from '../../mobile/app.config';

test.each([
  ['PUBLIC_URL', undefined],
  ['PUBLIC_URL', 'http://cleatbook.test'],
  ['PRIVACY_URL', undefined],
  ['PRIVACY_URL', 'cleatbook.test/privacy'],
])('a build fails when %s is %s', (name, value) => {
  vi.stubEnv('PUBLIC_URL', 'https://cleatbook.test');
  vi.stubEnv('PRIVACY_URL', 'https://cleatbook.test/privacy');
  vi.stubEnv(name, value);
  expect(() => configure({ config: {} } as never)).toThrow(`Set ${name}`);
});
