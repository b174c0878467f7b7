import type { Readable } from 'node:stream';

export interface StoredObject {
  key: string;
  byteCount: number;
  modifiedAt: number;
}

/** Both ends are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Where clips and the pieces of unfinished uploads are kept, for every server process. A key is a relative path. */
export interface ObjectStorage {
  /** Stores the scratch file at `path` atomically and durably, replacing any object at `key`. The file may be moved. */
  putFile(key: string, path: string): Promise<void>;
  /** Undefined if there is no object at `key`. */
  getSize(key: string): Promise<number | undefined>;
  /** Rejects if there is no object at `key`. */
  openStream(key: string, range?: ByteRange): Promise<Readable>;
  /** Every object whose key starts with `directory` and a slash, in no particular order. */
  listObjects(directory: string): Promise<StoredObject[]>;
  /** Ignores keys that have no object. */
  removeObjects(keys: readonly string[]): Promise<void>;
}
