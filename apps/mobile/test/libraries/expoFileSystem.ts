import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { addCleanup } from '../harness/cleanup';

// expo-file-system on a temporary directory. It throws wherever either platform does.

let containerPath: string;

/** Gives the test an empty app container. Its name needs escaping in a URI. */
export function createContainer() {
  const newPath = fs.mkdtempSync(path.join(tmpdir(), 'sitelog container-'));
  for (const name of ['documents', 'cache']) fs.mkdirSync(path.join(newPath, name));
  containerPath = newPath;
  addCleanup(() => fs.rmSync(newPath, { recursive: true, force: true }));
}

export const FileMode = { ReadOnly: 'r', Append: 'wa' };

class Entry {
  path: string;

  constructor(base: string | Entry, ...names: string[]) {
    // The library does not escape these, and java.net.URI rejects them.
    if (names.some((name) => /[[\]|]/.test(name))) throw new Error('Illegal character in path');
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  get lastModified() {
    return this.exists ? Math.floor(fs.statSync(this.path).mtimeMs) : null;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  write(content: string | Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
  }

  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
  base64 = async () => fs.readFileSync(this.path, 'base64');

  async copy(destination: File, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  async move(destination: File, options = {}) {
    await this.copy(destination, options);
    this.delete();
    this.path = destination.path;
  }

  /** Like iOS, it does not create a missing file in any mode. */
  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    const handle = {
      offset: mode === FileMode.Append ? this.size : 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const readLength = fs.readSync(descriptor, bytes, 0, length, handle.offset);
        handle.offset += readLength;
        return bytes.slice(0, readLength);
      },
      writeBytes: (bytes: Uint8Array) =>
        void fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset),
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get uri() {
    return `${pathToFileURL(this.path).href}/`;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  createFile(name: string) {
    const file = new File(this.uri + encodeURIComponent(name));
    file.create();
    return file;
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this.uri + encodeURIComponent(name)));
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(containerPath).href, 'documents');
  },
  get cache() {
    return new Directory(pathToFileURL(containerPath).href, 'cache');
  },
  availableDiskSpace: 5e9,
};

export function createCacheFile(name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

export function readText(uri: string) {
  return fs.readFileSync(fileURLToPath(uri), 'utf8');
}
