import { bundlePreview, isReachable } from '@cleatbook/dev/expo';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

async function startServer(bundleStatus = 200) {
  const http = Fastify({ forceCloseConnections: true });
  const bundleUrls: string[] = [];
  http.get('/', async () => '<script src="/index.bundle?platform=web&dev=true" defer></script>');
  http.get('/index.bundle', async ({ url }, reply) => {
    bundleUrls.push(url);
    return reply.status(bundleStatus).send('');
  });
  onTestFinished(() => http.close());
  return { http, bundleUrls, url: await http.listen({ host: '127.0.0.1', port: 0 }) };
}

test('a server that answers is reachable', async () => {
  const { url } = await startServer();
  expect(await isReachable(url)).toBe(true);
});

test('a server that drops the connection is unreachable', async () => {
  const { http, url } = await startServer();
  http.server.on('connection', (socket) => socket.destroy());
  expect(await isReachable(url)).toBe(false);
});

test('the bundle is requested as the preview’s page would request it', async () => {
  const { url, bundleUrls } = await startServer();
  await bundlePreview(url);
  expect(bundleUrls).toEqual(['/index.bundle?platform=web&dev=true']);
});

test('a bundle that fails is not reported as ready', async () => {
  const { url } = await startServer(500);
  await expect(bundlePreview(url)).rejects.toThrow('500');
});
