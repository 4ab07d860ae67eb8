import { expect, test, vi } from 'vitest';
import { getMicrophonePermission } from './microphonePermission';

const getPermissionsAsync = vi.hoisted(() => vi.fn());

vi.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: { getPermissionsAsync },
}));

test.each([
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
  ['granted', true, 'granted'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  getPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await getMicrophonePermission()).toBe(expected);
});
