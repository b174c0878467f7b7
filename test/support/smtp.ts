import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipients: string[];
  /** As mailparser reads it: `subject`, `text`, `html`, `from`, `headers`, `headerLines`. */
  mail: any;
}

/** The server stores a message to this address and never acknowledges it. */
export const UNACKNOWLEDGED_ADDRESS = 'unacknowledged@example.com';

export interface TestSmtp {
  url: string;
  received: ReceivedMail[];
  /** Address to the SMTP code that it is refused with: 4xx for now, 5xx for good. */
  refusals: Map<string, number>;
  stop(): Promise<void>;
}

/** A real SMTP server on a free loopback port, which wants the login in its `url`. */
export async function startSmtp(): Promise<TestSmtp> {
  const received: ReceivedMail[] = [];
  const refusals = new Map<string, number>();
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === 'secret' ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error(`<${address}> is refused`), { responseCode }) : undefined);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        received.push({ recipients: envelope.rcptTo.map(({ address }) => address), mail });
        if (envelope.rcptTo[0]?.address !== UNACKNOWLEDGED_ADDRESS) done();
      }, done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://cleatbook:secret@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  return { url, received, refusals, stop: () => new Promise((resolve) => smtp.close(resolve)) };
}
