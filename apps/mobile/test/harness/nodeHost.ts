interface NodeHost {
  /** The real `fetch`. The Expo preset replaces the global one with a stub. */
  fetch: typeof fetch;
  /** Loads a CommonJS module once per worker, instead of once per test file. */
  requireModule(specifier: string): unknown;
}

/** Set by `environment.js`. */
export const { nodeHost } = globalThis as unknown as { nodeHost: NodeHost };
