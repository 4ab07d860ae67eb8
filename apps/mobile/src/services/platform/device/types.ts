export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Reports whether the device has a network connection. Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): () => void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Written in order, so that a large file never exists as one string. */
  chunks: readonly (string | Uint8Array<ArrayBuffer>)[];
}

export interface SharingService {
  /** Opens the share sheet, or copies `text` to the clipboard where there is none. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  copyText(text: string): Promise<unknown>;
  /** Opens the share sheet with a file, or downloads it in a browser. */
  shareFile(file: SharedFile): Promise<void>;
}
