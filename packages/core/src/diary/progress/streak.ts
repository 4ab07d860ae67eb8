/** A missed day is forgiven when the previous forgiven one is at least this many days earlier. */
const FORGIVEN_DAY_INTERVAL = 7;

/** Consecutive logged dates, as day offsets from today: 0 is today and -1 is yesterday. */
export interface LoggedRun {
  startOffset: number;
  endOffset: number;
}

export interface Streak {
  /** The logged days of the streak that today continues or can still continue. */
  currentDayCount: number;
  longestDayCount: number;
}

/** Joins the ascending `runs` across one missed day in any seven. A missed day is not counted. */
export function computeStreak(runs: readonly LoggedRun[]): Streak {
  // An empty run stands for today while it has no entry, because it is not missed yet.
  const pendingRuns = (runs.at(-1)?.endOffset ?? 0) < -1 ? [{ startOffset: 0, endOffset: -1 }] : [];
  const streak = { currentDayCount: 0, longestDayCount: 0 };
  let previous = { endOffset: -Infinity, dayCount: 0 };
  for (const { startOffset, endOffset } of [...runs, ...pendingRuns]) {
    const dayCount = endOffset - startOffset + 1;
    if (startOffset - previous.endOffset > 2) streak.currentDayCount = 0;
    else if (previous.dayCount + 1 < FORGIVEN_DAY_INTERVAL)
      streak.currentDayCount = previous.dayCount;
    streak.currentDayCount += dayCount;
    streak.longestDayCount = Math.max(streak.longestDayCount, streak.currentDayCount);
    previous = { endOffset, dayCount };
  }
  return streak;
}
