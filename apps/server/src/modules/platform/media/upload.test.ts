import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { startStalledUpload } from '@tarelka/dev-server/stalledUpload';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { MAX_MEDIA_BYTES } from '@tarelka/core/platform/media/limits';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import { startTestServer } from '@tarelka/dev-server/testServer';
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  TextSubtitleSource,
  WebMOutputFormat,
  type OutputFormat,
} from 'mediabunny';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { media } from './tables';

const LOCATION = '+55.7558+037.6173/';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const defaultUser = await server.createUser();
const photo = await createSamplePhoto(200);
afterAll(() => server.close());

async function postMedia(body: FormData | string, headers = {}, token = defaultUser.token) {
  const response = await fetch(`${server.url}/media`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, ...headers },
    body,
  });
  return {
    status: response.status,
    ...((await response.json()) as { id: string; url: string; byteCount: number }),
  };
}

/** Every file is declared as a JPEG, so only its content can identify it. */
function uploadFile(
  content: Uint8Array | string,
  { id = randomUUID() as string, user = defaultUser } = {},
) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)], { type: 'image/jpeg' }), '../../photo.jpg');
  form.append('id', id);
  return postMedia(form, {}, user.token);
}

function createPdf(byteCount: number): Buffer {
  return Buffer.alloc(byteCount, ' ').fill('%PDF-1.7', 0, 8);
}

