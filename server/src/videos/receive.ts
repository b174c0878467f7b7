import { writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { CLIP_BYTE_LIMIT } from '@cleatbook/domain/videos/clips';
import type { FastifyRequest } from 'fastify';
import { createClipError } from './errors';

/** An upload has no deadline, but is ended when no byte has arrived for this long. */
const STALL_TIMEOUT_MS = 60_000;
/** A body that takes longer is stored as several pieces, so a connection that dies silently loses only the last. */
const MAX_PIECE_DURATION_MS = 10_000;

const MULTIPART_LIMITS = { fileSize: CLIP_BYTE_LIMIT, files: 1, fields: 8, fieldSize: 1024 };

export async function withStallTimeout({ raw }: FastifyRequest, readBody: () => Promise<void>): Promise<void> {
  const { socket } = raw;
  socket.setTimeout(STALL_TIMEOUT_MS);
  try {
    await readBody();
  } finally {
    socket.setTimeout(0);
    // A phone reads the reply only once it has sent the whole body.
    raw.unpipe().resume();
  }
}

/** Streams the file of a multipart request to `path`. */
export async function receiveFile(request: FastifyRequest, path: string): Promise<void> {
  const { socket } = request.raw;
  // The parser would wait for ever on a request that closed before it began to listen.
  if (socket.destroyed) throw createClipError('noFile');
  const part = await request.file({ limits: MULTIPART_LIMITS }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw createClipError('noFile');
  const { file } = part;
  file.once('limit', () => file.destroy());
  await writeFile(path, file, { mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
    if (!file.truncated) throw error.syscall && !socket.destroyed ? error : createClipError('noFile');
  });
  if (file.truncated) throw createClipError('tooLarge');
}

/** A broken connection ends the chunks like a complete body, since all that did arrive is worth keeping. */
async function* readChunks(body: Readable, maxBytes: number): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) break;
      yield chunk;
    }
  } catch {
    return;
  }
  if (byteCount > maxBytes) throw createClipError('invalidPiece');
}

/** Calls `storePiece` for each consecutive, non-empty part of `body`. It must read its `chunks` to their end. */
export async function splitBody(
  body: Readable,
  maxBytes: number,
  storePiece: (chunks: AsyncIterable<Buffer>) => Promise<void>,
): Promise<void> {
  const chunks = readChunks(body, maxBytes);
  async function* readPiece(firstChunk: Buffer): AsyncGenerator<Buffer> {
    const deadline = performance.now() + MAX_PIECE_DURATION_MS;
    yield firstChunk;
    while (performance.now() < deadline) {
      const next = await chunks.next();
      if (next.done) return;
      yield next.value;
    }
  }
  for await (const firstChunk of chunks) await storePiece(readPiece(firstChunk));
}
