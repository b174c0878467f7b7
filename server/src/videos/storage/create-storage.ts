import { resolve } from 'node:path';
import type { Settings } from '../../settings';
import { createDirectoryStorage } from './directory-storage';
import type { ObjectStorage } from './object-storage';
import { createS3Storage } from './s3-storage';

/** `readSettings` has checked that the S3 settings are all present or all absent. */
export function createStorage(settings: Settings): ObjectStorage {
  const { S3_ENDPOINT: endpoint, S3_REGION: region, S3_BUCKET: bucket } = settings;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  return endpoint && region && bucket && accessKeyId && secretAccessKey
    ? createS3Storage({ endpoint, region, bucket, accessKeyId, secretAccessKey })
    : createDirectoryStorage(resolve(settings.CLIP_DIR));
}
