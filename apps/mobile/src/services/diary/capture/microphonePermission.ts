import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { getPermissionStatus } from './permissionStatus';
import type { PermissionStatus } from './types';

export async function getMicrophonePermission(): Promise<PermissionStatus> {
  return getPermissionStatus(await ExpoSpeechRecognitionModule.getPermissionsAsync());
}

export async function requestMicrophonePermission(): Promise<PermissionStatus> {
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).status;
}
