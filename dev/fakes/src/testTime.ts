/** Noon on a Wednesday, far from the boundaries of a day, a week and a year. */
const TEST_START_TIME_MS = new Date(2026, 8, 16, 12).getTime();

/** The current time in tests: a fixed date plus the uptime of the process. */
export function getTestTime(): number {
  return TEST_START_TIME_MS + Math.floor(process.uptime() * 1000);
}

/** Returns JavaScript that makes `Date.now` of a page or another process follow the test time. */
export function createTestTimeScript(): string {
  return `{ const { now } = Date; Date.now = () => now() + ${getTestTime() - Date.now()}; }`;
}
