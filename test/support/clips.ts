import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import type { Reply } from './client';
import { record } from './records';
import type { TestServer } from './server';

/** Eight seconds of H.264 and AAC, tagged with the place below. */
export const CLIP_PATH = fileURLToPath(new URL('../fixtures/kick.mp4', import.meta.url));
export const CLIP = readFileSync(CLIP_PATH);
export const CLIP_PLACE = '+48.8577+002.2950';

export function clipRecord(fields: object = {}): SyncRecord {
  return record('video', { id: 'kick', source: 'upload', url: null, ...fields });
}

export function formWith(file: Blob | Uint8Array<ArrayBuffer>, field = 'file'): FormData {
  const form = new FormData();
  form.set(field, file instanceof Blob ? file : new Blob([file]), 'clip.mp4');
  return form;
}

export async function uploadClip(
  { url }: { url: string },
  { token }: { token: string },
  id = 'kick',
  body: FormData | string = formWith(CLIP),
): Promise<Reply> {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${url}/videos/${id}/upload`, { method: 'POST', headers, body });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

/** The files in one folder of CLIP_DIR: a family's id, or "partial". */
export function clipFiles({ context }: TestServer, folder: string): string[] {
  const root = context.settings.CLIP_DIR;
  return readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && relative(root, entry.parentPath) === folder)
    .map((entry) => join(entry.parentPath, entry.name));
}
