import { writeFile } from 'node:fs/promises';
import { CLIP_BYTE_LIMIT } from '@cleatbook/domain/videos/clips';
import type { FastifyRequest } from 'fastify';
import { noFile, tooLarge } from './errors';

/** An upload may take as long as it likes, but not stand still for longer than this. */
const STALL_MS = 60_000;

const LIMITS = { fileSize: CLIP_BYTE_LIMIT, files: 1, fields: 8, fieldSize: 1024 };

/** Streams the request's file to a path. */
export async function receiveFile(request: FastifyRequest, path: string): Promise<void> {
  const { socket } = request.raw;
  socket.setTimeout(STALL_MS);
  try {
    // The parser would wait for ever on a request that closed before it began to listen.
    if (socket.destroyed) throw noFile();
    const part = await request.file({ limits: LIMITS }).catch(() => undefined);
    if (part?.fieldname !== 'file') throw noFile();
    const { file } = part;
    file.once('limit', () => file.destroy());
    await writeFile(path, file, { mode: 0o600 }).catch((error: NodeJS.ErrnoException) => {
      if (!file.truncated) throw error.syscall && !socket.destroyed ? error : noFile();
    });
    if (file.truncated) throw tooLarge();
  } finally {
    socket.setTimeout(0);
    // A phone reads the answer only once it has sent the rest.
    request.raw.unpipe().resume();
  }
}
