import type { PermissionStatus } from './types';

/** expo-speech-recognition always reports `granted` on the web. */
export async function getMicrophonePermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

/** The browser shows its own prompt when recognition starts. */
export function requestMicrophonePermission(): Promise<PermissionStatus> {
  return getMicrophonePermission();
}
