import { test as base, expect } from '@playwright/test';
import { BrowserPhone, type PhoneOptions } from '../support/browser-phone';
import { createFamily } from '../support/client';
import { servePreview } from '../support/preview';
import { record } from '../support/records';
import { startServer, type TestServer, type TestServerOptions } from '../support/server';

interface TestFixtures {
  /** A family on the server with the athlete "sam", as its parent. */
  family: Awaited<ReturnType<typeof createFamily>>;
  openPhone(options?: PhoneOptions): Promise<BrowserPhone>;
}

interface WorkerFixtures {
  serverOptions: TestServerOptions;
  server: TestServer;
  previewUrl: string;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, provide) => {
      const server = await startServer(serverOptions);
      await server.jobs.start();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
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