/** A valid container around frames that are never decoded. */
async function createVideo(format: OutputFormat, durationSeconds: number): Promise<Uint8Array> {
  const output = new Output({ format, target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source, { frameRate: 1 });
  const subtitles = new TextSubtitleSource('webvtt');
  const hasTrace = format instanceof Mp4OutputFormat;
  if (hasTrace) output.addSubtitleTrack(subtitles);
  output.setMetadataTags({
    comment: LOCATION,
    raw: { '©xyz': LOCATION, 'com.apple.quicktime.location.ISO6709': LOCATION },
  });
  await output.start();
  if (hasTrace)
    await subtitles.add(
      `WEBVTT\n\n00:00.000 --> 00:01.000\n${LOCATION}\n\n00:01.000 --> 00:02.000\n${LOCATION}\n\n`,
    );
  for (let second = 0; second < durationSeconds; second++)
    await source.add(new EncodedPacket(new Uint8Array(16).fill(second + 1), 'key', second, 1), {
      decoderConfig: { codec: 'vp8', codedWidth: 16, codedHeight: 16 },
    });
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

test('an image is rotated upright, downscaled and stripped of EXIF', async () => {
  const original = await sharp(photo)
    .resize(4000, 1000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();
  expect(await sharp(original).metadata()).toMatchObject({
    orientation: 6,
    exif: expect.any(Buffer),
  });
  const response = await fetch((await uploadFile(original)).url);
  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(metadata).toMatchObject({ width: 512, height: 2048 });
  expect(metadata.exif).toBeUndefined();
});

test.each([
  ['PNG', () => sharp(photo).png().toBuffer(), 'image/jpeg'],
  ['WebP', () => sharp(photo).webp().toBuffer(), 'image/jpeg'],
  ['GIF', () => sharp(photo).gif().toBuffer(), 'image/jpeg'],
  ['CMYK JPEG', () => sharp(photo).toColourspace('cmyk').toBuffer(), 'image/jpeg'],
  ['PDF of exactly 20 MB', () => createPdf(MAX_MEDIA_BYTES.pdf), 'application/pdf'],
  ['MP4 of exactly 3 minutes', () => createVideo(new Mp4OutputFormat(), 180), 'video/mp4'],
  ['QuickTime video', () => createVideo(new MovOutputFormat(), 2), 'video/quicktime'],
  ['WebM video', () => createVideo(new WebMOutputFormat(), 2), 'video/webm'],
])('accepts a %s', async (_, createContent, mimeType) => {
  expect(await uploadFile(await createContent())).toMatchObject({ status: 200, mimeType });
});

test.each([
  ['an empty file', () => '', 415, 'media_unsupported'],
  ['HTML', () => '<script>alert(1)</script>', 415, 'media_unsupported'],
  [
    'SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    415,
    'media_unsupported',
  ],
  ['a truncated JPEG', () => photo.subarray(0, photo.length / 2), 415, 'media_unsupported'],
  [
    'a truncated MP4',
    async () => (await createVideo(new Mp4OutputFormat(), 2)).subarray(0, 60),
    415,
    'media_unsupported',
  ],
  ['a PDF over 20 MB', () => createPdf(MAX_MEDIA_BYTES.pdf + 1), 413, 'pdf_too_large'],
  [
    'an image over 20 MB',
    () => Buffer.concat([photo], MAX_MEDIA_BYTES.image + 1),
    413,
    'image_too_large',
  ],
  ['a video over 3 minutes', () => createVideo(new Mp4OutputFormat(), 181), 413, 'video_too_long'],
])('refuses %s', async (_, createContent, status, code) => {
  expect(await uploadFile(await createContent())).toMatchObject({ status, error: { code } });
});

test.each([
  ['an MP4 with a GPS track', new Mp4OutputFormat()],
  ['a QuickTime video with user data', new MovOutputFormat()],
  ['a QuickTime video with metadata keys', new MovOutputFormat({ metadataFormat: 'mdta' })],
  ['a WebM video', new WebMOutputFormat()],
  ['a streamed WebM video', new WebMOutputFormat({ appendOnly: true })],
])('%s loses its location and keeps its frames', async (_, format) => {
  const original = Buffer.from(await createVideo(format, 3));
  const stored = Buffer.from(await (await fetch((await uploadFile(original)).url)).arrayBuffer());
  expect([original.includes(LOCATION), stored.includes(LOCATION)]).toEqual([true, false]);
  const input = new Input({ source: new BufferSource(stored), formats: ALL_FORMATS });
  const lastBytes = [];
  for await (const { data } of new EncodedPacketSink(
    (await input.getPrimaryVideoTrack())!,
  ).packets())
    lastBytes.push(data.at(-1));
  expect(lastBytes).toEqual([1, 2, 3]);
});

test('stalled uploads hold no database connection, and free their queue when aborted', async () => {
  const user = await server.createUser();
  const uploads = Array.from({ length: 10 }, () => startStalledUpload(server.url, user.token));
  const pool = server.context.database.$client;
  const countRequests =
    'select cardinality(request_times) as count from rate_limits where key = $1';
  await expect
    .poll(async () => (await pool.query(countRequests, [`mediaUploads:${user.id}`])).rows)
    .toEqual([{ count: 10 }]);
  expect((await uploadFile(photo)).status).toBe(200);
  expect(pool.idleCount).toBe(pool.totalCount);
  for (const upload of uploads) upload.destroy();
  expect((await uploadFile(photo, { user })).status).toBe(200);
});

test('a malformed request gets 400', async () => {
  const responses = await Promise.all([
    uploadFile(photo, { id: '../secret' }),
    postMedia(new FormData()),
    postMedia('{}', { 'content-type': 'application/json' }),
    postMedia('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc', {
      'content-type': 'multipart/form-data; boundary=x',
    }),
    postMedia('abc', { 'content-type': 'multipart/form-data' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([400, 400, 400, 400, 400]);
});

test('each upload without an id gets a new one', async () => {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(photo)]));
  const [first, second] = [await postMedia(form), await postMedia(form)];
  expect([first.status, second.status]).toEqual([200, 200]);
  expect(first.id).not.toBe(second.id);
});

test('a repeated id keeps the first file, and another user cannot reuse it', async () => {
  const id = randomUUID();
  const [first, second] = await Promise.all([uploadFile(photo, { id }), uploadFile(photo, { id })]);
  const expected = { status: 200, id, byteCount: first.byteCount };
  expect([first, second, await uploadFile(createPdf(100), { id })]).toMatchObject([
    expected,
    expected,
    expected,
  ]);
  expect((await uploadFile(photo, { id, user: await server.createUser() })).status).toBe(409);
});

test('a failed disk write gives 503, and the retry succeeds', async () => {
  const options = { id: randomUUID(), user: await server.createUser() };
  const ownerDirectory = path.join(server.environment.MEDIA_DIRECTORY!, options.user.id);
  await writeFile(ownerDirectory, 'a file where the directory belongs');
  expect((await uploadFile(photo, options)).status).toBe(503);
  await rm(ownerDirectory);
  expect((await fetch((await uploadFile(photo, options)).url)).status).toBe(200);
});

test('an account cannot exceed its storage limit', async () => {
  const user = await server.createUser();
  const row = {
    ownerId: user.id,
    kind: 'video',
    mimeType: 'video/mp4',
    byteCount: 1024 ** 3,
    createdAt: new Date(getTestTime()),
  } as const;
  await server.context.database
    .insert(media)
    .values(Array.from({ length: 10 }, () => ({ ...row, id: randomUUID() })));
  expect(await uploadFile(photo, { user })).toMatchObject({
    status: 403,
    error: { code: 'media_storage_full' },
  });
});

test.each([
  ['bytes=1-3', 206, 'bytes 1-3/10', 'PDF'],
  ['bytes=5-', 206, 'bytes 5-9/10', '1.7  '],
  ['bytes=-3', 206, 'bytes 7-9/10', '7  '],
  ['bytes=10-', 416, 'bytes */10', expect.stringContaining('invalid_request')],
])('answers the range %s with %i', async (range, ...expected) => {
  const response = await fetch((await uploadFile(createPdf(10))).url, { headers: { range } });
  expect([response.status, response.headers.get('content-range'), await response.text()]).toEqual(
    expected,
  );
});

test('a signed URL is valid only unchanged, and for at most 30 minutes', async () => {
  const [{ id, url }, other] = await Promise.all([uploadFile(photo), uploadFile(photo)]);
  for (const changedUrl of [
    url.split('?')[0]!,
    url.replace(id, other.id),
    url.replace('expires=', 'expires=9'),
    url.slice(0, -2),
  ])
    expect((await fetch(changedUrl)).status).toBe(403);
  server.clock.advanceTime(14 * MINUTE_MS);
  expect((await fetch(url)).status).toBe(200);
  server.clock.advanceTime(16 * MINUTE_MS);
  expect((await fetch(url)).status).toBe(403);
});
