import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { S3 } from '@aws-sdk/client-s3';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { beforeAll, describe, expect, test } from 'vitest';
import type { MediaStore } from './MediaStore';
import { createMediaServices } from './services';

const { TEST_S3_URL } = process.env;
if (!TEST_S3_URL)
  process.stderr.write(
    'Skipping the S3 media store tests: TEST_S3_URL (http://KEY:SECRET@HOST:PORT) is unset.\n',
  );

async function createDirectoryBackend() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tarelka-store-'));
  return {
    environment: { MEDIA_DIRECTORY: directory },
    dispose: () => rm(directory, { recursive: true }),
  };
}

async function createBucketBackend() {
  const {
    origin: endpoint,
    username: accessKeyId,
    password: secretAccessKey,
  } = new URL(TEST_S3_URL!);
  const Bucket = `tarelka-${randomUUID()}`;
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });
  await client.createBucket({ Bucket });
  return {
    environment: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    dispose: () => client.deleteBucket({ Bucket }),
  };
}

function defineContractTests(
  createBackend: typeof createDirectoryBackend | typeof createBucketBackend,
) {
  const directories: string[] = [];
  let store: MediaStore;

  function createDirectoryName(name: string = randomUUID()) {
    directories.push(name);
    return name;
  }

  beforeAll(async () => {
    const backend = await createBackend();
    store = (await createMediaServices(backend.environment)).mediaStore;
    return async () => {
      for (const directory of directories) await store.deleteDirectory(directory);
      await backend.dispose();
    };
  });

  test('returns a streamed file unchanged', async () => {
    const key = `${createDirectoryName()}/file`;
    const chunks = [randomBytes(3_000_000), randomBytes(1)];
    await store.writeFile(key, { stream: Readable.from(chunks), byteCount: 3_000_001 });
    expect((await buffer((await store.openStream(key))!)).equals(Buffer.concat(chunks))).toBe(true);
  });

  test('returns an inclusive byte range', async () => {
    const key = `${createDirectoryName()}/file`;
    await store.writeFile(key, Buffer.from('0123456789'));
    expect(await text((await store.openStream(key, { start: 2, end: 4 }))!)).toBe('234');
  });

  test('stores nothing when the stream fails', async () => {
    const directory = createDirectoryName();
    async function* generateChunks() {
      yield randomBytes(1000);
      throw new Error('EIO');
    }
    await expect(
      store.writeFile(`${directory}/file`, {
        stream: Readable.from(generateChunks()),
        byteCount: 2000,
      }),
    ).rejects.toThrow();
    expect(await store.listKeys(directory)).toEqual([]);
  });

  test('deletes a file idempotently', async () => {
    const key = `${createDirectoryName()}/file`;
    await store.writeFile(key, randomBytes(1));
    await store.deleteFile(key);
    await store.deleteFile(key);
    expect(await store.openStream(key)).toBeNull();
  });

  test('lists and deletes more than one page of keys, and only in the named directory', async () => {
    const directory = createDirectoryName();
    const otherDirectory = createDirectoryName(`${directory}-other`);
    const keys = Array.from({ length: 1001 }, (_, index) => `${directory}/${index}`);
    for (const chunk of splitIntoChunks([...keys, `${otherDirectory}/file`], 20))
      await Promise.all(chunk.map((key) => store.writeFile(key, randomBytes(1))));
    expect(await store.listKeys(directory)).toEqual(keys.toSorted());
    await store.deleteDirectory(directory);
    expect(await store.listKeys(directory)).toEqual([]);
    expect(await store.listKeys(otherDirectory)).toHaveLength(1);
  });
}

describe('directory store', () => defineContractTests(createDirectoryBackend));
describe.skipIf(!TEST_S3_URL)('S3 store', () => defineContractTests(createBucketBackend));

test.each([
  [{}, 'MEDIA_DIRECTORY: required unless S3_BUCKET is set'],
  [{ S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'key' }, 'S3_SECRET_ACCESS_KEY: must be set together'],
])('refuses the settings %j', async (environment, expectedMessage) => {
  await expect(createMediaServices(environment)).rejects.toThrow(expectedMessage);
});
