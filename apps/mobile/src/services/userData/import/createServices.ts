import { getDocumentAsync } from 'expo-document-picker';
import { openPickedCopy } from './pickedCopy';
import type { UserDataServices } from './types';

export function createUserDataServices(): UserDataServices {
  return {
    async pickDataFile() {
      // There is no type filter: `.paprikarecipes` has no media type, and CSV has several.
      const document = (await getDocumentAsync({ base64: false })).assets?.[0];
      return document
        ? { name: document.name, byteCount: document.size, ...openPickedCopy(document.uri) }
        : null;
    },
  };
}
