export const MINUTE_MS = 60_000;

export function createTestClock(startTime = '2027-01-09T10:00:00.000Z') {
  let timeMs = Date.parse(startTime);
  return {
    getCurrentTime: () => new Date(timeMs),
    advanceTime: (durationMs: number) => {
      timeMs += durationMs;
    },
  };
}
