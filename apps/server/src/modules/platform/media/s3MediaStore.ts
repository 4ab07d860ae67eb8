import type { Readable } from 'node:stream';
import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import type { MediaStore } from './MediaStore';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 60_000;
/** Each download holds a socket until its client has read it. */
const MAX_SOCKET_COUNT = 1000;
const DELETION_CONCURRENCY = 16;

export interface S3Options {
  bucket: string;
  region: string;
  endpoint?: string;
  /** Without them the SDK uses its default provider chain, such as an instance role. */
  credentials?: { accessKeyId: string; secretAccessKey: string };
}

export function createS3MediaStore({ bucket: Bucket, ...options }: S3Options): MediaStore {
  const client = new S3({
    ...options,
    forcePathStyle: options.endpoint !== undefined,
    // Many S3-compatible stores refuse the SDK's default checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      httpAgent: { maxSockets: MAX_SOCKET_COUNT },
      httpsAgent: { maxSockets: MAX_SOCKET_COUNT },
    },
  });

  const store: MediaStore = {
    async writeFile(Key, content) {
      if (!('stream' in content)) {
        await client.putObject({ Bucket, Key, Body: content });
        return;
      }
      // The SDK does not end its request when the body fails.
      const controller = new AbortController();
      content.stream.once('error', (error) => controller.abort(error));
      await client.putObject(
        { Bucket, Key, Body: content.stream, ContentLength: content.byteCount },
        { abortSignal: controller.signal },
      );
    },
    async openStream(Key, range) {
      try {
        const Range = range && `bytes=${range.start}-${range.end}`;
        return (await client.getObject({ Bucket, Key, Range })).Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async listKeys(directory) {
      const keys: string[] = [];
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${directory}/` },
      ))
        keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
      return keys;
    },
    async deleteFile(Key) {
      await client.deleteObject({ Bucket, Key });
    },
    // DeleteObjects requires a checksum, on which S3-compatible stores disagree.
    async deleteDirectory(directory) {
      const limitConcurrency = pLimit(DELETION_CONCURRENCY);
      const keys = await store.listKeys(directory);
      await Promise.all(keys.map((key) => limitConcurrency(() => store.deleteFile(key))));
    },
  };
  return store;
}
