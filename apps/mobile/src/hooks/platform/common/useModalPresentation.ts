import { useIsFocused } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { MODAL_DISMISSAL_MS } from '../../../services/platform/device/modalDismissal';
import { registerSheet, useSheetStore } from '../../../stores/platform/common/sheetStore';

/**
 * Returns whether to render a requested modal. iOS refuses to present or dismiss one while another
 * is closing. On Android, a sheet gets no event for a keyboard that is already open and would stay
 * behind it, so the keyboard closes first.
 */
export function useModalPresentation(isRequested: boolean): boolean {
  const [isDelayed] = useState(() => Platform.OS === 'ios' || Keyboard.isVisible());
  const [isPresented, setIsPresented] = useState(false);
  useEffect(() => {
    if (!isDelayed) return;
    if (isRequested) Keyboard.dismiss();
    const timer = setTimeout(() => setIsPresented(isRequested), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isDelayed, isRequested]);
  return isDelayed ? isPresented : isRequested;
}

/** Hides a sheet while another route, such as the paywall, covers its screen; a nested sheet first. */
export function useSheetPresentation(): { isPresented: boolean; isTopmost: boolean } {
  const id = useId();
  const sheetIds = useSheetStore((state) => state.sheetIds);
  const isTopmost = sheetIds.at(-1) === id;
  const isPresented = useModalPresentation(useIsFocused() || (sheetIds.includes(id) && !isTopmost));
  useEffect(() => (isPresented ? registerSheet(id) : undefined), [id, isPresented]);
  return { isPresented, isTopmost };
}
