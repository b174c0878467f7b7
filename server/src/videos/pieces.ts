import { isRejectionReason, type RejectionReason } from './errors';
import { getPieceDirectory, getUploadPrefix, type UploadRef } from './keys';
import type { ObjectStorage } from './storage/object-storage';

/** Holds the bytes of an upload from `start` up to, but not including, `end`. */
interface Piece {
  key: string;
  start: number;
  end: number;
}

export interface UploadState {
  /** In order, the pieces that cover the first `receivedBytes` bytes. They may overlap. */
  pieces: Piece[];
  receivedBytes: number;
  rejection: RejectionReason | undefined;
}

/** A key names its range, so requests that race store the same bytes or separate objects, and need no lock. */
export function getPieceKey(upload: UploadRef, start: number, end: number): string {
  return `${getUploadPrefix(upload)}${start}-${end}`;
}

/** The key of an empty object that tells every process why the upload was rejected. */
export function getRejectionKey(upload: UploadRef, reason: RejectionReason): string {
  return getUploadPrefix(upload) + reason;
}

export async function listPieceKeys(storage: ObjectStorage, familyId: string, prefix: string): Promise<string[]> {
  const objects = await storage.listObjects(getPieceDirectory(familyId));
  return objects.map(({ key }) => key).filter((key) => key.startsWith(prefix));
}

/** The storage is the only record of an upload, so any process can continue it. */
export async function readUploadState(storage: ObjectStorage, upload: UploadRef): Promise<UploadState> {
  const prefix = getUploadPrefix(upload);
  const names = (await listPieceKeys(storage, upload.familyId, prefix)).map((key) => key.slice(prefix.length));
  const storedPieces = names.flatMap((name): Piece[] => {
    const match = /^(\d+)-(\d+)$/.exec(name);
    return match ? [{ key: prefix + name, start: Number(match[1]), end: Number(match[2]) }] : [];
  });
  const state: UploadState = { pieces: [], receivedBytes: 0, rejection: names.find(isRejectionReason) };
  for (const piece of storedPieces.sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (piece.start > state.receivedBytes || piece.end <= state.receivedBytes) continue;
    state.pieces.push(piece);
    state.receivedBytes = piece.end;
  }
  return state;
}

export async function* joinPieces(storage: ObjectStorage, { pieces }: UploadState): AsyncGenerator<Buffer> {
  let position = 0;
  for (const { key, start, end } of pieces) {
    yield* await storage.openStream(key, { start: position - start, end: end - start - 1 });
    position = end;
  }
}
