/** A clock that moves only when a test advances it. */
export function createTestClock(startTime = '2027-01-11T10:42:00.000Z', tzOffsetMin = 0) {
  let timeMs = Date.parse(startTime);
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();

  return {
    getTimeMs: () => timeMs,
    getTzOffsetMin: () => tzOffsetMin,

    schedule(callback: () => void, delayMs: number) {
      const timer = { dueAtMs: timeMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    advanceTime(durationMs: number) {
      timeMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= timeMs && timers.delete(timer)) timer.callback();
      }
    },

    /** Changes the wall clock as a user or a flight would. Timers keep their remaining delay. */
    setTime(time: string, newTzOffsetMin = tzOffsetMin) {
      const shiftMs = Date.parse(time) - timeMs;
      for (const timer of timers) timer.dueAtMs += shiftMs;
      timeMs += shiftMs;
      tzOffsetMin = newTzOffsetMin;
    },
  };
}
