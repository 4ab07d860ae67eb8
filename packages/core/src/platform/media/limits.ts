import { ApiError } from '../api/errors';

const MEBIBYTE = 1024 * 1024;

export const MEDIA_KINDS = ['image', 'pdf', 'video'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MAX_MEDIA_BYTES: Record<MediaKind, number> = {
  image: 20 * MEBIBYTE,
  pdf: 20 * MEBIBYTE,
  video: 500 * MEBIBYTE,
};
const MAX_VIDEO_SECONDS = 180;
export const MAX_IMAGE_EDGE_PIXELS = 2048;

export interface MediaProperties {
  kind: MediaKind;
  byteCount?: number;
  durationSeconds?: number;
}

/** Throws for a file over a limit. The app runs it before an upload and the server after. */
export function enforceMediaLimits({
  kind,
  byteCount = 0,
  durationSeconds = 0,
}: MediaProperties): void {
  if (Math.round(durationSeconds) > MAX_VIDEO_SECONDS) {
    throw new ApiError(
      413,
      'video_too_long',
      `video lasts ${Math.round(durationSeconds)} s; the limit is ${MAX_VIDEO_SECONDS} s`,
    );
  }
  if (byteCount > MAX_MEDIA_BYTES[kind]) {
    throw new ApiError(
      413,
      `${kind}_too_large`,
      `${kind} has ${byteCount} bytes; the limit is ${MAX_MEDIA_BYTES[kind]}`,
    );
  }
}
