import { createTimeSlicer } from '@tarelka/core/platform/common/timeSlicer';
import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { waitForModalDismissal } from './modalDismissal';
import type { SharingService } from './types';

export const sharing: SharingService = {
  // On Android, expo-sharing accepts only file URLs.
  async shareText(text) {
    await waitForModalDismissal();
    await Share.share({ message: text });
    return 'shared';
  },
  copyText: setStringAsync,
  async shareFile({ name, mimeType, chunks }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    const yieldIfDue = createTimeSlicer();
    for (const chunk of chunks) {
      await yieldIfDue();
      file.write(chunk, { append: true });
    }
    await waitForModalDismissal();
    await shareAsync(file.uri, { mimeType });
  },
};
