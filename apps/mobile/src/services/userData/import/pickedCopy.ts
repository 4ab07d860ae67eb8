import { File } from 'expo-file-system';
import type { PickedDataFile } from './types';

export function openPickedCopy(uri: string): Pick<PickedDataFile, 'readBytes' | 'releaseCopy'> {
  const file = new File(uri);
  return { readBytes: () => file.bytes(), releaseCopy: () => file.delete() };
}
