import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { runExpo } from '@cleatbook/dev/expo';
import send from '@fastify/send';

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/app/dist', import.meta.url));

/** Makes a production build of the browser preview. With KEEP_BUILD=1, the last build is reused. */
export async function buildPreview(exportOptions: string[] = []): Promise<void> {
  if (process.env.KEEP_BUILD) return;
  const [code] = await once(
    runExpo(['export', '--platform', 'web', ...exportOptions], { NODE_ENV: 'production' }, [
      'ignore',
      'ignore',
      'inherit',
    ]),
    'exit',
  );
  if (code !== 0) throw new Error('The browser preview did not build.');
}

export async function servePreview(): Promise<{ url: string; stop(): void }> {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const isFile = /^\/(_expo|assets)\/|^\/favicon/.test(pathname);
    const { statusCode, headers, stream } = await send(request, isFile ? pathname : '/index.html', {
      root: PREVIEW_DIRECTORY,
      dotfiles: 'allow',
      maxAge: isFile ? '1h' : 0,
    });
    stream.pipe(response.writeHead(statusCode, headers));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
