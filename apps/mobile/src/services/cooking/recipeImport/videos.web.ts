import { CodedError } from '@tarelka/core/platform/api/errors';
import type { VideoService } from './types';

function waitForEvent(
  video: HTMLVideoElement,
  eventName: 'loadeddata' | 'seeked',
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.onerror = () =>
      reject(
        new CodedError('media_unsupported', `video cannot be decoded: ${video.error?.message}`),
      );
  });
}

async function seekVideo(video: HTMLVideoElement, timeSeconds: number): Promise<void> {
  video.currentTime = timeSeconds;
  await waitForEvent(video, 'seeked');
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), {
    preload: 'auto',
    muted: true,
    src: uri,
  });
  await waitForEvent(video, 'loadeddata');
  // A recorded WebM has no duration in its header; seeking past the end reveals it.
  if (video.duration === Infinity) await seekVideo(video, Number.MAX_SAFE_INTEGER);
  return video;
}

export const videos: VideoService = {
  readDurationSeconds: async (uri) => (await loadVideo(uri)).duration,
  async captureFrames(uri, timesSeconds, maxEdgePixels) {
    const video = await loadVideo(uri);
    const scale = Math.min(1, maxEdgePixels / Math.max(video.videoWidth, video.videoHeight));
    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth * scale;
    canvas.height = video.videoHeight * scale;
    const frameUris = [];
    for (const timeSeconds of timesSeconds) {
      await seekVideo(video, timeSeconds);
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      frameUris.push(canvas.toDataURL('image/jpeg'));
    }
    return frameUris;
  },
};
