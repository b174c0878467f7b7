import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { call, type Reply } from './client';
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

/** `CLIP` with the edit list of both tracks replaced. Each edit is its start in the media, its length and its rate. */
export function createEditedClip(edits: [startSec: number, durationSec: number, rate?: number][]): Buffer<ArrayBuffer> {
  const movieStart = CLIP.indexOf('moov') - 4;
  let movie = Buffer.from(CLIP.subarray(movieStart, movieStart + CLIP.readUInt32BE(movieStart)));
  for (const listStart of [movie.lastIndexOf('elst') - 4, movie.indexOf('elst') - 4]) {
    const timescale = movie.readUInt32BE(movie.indexOf('mdhd', listStart) + 16);
    const firstMediaTime = movie.readInt32BE(listStart + 20);
    const values = edits.flatMap(([startSec, durationSec, rate = 1]) => [
      durationSec * 1000,
      firstMediaTime + startSec * timescale,
      rate * 0x10000,
    ]);
    const entries = Buffer.from(new Int32Array([edits.length, ...values]).buffer).swap32();
    for (const type of ['moov', 'trak', 'edts', 'elst']) {
      const boxStart = movie.lastIndexOf(type, listStart + 4) - 4;
      movie.writeUInt32BE(movie.readUInt32BE(boxStart) + entries.length - 16, boxStart);
    }
    movie = Buffer.concat([movie.subarray(0, listStart + 12), entries, movie.subarray(listStart + 28)]);
  }
  // The new index goes last and the old one becomes padding, so that no sample moves.
  const clip = Buffer.concat([CLIP, movie]);
  clip.write('free', movieStart + 4);
  return clip;
}

/** The resumable upload of `file` to the video `videoId`. */
export function createUpload({ token }: { token: string }, { file = CLIP, videoId = 'kick', uploadId = 'first' } = {}) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' };
  const getPieceUrl = (url: string, offset: number) =>
    `${url}/videos/${videoId}/pieces?uploadId=${uploadId}&bytes=${file.length}&offset=${offset}`;
  return {
    check: ({ url }: { url: string }) =>
      call(url, token, 'POST', `/videos/${videoId}/check`, { uploadId, bytes: file.length }),
    async sendPiece({ url }: { url: string }, start = 0, end = file.length, body = file.subarray(start, end)) {
      const response = await fetch(getPieceUrl(url, start), { method: 'POST', headers, body });
      return { status: response.status, body: (await response.json()) as any };
    },
    /** Announces all the bytes from `start`, sends those before `end`, and leaves the request open. */
    beginPiece({ url }: { url: string }, start: number, end: number) {
      const options = { method: 'POST', headers: { ...headers, 'content-length': file.length - start } };
      const openRequest = request(getPieceUrl(url, start), options).on('error', () => {});
      openRequest.write(file.subarray(start, end));
      return openRequest;
    },
  };
}

export function streamClip({ url }: { url: string }, { token }: { token: string }, headers = {}): Promise<Response> {
  return fetch(`${url}/videos/kick/stream`, { headers: { authorization: `Bearer ${token}`, ...headers } });
}

export async function downloadClip(server: { url: string }, member: { token: string }): Promise<Buffer> {
  return Buffer.from(await (await streamClip(server, member)).arrayBuffer());
}
