import { createStore, del, get, keys, set } from 'idb-keyval';
import type { MediaFileStore } from './types';

const store = createStore('tarelka-media', 'files');
const objectUrlsByKey = new Map<string, string>();

async function deleteBlob(key: string): Promise<void> {
  URL.revokeObjectURL(objectUrlsByKey.get(key) ?? '');
  objectUrlsByKey.delete(key);
  await del(key, store);
}

export function openMediaFiles(userId: string): MediaFileStore {
  const keyPrefix = `${userId}/`;
  const getBlob = async (id: string): Promise<Blob | null> =>
    (await get<Blob>(keyPrefix + id, store)) ?? null;
  return {
    saveFile: async (id, sourceUri) =>
      set(keyPrefix + id, await (await fetch(sourceUri)).blob(), store),
    async getUri(id) {
      const blob = await getBlob(id);
      if (!blob) return null;
      const objectUrl = objectUrlsByKey.get(keyPrefix + id) ?? URL.createObjectURL(blob);
      objectUrlsByKey.set(keyPrefix + id, objectUrl);
      return objectUrl;
    },
    getFormPart: getBlob,
    async readBytes(id) {
      const blob = await getBlob(id);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    deleteFile: (id) => deleteBlob(keyPrefix + id),
    async deleteAllFiles() {
      const accountKeys = (await keys<string>(store)).filter((key) => key.startsWith(keyPrefix));
      await Promise.all(accountKeys.map(deleteBlob));
    },
  };
}
