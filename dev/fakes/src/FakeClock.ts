import type { Clock } from '@tarelka/core/platform/common/clock';

/** A running clock that a test can shift. */
export class FakeClock implements Clock {
  constructor(private offsetMs = 0) {}

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(time: number | string): void {
    this.offsetMs = new Date(time).getTime() - Date.now();
  }
}
