import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { PIECE_CONTENT_TYPE } from '@cleatbook/domain/videos/clips';
import type { Clips } from '@cleatbook/mobile/src/services/clips';

const CHUNK_BYTES = 16 * 1024;

/** A phone's clips in `files`, with real HTTP transfers. The user always picks `pickedFile`. */
export function createMemoryClips(files: Map<string, Buffer>, pickedFile: Buffer): Clips {
  const listNames = (path: string) => [...files.keys()].filter((name) => `${name}/`.startsWith(`${path}/`));
  return {
    async pick(name) {
      files.set(name, pickedFile);
      return { durationSec: 8 };
    },
    compress: async () => {},
    getSize: async (name) => files.get(name)?.length,
    async uploadPiece({ name, offset, byteCount }, { uri, headers }, { onProgress, signal }) {
      const piece = files.get(name)!.subarray(offset, offset + byteCount);
      function* readChunks() {
        for (let start = 0; start < byteCount; start += CHUNK_BYTES) {
          yield piece.subarray(start, start + CHUNK_BYTES);
          onProgress(Math.min(1, (start + CHUNK_BYTES) / byteCount));
        }
      }
      const allHeaders = { ...headers, 'content-type': PIECE_CONTENT_TYPE, 'content-length': byteCount };
      const outgoing = request(uri, { method: 'POST', headers: allHeaders, signal }).on('error', () => {});
      Readable.from(readChunks(), { highWaterMark: 1 }).pipe(outgoing);
      const [response] = await once(outgoing, 'response');
      return { status: response.statusCode, body: await text(response) };
    },
    async download({ uri, headers }, fileName, { signal }) {
      const response = await fetch(uri, { headers, signal });
      if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
      files.set(fileName, Buffer.from(await response.arrayBuffer()));
      return fileName;
    },
    shareFile: async () => {},
    requestPhotoAccess: async () => true,
    saveToPhotos: async () => {},
    resolveSource: async (source) => (typeof source === 'string' ? { uri: source } : source),
    createFrame: async () => undefined,
    listNames: async (directory) => listNames(directory),
    remove: async (path) => listNames(path).forEach((name) => files.delete(name)),
    removeTemporaryFiles: async () => {},
  };
}
