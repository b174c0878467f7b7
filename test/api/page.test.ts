import { apiPage } from '@cleatbook/dev/api-page';
import { expect, test } from 'vitest';

test('the API page matches the schemas; `npm run docs:api` writes it anew', async () => {
  await expect(await apiPage()).toMatchFileSnapshot('../../docs/api.md');
});
