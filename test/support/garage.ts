import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { findFreePorts } from './free-ports';

const REGION = 'garage';
const BUCKET = 'clips';

export interface Garage {
  /** The server's five S3 settings. */
  environment: Record<string, string>;
  stop(): Promise<void>;
}

/** With no peers, discovery or trace sink, Garage connects to nothing. */
function formatConfiguration(directory: string, s3Address: string, rpcAddress: string): string {
  return `
    metadata_dir = ${JSON.stringify(join(directory, 'meta'))}
    data_dir = ${JSON.stringify(join(directory, 'data'))}
    db_engine = "sqlite"
    replication_factor = 1
    compression_level = "none"
    rpc_bind_addr = "${rpcAddress}"
    rpc_public_addr = "${rpcAddress}"
    rpc_secret = "${randomBytes(32).toString('hex')}"

    [s3_api]
    s3_region = "${REGION}"
    api_bind_addr = "${s3Address}"`;
}

/** Starts a single Garage node on loopback, with one empty bucket. */
export async function startGarage(): Promise<Garage> {
  const directory = await mkdtemp(join(tmpdir(), 'cleatbook-garage-'));
  const [s3Port, rpcPort] = await findFreePorts(2);
  const configPath = join(directory, 'garage.toml');
  await writeFile(configPath, formatConfiguration(directory, `127.0.0.1:${s3Port}`, `127.0.0.1:${rpcPort}`));
  const env = { PATH: process.env.PATH, GARAGE_CONFIG_FILE: configPath };
  const runCommand = async (command: string) =>
    (await promisify(execFile)('garage', command.split(' '), { env })).stdout;

  const child = spawn('garage', ['server'], { env, stdio: ['ignore', 'ignore', 'pipe'] });
  const exit = once(child, 'exit').catch(() => undefined);
  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  const accessKeyId = `GK${randomBytes(12).toString('hex')}`;
  const secretAccessKey = randomBytes(32).toString('hex');
  try {
    await new Promise<void>((resolve, reject) => {
      createInterface(child.stderr).on('line', (line) => line.includes('S3 API server listening') && resolve());
      void exit.then(() => reject(new Error('garage ended before it listened. Garage 2 must be on PATH.')));
    });
    const [nodeId] = (await runCommand('node id --quiet')).split('@');
    await runCommand(`layout assign --zone test --capacity 10G ${nodeId}`);
    await runCommand('layout apply --version 1');
    await runCommand(`key import --yes ${accessKeyId} ${secretAccessKey}`);
    await runCommand(`bucket create ${BUCKET}`);
    await runCommand(`bucket allow --read --write --key ${accessKeyId} ${BUCKET}`);
  } catch (error) {
    await stop();
    throw error;
  }
  const environment = {
    S3_ENDPOINT: `http://127.0.0.1:${s3Port}`,
    S3_REGION: REGION,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  };
  return { environment, stop };
}
