/** Returns the current time. Tests hand in one that they can advance. */
export type GetTime = () => Date;
