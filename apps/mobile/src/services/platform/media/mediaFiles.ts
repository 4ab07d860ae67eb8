import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { MediaFileStore } from './types';

/** iOS recognizes a local video only by its extension. Other files are stored without one. */
const STORED_EXTENSIONS = ['', '.mp4', '.mov', '.m4v'];

/** Paths are derived on each call because iOS moves the app's container on an update. */
export function openMediaFiles(userId: string): MediaFileStore {
  const directory = new Directory(Paths.document, 'media', userId);

  function findFile(id: string): File | null {
    for (const extension of STORED_EXTENSIONS) {
      const file = new File(directory, id + extension);
      if (file.exists) return file;
    }
    return null;
  }

  return {
    async saveFile(id, sourceUri) {
      directory.create({ intermediates: true, idempotent: true });
      const source = new File(sourceUri);
      const extension = source.extension.toLowerCase();
      await source.copy(
        new File(directory, STORED_EXTENSIONS.includes(extension) ? id + extension : id),
      );
    },
    getUri: async (id) => findFile(id)?.uri ?? null,
    async getFormPart(id) {
      const file = findFile(id);
      // React Native's FormData streams a part of this shape from disk.
      return (
        file && ({ uri: file.uri, name: id, type: 'application/octet-stream' } as unknown as Blob)
      );
    },
    readBytes: async (id) => (await findFile(id)?.bytes()) ?? null,
    deleteFile: async (id) => findFile(id)?.delete(),
    async deleteAllFiles() {
      if (directory.exists) directory.delete();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
