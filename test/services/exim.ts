import { execFileSync } from 'node:child_process';
import { chown, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { getFreePorts, startDaemon, waitForPort } from './daemon';

const USERNAME = 'cleatbook@club.example';
const PASSWORD = 'a@b:c/d%e+f#';
const NOBODY = { uid: 65534, gid: 65534 };
export const ACKNOWLEDGE_DELAY_SECONDS = 17;

/** Accepts a login only over TLS, relays nothing, and delivers club.example into a Maildir. */
function createConfig(directory: string, [starttlsPort, tlsPort]: number[], { uid, gid }: typeof NOBODY) {
  return `
primary_hostname = mail.club.example
exim_user = ${uid}
exim_group = ${gid}
keep_environment =
spool_directory = ${directory}/spool
log_file_path = ${directory}/%s.log
local_interfaces = 127.0.0.1 : 127.0.0.2
daemon_smtp_ports = ${starttlsPort} : ${tlsPort}
tls_on_connect_ports = ${tlsPort}
tls_certificate = ${directory}/certificate.pem
tls_privatekey = ${directory}/key.pem
auth_advertise_hosts = \${if eq{$tls_in_cipher}{}{}{*}}
rfc1413_hosts =
helo_lookup_domains =
acl_smtp_rcpt = check_recipient
acl_smtp_data = check_data

begin acl
check_recipient:
  require message = authentication required
          authenticated = *
  require message = relay not permitted
          domains = club.example
  accept !local_parts = unknown
check_data:
  warn condition = \${if eq{$recipients}{slow@club.example}}
       delay = ${ACKNOWLEDGE_DELAY_SECONDS}s
  accept

begin routers
mailboxes:
  driver = accept
  transport = mailbox

begin transports
mailbox:
  driver = appendfile
  maildir_format
  directory = ${directory}/mail
  user = ${uid}
  group = ${gid}

begin authenticators
login:
  driver = plaintext
  public_name = PLAIN
  server_condition = \${if eq{$auth2 $auth3}{${USERNAME} ${PASSWORD}}}
`;
}

/** Real Exim as an unprivileged user. Cleatbook treats 127.0.0.2, which is also loopback, as another machine. */
export async function startExim() {
  const { uid, gid } = userInfo().uid === 0 ? NOBODY : userInfo();
  const directory = await mkdtemp(join(tmpdir(), 'cleatbook-exim-'));
  await chown(directory, uid, gid);
  const processOptions = { cwd: directory, uid, gid };
  const opensslArguments =
    'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out certificate.pem -subj /CN=mail.club.example';
  execFileSync('openssl', opensslArguments.split(' '), { ...processOptions, stdio: 'ignore' });
  const ports = await getFreePorts(2);
  const configPath = join(directory, 'exim.conf');
  await writeFile(configPath, createConfig(directory, ports, { uid, gid }));
  const daemon = await startDaemon('/usr/sbin/exim4', ['-C', configPath, '-bdf'], processOptions);
  await waitForPort(ports[0]);

  return {
    getUrl({ protocol = 'smtp', host = '127.0.0.1', password = PASSWORD } = {}) {
      const login = password && `${encodeURIComponent(USERNAME)}:${encodeURIComponent(password)}@`;
      return `${protocol}://${login}${host}:${ports[protocol === 'smtp' ? 0 : 1]}`;
    },
    certificate: await readFile(join(directory, 'certificate.pem'), 'utf8'),
    async listSubjects() {
      const mailDirectory = join(directory, 'mail/new');
      const names = await readdir(mailDirectory).catch(() => []);
      const mails = await Promise.all(
        names.map(async (name) => simpleParser(await readFile(join(mailDirectory, name)))),
      );
      return mails.map(({ subject }) => subject);
    },
    async stop() {
      await daemon.stop();
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
