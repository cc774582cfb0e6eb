import { printToFileAsync } from 'expo-print';

import { setPlatform } from '../../test/libraries/platform';
import { createPrinter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<html><head></head><body>Report</body></html>';
const MARGINS = { top: 40, right: 30, bottom: 50, left: 20 };
const LAYOUT = { widthPt: 595.28, heightPt: 841.89, marginsPt: MARGINS };

beforeEach(() => {
  jest.useFakeTimers();
  let activeCount = 0;
  // Like the library, it never settles a call that overlaps another.
  printToFileAsync.mockReset().mockImplementation(async () => {
    activeCount += 1;
    await new Promise((resolve) => activeCount === 1 && resolve());
    activeCount -= 1;
    return { uri: 'file:///cache/a.pdf' };
  });
});
afterEach(() => jest.useRealTimers());

it('gives iOS the margins as an option', async () => {
  await createPrinter().printToFile(HTML, LAYOUT);

  const expectedOptions = { html: HTML, width: 595, height: 842, margins: MARGINS };
  expect(printToFileAsync).toHaveBeenCalledWith(expectedOptions);
});

it('gives Android the margins as a page rule', async () => {
  setPlatform('android');

  await createPrinter().printToFile(HTML, LAYOUT);

  const [options] = printToFileAsync.mock.lastCall;
  expect(options.html).toContain('@page { margin: 40pt 30pt 50pt 20pt; }</style></head>');
  expect(options.margins).toBeUndefined();
});

it('prints concurrent requests one after another', async () => {
  const printer = createPrinter();

  const uris = await Promise.all([1, 2].map(() => printer.printToFile(HTML, LAYOUT)));

  expect(uris).toEqual(['file:///cache/a.pdf', 'file:///cache/a.pdf']);
});

it('times out a terminated web view, and prints the next request', async () => {
  const printer = createPrinter();
  printToFileAsync.mockReturnValueOnce(new Promise(() => undefined));

  const results = Promise.allSettled([1, 2].map(() => printer.printToFile(HTML, LAYOUT)));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
