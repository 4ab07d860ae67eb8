import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { MediaFileStore } from './types';

/** Paths are derived on each call because iOS moves the app's container on an update. */
export function openMediaFiles(userId: string): MediaFileStore {
  const directory = new Directory(Paths.document, 'media', userId);

  function findFile(id: string): File | null {
    const file = new File(directory, id);
    return file.exists ? file : null;
  }

  return {
    async saveFile(id, sourceUri) {
      directory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(new File(directory, id));
    },
    getUri: async (id) => findFile(id)?.uri ?? null,
    async getFormPart(id) {
      const file = findFile(id);
      // React Native's FormData streams a part of this shape from disk.
      return (
        file && ({ uri: file.uri, name: id, type: 'application/octet-stream' } as unknown as Blob)
      );
    },
    deleteFile: async (id) => findFile(id)?.delete(),
    async deleteAllFiles() {
      if (directory.exists) directory.delete();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}
