import { ApiError } from '@tarelka/core/platform/api/errors';
import {
  enforceMediaLimits,
  MAX_IMAGE_EDGE_PIXELS,
  type MediaKind,
} from '@tarelka/core/platform/media/limits';
import { FairQueue } from '../workers/FairQueue';
import type { FileContent } from './MediaStore';
import type { TemporaryFile } from './TemporaryFile';
import { eraseMp4Metadata } from './video/mp4Metadata';
import { eraseWebmMetadata } from './video/webmMetadata';

const MAX_IMAGE_PIXEL_COUNT = 64_000_000;
const LARGE_IMAGE_PIXEL_COUNT = 5_000_000;
const JPEG_QUALITY = 82;
/** A PDF header may start anywhere in the first 1,024 bytes. */
const HEADER_BYTE_COUNT = 1024;
/** JPEG, PNG, WebP and GIF. Other formats that sharp decodes, such as SVG, never reach it. */
const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|GIF8)/s;

export interface ValidatedContent {
  kind: MediaKind;
  mimeType: string;
  byteCount: number;
  openContent(): FileContent;
}

function createUnsupportedError(): ApiError {
  return new ApiError(
    415,
    'media_unsupported',
    'file is not a readable JPEG, PNG, WebP or GIF of up to 64 megapixels, PDF, MP4, QuickTime or WebM',
  );
}

function decodeHeader(bytes: Uint8Array): string {
  return Buffer.from(bytes.subarray(0, HEADER_BYTE_COUNT)).toString('latin1');
}

/** Decoding a large image takes up to 400 MB. The app's photos are small and never wait for one. */
const smallImageQueue = new FairQueue(2);
const largeImageQueue = new FairQueue(1);

async function convertToJpeg(source: Uint8Array, ownerId: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.concurrency(1);
  const image = sharp(source, {
    limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    autoOrient: true,
    failOn: 'error',
  });
  const { width, height } = await image.metadata();
  const queue = width * height > LARGE_IMAGE_PIXEL_COUNT ? largeImageQueue : smallImageQueue;
  return queue.runTask(ownerId, () =>
    image
      .resize(MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer(),
  );
}

/** Applies the EXIF orientation, downscales and encodes as JPEG without metadata. */
export async function reencodeImage(source: Uint8Array, ownerId = ''): Promise<ValidatedContent> {
  enforceMediaLimits({ kind: 'image', byteCount: source.length });
  if (!IMAGE_SIGNATURE.test(decodeHeader(source))) throw createUnsupportedError();
  const bytes = await convertToJpeg(source, ownerId).catch(() => {
    throw createUnsupportedError();
  });
  return {
    kind: 'image',
    mimeType: 'image/jpeg',
    byteCount: bytes.length,
    openContent: () => bytes,
  };
}

async function probeVideo(
  file: TemporaryFile,
): Promise<{ mimeType: string; durationSeconds: number } | null> {
  const { CustomSource, Input, MP4, QTFF, WEBM } = await import('mediabunny');
  const source = new CustomSource({
    getSize: () => file.byteCount,
    read: (start, end) => file.readBytes(start, end),
    prefetchProfile: 'fileSystem',
  });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  try {
    if (!(await input.getPrimaryVideoTrack())) return null;
    return {
      mimeType: (await input.getFormat()).mimeType,
      durationSeconds: await input.computeDuration(),
    };
  } catch {
    return null;
  } finally {
    input.dispose();
  }
}

/** Identifies the file by its bytes, ignoring its declared name and type, and enforces the limits. */
export async function validateFile(
  file: TemporaryFile,
  ownerId: string,
): Promise<ValidatedContent> {
  const { byteCount } = file;
  const header = decodeHeader(await file.readBytes(0, HEADER_BYTE_COUNT));
  const openContent = (): FileContent => ({ stream: file.openStream(), byteCount: file.byteCount });
  if (IMAGE_SIGNATURE.test(header)) {
    enforceMediaLimits({ kind: 'image', byteCount });
    return reencodeImage(await file.readBytes(0, byteCount), ownerId);
  }
  if (header.includes('%PDF-')) {
    enforceMediaLimits({ kind: 'pdf', byteCount });
    return { kind: 'pdf', mimeType: 'application/pdf', byteCount, openContent };
  }
  const video = await probeVideo(file);
  if (!video) throw createUnsupportedError();
  enforceMediaLimits({ kind: 'video', byteCount, durationSeconds: video.durationSeconds });
  const eraseMetadata = video.mimeType === 'video/webm' ? eraseWebmMetadata : eraseMp4Metadata;
  await eraseMetadata(file).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall ? error : createUnsupportedError();
  });
  return { kind: 'video', mimeType: video.mimeType, byteCount: file.byteCount, openContent };
}
