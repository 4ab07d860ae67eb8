import { setStringAsync } from 'expo-clipboard';
import type { SharingService } from './types';

export const sharing: SharingService = {
  async shareText(text) {
    await setStringAsync(text);
    return 'copied';
  },
  async shareFile({ name, mimeType, chunks }) {
    const url = URL.createObjectURL(new Blob([...chunks], { type: mimeType }));
    Object.assign(document.createElement('a'), { href: url, download: name }).click();
    URL.revokeObjectURL(url);
  },
};
