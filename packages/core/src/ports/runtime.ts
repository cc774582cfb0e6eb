export interface Clock {
  getTimeMs(): number;
  /** Returns the device's offset at that instant, in minutes east of UTC. */
  getTzOffsetMin(timeMs: number): number;
  /** Calls `callback` once after `delayMs`, and returns a function that cancels the call. */
  schedule(callback: () => void, delayMs: number): () => void;
}

/** Returns a new id from `createOrderedId`. Its last group is from a secure random generator. */
export type CreateId = () => string;

/** Receives an error from background work, which has no caller to throw to. */
export type ReportError = (error: unknown) => void;

export type Unsubscribe = () => void;

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getTzOffsetMin: (timeMs) => 0 - new Date(timeMs).getTimezoneOffset(),
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
