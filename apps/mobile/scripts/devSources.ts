/** Returns the sources of a source map that are in one of our dev or test directories. */
export function findDevSources(sources: string[]): string[] {
  return sources.filter((source) => {
    const segments = source.split(/[\\/]/);
    return !segments.includes('node_modules') && segments.some((name) => /^(dev|test)$/.test(name));
  });
}
