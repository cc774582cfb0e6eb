import type { Phone } from '../support/phone';

/** Writes `<name>-<theme>.png` for each theme. */
export type Capture = (name: string) => Promise<void>;

/**
 * A file in `scenes/` exports `scenes`, keyed by `<screen>-<state>`. Each scene gets an empty phone
 * and is captured when it returns. It can call `capture` for the states that it passes on the way.
 */
export type Scenes = Record<string, (phone: Phone, capture: Capture) => Promise<void>>;
