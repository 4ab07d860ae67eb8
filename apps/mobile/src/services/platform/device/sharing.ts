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
  async shareFile({ name, mimeType, chunks }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    for (const chunk of chunks) file.write(chunk, { append: true });
    await waitForModalDismissal();
    await shareAsync(file.uri, { mimeType });
  },
};
