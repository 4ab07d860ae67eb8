import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '@tarelka/core/platform/api/errors';
import {
  enforceMediaLimits,
  MAX_IMAGE_EDGE_PIXELS,
  type MediaKind,
} from '@tarelka/core/platform/media/limits';
import type { FileContent } from './MediaStore';

const MAX_IMAGE_PIXEL_COUNT = 64_000_000;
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

/** Applies the EXIF orientation, downscales and encodes as JPEG without metadata. */
export async function reencodeImage(source: Uint8Array): Promise<ValidatedContent> {
  enforceMediaLimits({ kind: 'image', byteCount: source.length });
  if (!IMAGE_SIGNATURE.test(decodeHeader(source))) throw createUnsupportedError();
  const { default: sharp } = await import('sharp');
  const bytes = await sharp(source, {
    limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    autoOrient: true,
    failOn: 'error',
  })
    .resize(MAX_IMAGE_EDGE_PIXELS, MAX_IMAGE_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(() => {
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
  filePath: string,
): Promise<{ mimeType: string; durationSeconds: number } | null> {
  const { FilePathSource, Input, MP4, QTFF, WEBM } = await import('mediabunny');
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF, WEBM] });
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
export async function validateFile(filePath: string): Promise<ValidatedContent> {
  const { size: byteCount } = await stat(filePath);
  const header = decodeHeader(await buffer(createReadStream(filePath, { end: HEADER_BYTE_COUNT })));
  const openContent = (): FileContent => ({ stream: createReadStream(filePath), byteCount });
  if (IMAGE_SIGNATURE.test(header)) {
    enforceMediaLimits({ kind: 'image', byteCount });
    return reencodeImage(await readFile(filePath));
  }
  if (header.includes('%PDF-')) {
    enforceMediaLimits({ kind: 'pdf', byteCount });
    return { kind: 'pdf', mimeType: 'application/pdf', byteCount, openContent };
  }
  const video = await probeVideo(filePath);
  if (!video) throw createUnsupportedError();
  enforceMediaLimits({ kind: 'video', byteCount, durationSeconds: video.durationSeconds });
  return { kind: 'video', mimeType: video.mimeType, byteCount, openContent };
}
