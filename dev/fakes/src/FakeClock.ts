import type { Clock } from '@tarelka/core/platform/common/clock';
import { getTestTime } from './testTime';

/** A running clock that a test can shift. */
export class FakeClock implements Clock {
  constructor(private offsetMs = 0) {}

  getTime(): number {
    return getTestTime() + this.offsetMs;
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  setTime(time: number | string): void {
    this.offsetMs = new Date(time).getTime() - getTestTime();
  }
}
