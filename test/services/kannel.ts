import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { vi } from 'vitest';
import { getFreePorts, startDaemon, waitForPort } from './daemon';

/** The settings of docs/messages.md, with every port on loopback and a simulated carrier that serves only +1. */
function createConfig([adminPort, boxPort, carrierPort, sendPort]: number[]) {
  return `
group = core
store-type = spool
store-location = spool
admin-interface = 127.0.0.1
admin-port = ${adminPort}
admin-password = unused
smsbox-interface = 127.0.0.1
smsbox-port = ${boxPort}
sms-resend-freq = 1

group = smsc
smsc = fake
our-host = 127.0.0.1
port = ${carrierPort}
allowed-prefix = "+1"

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = ${sendPort}

group = sendsms-user
username = u
password = p
concatenation = true
max-messages = 4
`;
}

/** Real Kannel. It queues texts until `connectCarrier` is called. */
export async function startKannel() {
  const directory = await mkdtemp(join(tmpdir(), 'cleatbook-kannel-'));
  const ports = await getFreePorts(4);
  const [, boxPort, carrierPort, sendPort] = ports;
  await mkdir(join(directory, 'spool'));
  await writeFile(join(directory, 'kannel.conf'), createConfig(ports));
  const daemons = [];

  async function startBox(name: string, port: number) {
    const box = await startDaemon(`/usr/sbin/${name}`, ['kannel.conf'], { cwd: directory });
    daemons.push(box);
    await waitForPort(port);
    return box;
  }

  const bearerbox = await startBox('bearerbox', boxPort);
  const smsbox = await startBox('smsbox', sendPort);
  await vi.waitUntil(() => smsbox.getOutput().includes('Connected to bearerbox'), { timeout: 20_000 });
  return {
    url: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms?username=u&password=p&from=Cleatbook`,
    pause: () => smsbox.child.kill('SIGSTOP'),
    resume: () => smsbox.child.kill('SIGCONT'),
    async restart() {
      await bearerbox.stop();
      await startBox('bearerbox', boxPort);
    },
    async connectCarrier() {
      const args = ['-H', '127.0.0.1', '-r', String(carrierPort), '-m', '0', '1 2 text unused'];
      const carrier = await startDaemon('/usr/lib/kannel/test/fakesmsc', args);
      daemons.push(carrier);
      return { listParts: () => [...carrier.getOutput().matchAll(/Got message \d+: <(.*)>/g)].map(([, part]) => part) };
    },
    async stop() {
      await Promise.all(daemons.map((daemon) => daemon.stop()));
      await rm(directory, { recursive: true, force: true });
    },
  };
}
