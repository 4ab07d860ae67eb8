import { useEffect } from 'react';
import { refreshVoiceAvailability, useVoiceStore } from '../../../stores/diary/capture/voiceStore';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';

export const CAPTURE_TABS = ['photo', 'barcode', 'text', 'voice'] as const;
export type CaptureTab = (typeof CAPTURE_TABS)[number];

export const CAPTURE_TAB_ICONS = {
  photo: 'camera-outline',
  barcode: 'barcode-outline',
  text: 'create-outline',
  voice: 'mic-outline',
} as const;

const TABS_WITHOUT_VOICE = CAPTURE_TABS.filter((tab) => tab !== 'voice');

/** Lists the tabs that this device offers. */
export function useCaptureTabs(): readonly CaptureTab[] {
  useEffect(() => void refreshVoiceAvailability(), []);
  useForegroundEffect(() => void refreshVoiceAvailability());
  return useVoiceStore((state) => state.isAvailable) ? CAPTURE_TABS : TABS_WITHOUT_VOICE;
}
