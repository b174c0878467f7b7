import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { defineStorageContract } from './contract';

const clipDirectory = await mkdtemp(join(tmpdir(), 'cleatbook-clips-'));
afterAll(() => rm(clipDirectory, { recursive: true }));

await defineStorageContract({ CLIP_DIR: clipDirectory });
