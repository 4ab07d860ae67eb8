import { MINUTE_MS } from '../../platform/common/clock';
import type { ActivityValues } from './activity';

interface TimingInputs {
  /** The stored activity, when editing. */
  original?: Pick<ActivityValues, 'start' | 'minutes'>;
  pickedStartMs: number | null;
  minutes: number;
  /** May lag the current time by up to a minute. */
  nowMs: number;
}

/** Without `pickedStartMs`, a new activity ends now, and so does one that is lengthened past now. */
export function resolveActivityTiming({ original, pickedStartMs, minutes, nowMs }: TimingInputs): {
  startMs: number;
  endsInFuture: boolean;
} {
  const latestStartMs = nowMs - minutes * MINUTE_MS;
  const isTooLate = (startMs: number): boolean => startMs >= latestStartMs + MINUTE_MS;
  if (pickedStartMs !== null)
    return { startMs: pickedStartMs, endsInFuture: isTooLate(pickedStartMs) };
  const keepsStart =
    original && (minutes <= original.minutes || !isTooLate(Date.parse(original.start)));
  return { startMs: keepsStart ? Date.parse(original.start) : latestStartMs, endsInFuture: false };
}
