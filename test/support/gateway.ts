import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { isGsm7 } from '@cleatbook/domain/sms';
import type { Text } from '@cleatbook/server/messages/channels';

/** The gateway stores a text to this number and never answers. */
export const UNACKNOWLEDGED_NUMBER = '+12025550199';

export interface TestGateway {
  url: string;
  /** What each phone would show. */
  received: Text[];
  /** Number to the HTTP status that it is refused with: 503 for now, 400 for good. */
  refusals: Map<string, number>;
  stop(): Promise<void>;
}

/** A mock of Kannel's `sendsms`, with its traps: a space parts recipients, and 7-bit coding turns the rest into `?`. */
export async function startGateway(): Promise<TestGateway> {
  const received: Text[] = [];
  const refusals = new Map<string, number>();
  const server = createServer((request, response) => {
    const {
      password,
      to = '',
      text = '',
      coding,
    } = Object.fromEntries(new URLSearchParams(request.url?.split('?')[1]));
    const status = password === 'secret' ? (refusals.get(to) ?? 202) : 403;
    const shown = coding === '2' ? text : [...text].map((character) => (isGsm7(character) ? character : '?')).join('');
    if (status === 202) received.push(...to.split(' ').map((number) => ({ to: number, text: shown })));
    if (to === UNACKNOWLEDGED_NUMBER) return;
    response.writeHead(status, { connection: 'close' }).end(status === 202 ? '0: Accepted for delivery' : 'Denied');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}/cgi-bin/sendsms?username=cleatbook&password=secret`;
  return { url, received, refusals, stop: () => new Promise((resolve) => server.close(() => resolve())) };
}
