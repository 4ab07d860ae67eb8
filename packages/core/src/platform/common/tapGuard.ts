export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

interface Tap {
  timeMs: number;
  x: number;
  y: number;
  /** Identifies a control that may be tapped repeatedly, such as a stepper's button. */
  repeatKey?: string;
}

/**
 * Returns a predicate that rejects the second tap of a double tap unless it repeats the first, so
 * that it neither submits twice nor hits whatever replaced the control.
 */
export function createTapGuard(): (tap: Tap) => boolean {
  let previous: Tap | undefined;
  return (tap) => {
    const isSecondTap =
      previous &&
      Math.abs(tap.timeMs - previous.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(tap.x - previous.x, tap.y - previous.y) < DOUBLE_TAP_RADIUS;
    if (isSecondTap && (!tap.repeatKey || tap.repeatKey !== previous?.repeatKey)) return false;
    previous = tap;
    return true;
  };
}
