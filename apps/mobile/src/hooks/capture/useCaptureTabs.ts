export const CAPTURE_TABS = ['photo', 'barcode', 'text', 'voice'] as const;
export type CaptureTab = (typeof CAPTURE_TABS)[number];

export const CAPTURE_TAB_ICONS = {
  photo: 'camera-outline',
  barcode: 'barcode-outline',
  text: 'create-outline',
  voice: 'mic-outline',
} as const;

/** Lists the tabs that this device offers. */
export function useCaptureTabs(): readonly CaptureTab[] {
  return CAPTURE_TABS;
}
