import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getReportFileName, getReportReference } from './reportNames';

const REPORT = {
  title: 'Site report',
  fromDate: '2027-01-11',
  toDate: '2027-01-11',
  fileIds: ['a'],
};

describe('getReportReference', () => {
  it('encodes the last 40 bits of the id', () => {
    expect(getReportReference('6f1c0000-0000-4000-8000-000000000001')).toBe('0000-0001');
    expect(getReportReference('6f1c0000-0000-4000-8000-00ffffffffff')).toBe('ZZZZ-ZZZZ');
  });
});

describe('getReportFileName', () => {
  it('keeps text in any script', () => {
    expect(getReportFileName({ ...REPORT, title: '墙体 A/B' }, 'Łódź', 0)).toBe(
      '2027-01-11 墙体 A B - Łódź.pdf',
    );
  });

  it('names the period and the volume', () => {
    const report = { ...REPORT, fromDate: '2027-01-05', fileIds: ['a', 'b'] };

    expect(getReportFileName(report, 'Dock', 1)).toBe(
      '2027-01-05_2027-01-11 Site report - Dock (2-2).pdf',
    );
  });

  it('is a valid file name for any title', () => {
    const titles = fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
        fc.constantFrom(...'/\\:\n'),
      ),
      maxLength: 200,
      size: 'max',
    });

    fc.assert(
      fc.property(titles, (title) => {
        const fileName = getReportFileName({ ...REPORT, title }, title, 0);

        expect(fileName).toMatch(/^2027-01-11 [^\\/:*?"<>|\p{Cc}\p{Cs}]*\.pdf$/u);
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
      }),
      { seed: 1 },
    );
  });
});
