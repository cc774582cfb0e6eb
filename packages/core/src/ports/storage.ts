export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. Calls never overlap. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/**
 * One account's files, in a flat directory. Files are addressed by name, because the directory's
 * absolute path changes when an iOS app is updated. Reading a missing file rejects.
 */
export interface FileStore {
  /** Returns a URI for an image view, player or share sheet. It is not valid after a restart. */
  getUri(name: string): Promise<string>;
  /** Returns null when the file does not exist. */
  getSizeBytes(name: string): Promise<number | null>;
  getSha256(name: string): Promise<string>;
  /** Returns at most `length` bytes from `offset`. */
  readBytes(name: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  readBase64(name: string): Promise<string>;
  /** Creates the file if it does not exist. */
  appendBytes(name: string, bytes: Uint8Array): Promise<void>;
  /** Moves a temporary file from the camera, recorder or a renderer into the store. */
  importFile(sourceUri: string, name: string): Promise<void>;
  /** Replaces `newName` if it exists. */
  renameFile(name: string, newName: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(name: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
}

/** Keeps one database and one media directory for each user id. */
export interface AccountStorage {
  openAccount(userId: string): Promise<{ connection: SqliteConnection; files: FileStore }>;
  /** Erases the database and files. The connection must be closed first. */
  deleteAccount(userId: string): Promise<void>;
}

/** The keychain or keystore. A read can reject while the phone is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
