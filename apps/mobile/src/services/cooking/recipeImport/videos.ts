import { CodedError } from '@tarelka/core/platform/api/errors';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import type { VideoService } from './types';

const JPEG_QUALITY = 0.8;

/** Loads `uri` into a player without a view, and releases the player after `readPlayer`. */
async function readVideo<Result>(
  uri: string,
  readPlayer: (player: VideoPlayer) => Result | Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(null);
  try {
    await new Promise<void>((resolve, reject) => {
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') resolve();
        if (error) reject(new CodedError('media_unsupported', error.message));
      });
      player.replaceAsync(uri).catch(reject);
    });
    return await readPlayer(player);
  } finally {
    player.release();
  }
}

async function saveThumbnail(thumbnail: VideoThumbnail): Promise<string> {
  const context = ImageManipulator.manipulate(thumbnail);
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [image, context, thumbnail]) nativeObject.release();
  return uri;
}

export const videos: VideoService = {
  readDurationSeconds: (uri) => readVideo(uri, (player) => player.duration),
  captureFrames: (uri, timesSeconds, maxEdgePixels) =>
    readVideo(uri, async (player) => {
      const size = { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels };
      return Promise.all(
        (await player.generateThumbnailsAsync(timesSeconds, size)).map(saveThumbnail),
      );
    }),
};
