import { test as base, expect } from '@playwright/test';
import { BrowserPhone, type PhoneOptions } from '../support/browser-phone';
import { createFamily } from '../support/client';
import { servePreview } from '../support/preview';
import { record } from '../support/records';
import { startServer, type TestServer, type TestServerOptions } from '../support/server';

interface TestFixtures {
  /** Gives the test a server of its own. An option of the worker would start further workers and browsers. */
  serverOptions: TestServerOptions | undefined;
  server: TestServer;
  /** A family on the server with the athlete "sam", as its parent. */
  family: Awaited<ReturnType<typeof createFamily>>;
  openPhone(options?: PhoneOptions): Promise<BrowserPhone>;
}

interface WorkerFixtures {
  sharedServer: TestServer;
  previewUrl: string;
}

async function provideServer(provide: (server: TestServer) => Promise<void>, options?: TestServerOptions) {
  const server = await startServer(options);
  await server.jobs.start();
  await provide(server);
  await server.stop();
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  sharedServer: [({}, provide) => provideServer(provide), { scope: 'worker' }],
  serverOptions: [undefined, { option: true }],
  server: ({ serverOptions, sharedServer }, provide) =>
    serverOptions ? provideServer(provide, serverOptions) : provide(sharedServer),
  previewUrl: [
    async ({}, provide) => {
      const preview = await servePreview();
      await provide(preview.url);
      preview.stop();
    },
    { scope: 'worker' },
  ],
  family: async ({ server }, provide) => {
    const family = await createFamily(server);
    await family.push(record('athlete'));
    await provide(family);
  },
  openPhone: async ({ browser, previewUrl, server }, provide, info) => {
    const phones: BrowserPhone[] = [];
    await provide(async (options) => {
      phones.push(await BrowserPhone.open(browser, previewUrl, server.url, options));
      return phones.at(-1)!;
    });
    for (const [index, { page }] of phones.entries()) {
      if (info.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: info.outputPath(`phone-${index + 1}.png`) });
      await page.context().close();
    }
    expect(phones.flatMap(({ complaints }) => complaints)).toEqual([]);
  },
});

export { expect };
