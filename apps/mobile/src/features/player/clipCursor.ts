interface Cursor {
  clipIndex: number;
  /** The position inside that clip. */
  offsetSec: number;
}

export const START_CURSOR: Cursor = { clipIndex: 0, offsetSec: 0 };

export function sumDurations(clips: { durationSec: number }[]): number {
  return clips.reduce((totalSec, clip) => totalSec + clip.durationSec, 0);
}

export function findCursor(clips: { durationSec: number }[], positionSec: number): Cursor {
  let offsetSec = Math.max(0, positionSec);
  for (const [clipIndex, { durationSec }] of clips.entries()) {
    if (offsetSec < durationSec) return { clipIndex, offsetSec };
    offsetSec -= durationSec;
  }
  return START_CURSOR;
}
