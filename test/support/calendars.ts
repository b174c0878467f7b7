import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FeedPolicy } from '@cleatbook/server/calendars/fetching';

/** Lets a test server reach a mock feed by its number, and nothing else: not even the same one as `localhost`. */
export const MOCK_FEEDS_ONLY: FeedPolicy = {
  readLimitMs: 50_000,
  allowIPAddressList: ['127.0.0.1'],
  filter: (address, { host = address }) => host === '127.0.0.1',
};

/** One VEVENT. `start` is all that follows DTSTART, as in `:20270309T170000`. */
export function vevent(uid: string, start: string, title: string, ...lines: string[]): string {
  return ['BEGIN:VEVENT', `UID:${uid}`, `DTSTART${start}`, `SUMMARY:${title}`, ...lines, 'END:VEVENT'].join('\r\n');
}

export function vcalendar(...components: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', 'X-WR-CALNAME:Comets', ...components, 'END:VCALENDAR', ''].join('\r\n');
}

/** Each entry is a day, then a title unless it is a practice. Every call gives new UIDs. */
export function createEvents(...entries: string[]) {
  return entries.map((entry) =>
    vevent(randomUUID(), `:2027${entry.slice(0, 5).replace('-', '')}T170000`, entry.slice(6) || 'Practice'),
  );
}

export const getDays = (entries: readonly string[]) => entries.map((entry) => entry.slice(0, 5));

export interface MockFeed {
  url: string;
  reply: string | ((response: ServerResponse) => void);
  requests: number;
  stop(): void;
}

/** A club's site, on a free loopback port. */
export async function serveFeed(reply: MockFeed['reply']): Promise<MockFeed> {
  const server = createServer((_request, response) => {
    feed.requests++;
    if (typeof feed.reply === 'string') response.end(feed.reply);
    else feed.reply(response);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const feed: MockFeed = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/secret-team-key.ics`,
    reply,
    requests: 0,
    stop: () => server.close().closeAllConnections(),
  };
  return feed;
}
