/** The local copies of one account's files, by media id. */
export interface MediaFileStore {
  saveFile(id: string, sourceUri: string): Promise<void>;
  /** Resolves to null when the file is missing. */
  getUri(id: string): Promise<string | null>;
  /** Returns the file as this platform's `FormData` accepts it, or null when it is missing. */
  getFormPart(id: string): Promise<Blob | null>;
  /** Resolves to null when the file is missing. */
  readBytes(id: string): Promise<Uint8Array | null>;
  deleteFile(id: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export type PhotoSource = 'camera' | 'gallery';

export interface PhotoService {
  /** Opens the system camera or gallery. Resolves to the photo's URI, or null if cancelled. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  /** Resolves, once, to the URI of a photo that was picked after Android had ended the app. */
  takePendingPhoto(): Promise<string | null>;
  /** Returns the URI of a JPEG copy whose longer edge is at most `maxEdgePixels`. */
  downscalePhoto(uri: string, maxEdgePixels: number): Promise<string>;
}

export interface MediaServices {
  openMediaFiles(userId: string): MediaFileStore;
  photos: PhotoService;
}
