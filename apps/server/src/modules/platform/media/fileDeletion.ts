import type { Job } from '../../../serverModule';

export const deleteFilesJob: Job<{ keys: string[] }> = {
  name: 'deleteFiles',
  async run({ mediaStore }, { keys }) {
    for (const key of keys) await mediaStore.deleteFile(key);
  },
};

export const deleteAccountFilesJob: Job<{ ownerId: string }> = {
  name: 'deleteAccountFiles',
  run: ({ mediaStore }, { ownerId }) => mediaStore.deleteDirectory(ownerId),
};
