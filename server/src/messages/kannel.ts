import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { text as readText } from 'node:stream/consumers';
import { isGsm7 } from '@cleatbook/domain/sms';
import { type Channel, CONNECT_TIMEOUT_MS, REPLY_TIMEOUT_MS, SendFailure, type Text } from './channels';

/** Kannel answers 403 both to a wrong login and to a number that it has no route for. */
function describeRejection(status: number, body: string): string {
  if (/not routable/i.test(body)) return 'The text gateway has no route to that number.';
  if (/sender missing/i.test(body)) return 'The text gateway has no sender set for this server.';
  return status === 403 ? 'The text gateway refused this server’s login.' : 'The text gateway refused the message.';
}

/** The request is written as soon as the socket connects, so a later failure leaves the outcome unknown. */
async function sendRequest(url: URL, replyTimeoutMs: number, signal?: AbortSignal): Promise<http.IncomingMessage> {
  const isSecure = url.protocol === 'https:';
  const request = (isSecure ? https : http).get(url, { agent: false, timeout: CONNECT_TIMEOUT_MS, signal });
  let isTransmitted = false;
  request.once('socket', (socket) => {
    socket.once(isSecure ? 'secureConnect' : 'connect', () => {
      isTransmitted = true;
      socket.setTimeout(replyTimeoutMs);
    });
  });
  request.once('timeout', () => request.destroy(Object.assign(new Error('sendsms timed out.'), { code: 'ETIMEDOUT' })));
  // An error while the body is read must not become an uncaught exception.
  request.on('error', () => undefined);
  try {
    const [response] = (await once(request, 'response')) as [http.IncomingMessage];
    return response;
  } catch (cause) {
    if (isTransmitted)
      throw new SendFailure('The text gateway did not answer. It may have arrived.', 'unconfirmed', { cause });
    throw new SendFailure('The text gateway could not be reached.', 'transient', { cause });
  }
}

/** Kannel's `sendsms`. `gatewayUrl` carries the login, the sender and any other parameter that the gateway needs. */
export function createKannelChannel(gatewayUrl: string, replyTimeoutMs = REPLY_TIMEOUT_MS): Channel<Text> {
  return {
    async send({ to, text }, signal) {
      const url = new URL(gatewayUrl);
      for (const [name, value] of Object.entries({ to, text, charset: 'UTF-8', coding: isGsm7(text) ? '0' : '2' }))
        url.searchParams.set(name, value);
      const response = await sendRequest(url, replyTimeoutMs, signal);
      const body = await readText(response).catch(() => '');
      const status = response.statusCode ?? 0;
      if (status === 202) return;
      const options = { cause: { code: status } };
      if (status >= 500) throw new SendFailure('The text gateway is busy.', 'transient', options);
      throw new SendFailure(describeRejection(status, body), 'permanent', options);
    },
  };
}
