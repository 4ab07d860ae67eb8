import { createTimeSlicer } from '@tarelka/core/platform/common/timeSlicer';
import { setStringAsync } from 'expo-clipboard';
import type { SharingService } from './types';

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
    for (const chunk of chunks) {
      await yieldIfDue();
      parts.push(new Blob([chunk]));
    }
    const url = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },
};
