export interface PickedDataFile {
  name: string;
  /** Undefined when the document provider does not report it. */
  byteCount: number | undefined;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the picker made. */
  releaseCopy(): void;
}

export interface UserDataServices {
  /** Opens the system picker for a file of any type. Resolves to null if the user cancelled. */
  pickDataFile(): Promise<PickedDataFile | null>;
}

declare module '../../platform/common/AppServices' {
  interface AppServices extends UserDataServices {}
}
