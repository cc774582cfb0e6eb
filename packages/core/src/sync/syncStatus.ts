export interface SyncStatus {
  /**
   * The state of the loop that pushes and pulls rows. `offline` includes a network that does not
   * reach the server, such as a captive portal. `failing` means that the server answers with errors.
   */
  activity: 'idle' | 'syncing' | 'offline' | 'failing';
  isMetered: boolean;
  /** The uploads in flight, by file id. */
  activeUploads: Record<string, ActiveUpload>;
}

export interface ActiveUpload {
  /** The id of the file's entry or report. */
  ownerId: string | null;
  uploadedBytes: number;
}
