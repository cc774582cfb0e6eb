import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

/** Opens an exported ZIP from its central directory. */
export function readArchive(bytes: Uint8Array) {
  const contents = unzipSync(new Uint8Array(bytes));
  const getBytes = (path: string) => Buffer.from(contents[path]);
  const getText = (path: string) => getBytes(path).toString('utf8');
  const paths = Object.keys(contents);
  return {
    paths,
    getBytes,
    getText,
    /** Returns one object for each row, keyed by heading. */
    getRows: (path: string, delimiter = ',') =>
      Papa.parse(getText(path), { header: true, skipEmptyLines: true, delimiter }).data,
    /** Returns what `sha256sum` prints for all files but `SHA256SUMS`. */
    computeChecksums: () =>
      paths
        .filter((path) => path !== 'SHA256SUMS')
        .map((path) => `${createHash('sha256').update(contents[path]).digest('hex')}  ${path}\n`)
        .join(''),
  };
}
