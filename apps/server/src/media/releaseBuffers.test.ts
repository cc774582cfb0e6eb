import { expect, it } from 'vitest';

import { releaseBuffers } from './releaseBuffers';

it('empties a buffer that owns its memory', () => {
  const buffer = Buffer.alloc(65_536);

  releaseBuffers([buffer]);

  expect(buffer.buffer.byteLength).toBe(0);
});

it('keeps memory of which the buffer is only a part', () => {
  const whole = Buffer.alloc(65_536, 'a');

  releaseBuffers([whole.subarray(0, 100)]);

  expect(whole).toEqual(Buffer.alloc(65_536, 'a'));
});
