import { Camera } from 'expo-camera';
import { getPermissionStatus } from './permissionStatus';
import type { CameraService } from './types';

export const camera: CameraService = {
  getPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
