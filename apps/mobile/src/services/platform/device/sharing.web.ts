import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { createTimeSlicer } from '@tarelka/core/platform/common/timeSlicer';
import { setStringAsync } from 'expo-clipboard';
import type { SharingService } from './types';

/** Joining Blobs blocks the main thread for about 0.1 ms each. */
const BLOB_CHUNK_COUNT = 32;

export const sharing: SharingService = {
  async shareText(text) {
    await setStringAsync(text);
    return 'copied';
  },
  copyText: setStringAsync,
  async shareFile({ name, mimeType, chunks }) {
    // A Blob copies strings and bytes, but only refers to other Blobs.
    const parts: Blob[] = [];
    const yieldIfDue = createTimeSlicer();
    for (const group of splitIntoChunks(chunks, BLOB_CHUNK_COUNT)) {
      await yieldIfDue();
      parts.push(new Blob(group));
    }
    const url = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },
};
