import { readFile } from 'node:fs/promises';
import { CATALOGUE, KEEPER_SKILL_IDS } from '@cleatbook/domain/skills/catalogue';
import { createFamily } from '@cleatbook/test/support/client';
import { startServer } from '@cleatbook/test/support/server';
import { afterAll, expect, test } from 'vitest';

const server = await startServer();
afterAll(() => server.stop());

test('a phone of an existing family pulls the keeper skills after the migration', async () => {
  const family = await createFamily(server);
  await server.context.pool.query('delete from skills where id = any($1)', [[...KEEPER_SKILL_IDS]]);
  const { cursor } = await family.pull();

  const migrationUrl = new URL('../../migrations/0002_keeper_skills.sql', import.meta.url);
  await server.context.pool.query(await readFile(migrationUrl, 'utf8'));

  const { records } = await family.pull(cursor);
  expect(records).toHaveLength(KEEPER_SKILL_IDS.size);
  for (const { id, category, name, sortOrder } of CATALOGUE.filter((skill) => KEEPER_SKILL_IDS.has(skill.id))) {
    const expected = {
      category,
      sortOrder,
      isCustom: false,
      name: expect.stringMatching(new RegExp(`^${name}$`, 'i')),
    };
    expect(records.find((record) => record.id === id)).toMatchObject(expected);
  }
});
