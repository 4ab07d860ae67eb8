import type { PickedDataFile } from './types';

export function openPickedCopy(uri: string): Pick<PickedDataFile, 'readBytes' | 'releaseCopy'> {
  return {
    readBytes: async () => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    releaseCopy: () => URL.revokeObjectURL(uri),
  };
}
