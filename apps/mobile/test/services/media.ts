import type { MediaServices } from '../../src/services/platform/media/types';

/** Keeps files in memory; a source URI must be a `data:` URL. */
export function createMediaTestServices(): MediaServices {
  const urisById = new Map<string, string>();
  return {
    openMediaFiles: () => ({
      saveFile: async (id, sourceUri) => void urisById.set(id, sourceUri),
      getUri: async (id) => urisById.get(id) ?? null,
      async getFormPart(id) {
        const uri = urisById.get(id);
        return uri ? (await fetch(uri)).blob() : null;
      },
      async readBytes(id) {
        const uri = urisById.get(id);
        return uri ? new Uint8Array(await (await fetch(uri)).arrayBuffer()) : null;
      },
      deleteFile: async (id) => void urisById.delete(id),
      deleteAllFiles: async () => urisById.clear(),
    }),
    photos: {
      pickPhoto: async () => null,
      takePendingPhoto: async () => null,
      downscalePhoto: async (uri) => uri,
    },
  };
}
