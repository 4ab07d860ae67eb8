import type { CaptureServices } from '../../src/services/diary/capture/types';

export function createCaptureTestServices(): CaptureServices {
  const getGranted = async () => 'granted' as const;
  return {
    camera: { getPermission: getGranted, requestPermission: getGranted },
    speech: {
      isAvailable: () => true,
      getPermission: getGranted,
      startRecognition: (_language, listener) => ({ stop: () => listener.onEnd(null), abort() {} }),
    },
  };
}
