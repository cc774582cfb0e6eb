import { findDevSources } from './devSources';

it('finds sources in the dev and test directories of any workspace', () => {
  const sources = ['/apps/mobile/dev/fakeBilling.ts', '/packages/core/test/factories.ts'];

  expect(findDevSources(sources)).toEqual(sources);
});

it('accepts production sources, and the directories of other packages', () => {
  const sources = ['/apps/mobile/src/adapters/deviceServices.ts', '/node_modules/a/dev/index.js'];

  expect(findDevSources(sources)).toEqual([]);
});
