import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { PermissionStatus } from './types';

export async function getMicrophonePermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await ExpoSpeechRecognitionModule.getPermissionsAsync();
  // Android reports an expired "only this time" grant as denied, although it would ask again.
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}

export async function requestMicrophonePermission(): Promise<PermissionStatus> {
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).status;
}
