import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { PermissionStatus } from './types';

export async function getMicrophonePermission(): Promise<PermissionStatus> {
  return (await ExpoSpeechRecognitionModule.getPermissionsAsync()).status;
}

export async function requestMicrophonePermission(): Promise<PermissionStatus> {
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).status;
}
