import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { S3ClientConfig } from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import type { ObjectStorage, StoredObject } from './object-storage';

const CONCURRENT_DELETES = 8;

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** Keeps each object in a bucket of an S3-compatible store. */
export function createS3Storage({ endpoint, region, bucket, ...credentials }: S3Settings): ObjectStorage {
  const config: S3ClientConfig = {
    // Without these four, the SDK would look for a cloud metadata service or go to Amazon.
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every compatible store implements the checksums that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Each player holds a socket, so the default of 50 would make uploads wait behind paused players.
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 60_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  };
  // Loaded on demand, so that a server without a bucket does not spend 20 MB on it.
  const loading = import('@aws-sdk/client-s3').then((sdk) => ({ sdk, client: new sdk.S3(config) }));

  return {
    async putFile(key, path) {
      const { client } = await loading;
      const { size } = await stat(path);
      const body = createReadStream(path);
      await client
        .putObject({ Bucket: bucket, Key: key, Body: body, ContentLength: size })
        .finally(() => body.destroy());
    },
    async getSize(key) {
      const { sdk, client } = await loading;
      try {
        return (await client.headObject({ Bucket: bucket, Key: key })).ContentLength;
      } catch (error) {
        if (!(error instanceof sdk.NotFound)) throw error;
        // A missing bucket gives the same reply as a missing key, and must not make every clip count as lost.
        await client.headBucket({ Bucket: bucket });
        return undefined;
      }
    },
    async openStream(key, range) {
      const { client } = await loading;
      const rangeHeader = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket: bucket, Key: key, Range: rangeHeader })).Body as Readable;
    },
    async listObjects(directory) {
      const { sdk, client } = await loading;
      const objects: StoredObject[] = [];
      for await (const page of sdk.paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${directory}/` })) {
        for (const { Key = '', Size = 0, LastModified } of page.Contents ?? [])
          objects.push({ key: Key, byteCount: Size, modifiedAt: Number(LastModified) });
      }
      return objects;
    },
    async removeObjects(keys) {
      const { client } = await loading;
      // DeleteObjects requires a checksum, on whose algorithm compatible stores disagree.
      const enqueue = pLimit(CONCURRENT_DELETES);
      await Promise.all(keys.map((key) => enqueue(() => client.deleteObject({ Bucket: bucket, Key: key }))));
    },
  };
}
