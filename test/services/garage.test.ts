import { afterAll, expect, onTestFinished, test } from 'vitest';
import { defineStorageContract } from '../storage/contract';
import { createFamily } from '../support/client';
import { clipFiles, clipRecord, streamClip, uploadClip } from '../support/clips';
import { startGarage } from '../support/garage';
import { record } from '../support/records';
import { startServer } from '../support/server';

const garage = await startGarage();
afterAll(garage.stop);

const { storage, putText } = await defineStorageContract(garage.environment);

async function startWithClip() {
  const server = await startServer({ environment: garage.environment });
  onTestFinished(server.stop);
  const family = await createFamily(server);
  await family.push(record('athlete'), clipRecord());
  expect((await uploadClip(server, family)).status).toBe(200);
  return { server, family };
}

test('a listing continues past the first page of 1,000 keys', async () => {
  for (let batch = 0; batch < 21; batch++)
    await Promise.all(Array.from({ length: 50 }, (_, index) => putText(`paged/${batch}-${index}`, 'x')));
  expect(await storage.listObjects('paged')).toHaveLength(1050);
});

test('a stored clip leaves nothing in CLIP_DIR', async () => {
  const { server, family } = await startWithClip();
  expect([...clipFiles(server, family.familyId), ...clipFiles(server, 'partial')]).toEqual([]);
});

test.each(['S3_SECRET_ACCESS_KEY', 'S3_BUCKET'])('a wrong %s does not make a clip count as lost', async (name) => {
  const { server, family } = await startWithClip();
  const misconfigured = await startServer({
    database: server.database,
    environment: { ...garage.environment, [name]: 'wrong' },
  });
  onTestFinished(misconfigured.stop);
  expect((await streamClip(misconfigured, family)).status).toBe(500);
  expect(await family.find('video', 'kick')).toMatchObject({ uploadState: 'done' });
});

test('a revocation that the database has lost is read back from the bucket', async () => {
  const { server, family } = await startWithClip();
  await family.call('DELETE', `/families/${family.familyId}`);
  await server.jobs.runDue();
  await server.context.pool.query('delete from revoked_tokens');
  await server.initialize();
  expect((await family.call('GET', '/sync/pull')).body.code).toBe('familyDeleted');
});
