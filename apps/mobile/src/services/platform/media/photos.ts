import { CodedError } from '@tarelka/core/platform/api/errors';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { waitForModalDismissal } from '../device/modalDismissal';
import type { PhotoService } from './types';

const JPEG_QUALITY = 0.8;

function throwUnsupportedError(cause: unknown): never {
  throw new CodedError('media_unsupported', `image cannot be decoded: ${String(cause)}`);
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted)
      throw new CodedError('camera_denied', 'camera permission is denied');
    await waitForModalDismissal();
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return (await launchPicker({ mediaTypes: 'images' })).assets?.[0]?.uri ?? null;
  },

  async takePendingPhoto() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : null;
    return asset?.type === 'image' ? asset.uri : null;
  },

  async downscalePhoto(uri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync().catch(throwUnsupportedError);
    const { width, height } = image;
    if (Math.max(width, height) > maxEdgePixels) {
      image.release();
      image = await context
        .resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels })
        .renderAsync();
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    image.release();
    context.release();
    return result.uri;
  },
};
