/** Longer than a platform needs to remove a modal, or the keyboard's inset, without animation. */
export const MODAL_DISMISSAL_MS = 100;

/**
 * Call before opening a system picker or share sheet. iOS presents it from the topmost modal; if
 * that modal is closing, the dismissal removes the picker instead and the modal blocks the app.
 */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, MODAL_DISMISSAL_MS));
}
