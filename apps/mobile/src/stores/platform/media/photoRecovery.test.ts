import { beforeEach, expect, test, vi } from 'vitest';
import { createTestServices } from '../../../../test/createTestServices';
import { useDialogStore } from '../common/dialogStore';
import { installServices } from '../common/servicesStore';
import { pickPhotoUri, recoverPendingPhoto } from './photoRecovery';

const photos = {
  pickPhoto: async () => 'file:///new.jpg',
  takePendingPhoto: vi.fn(async () => null),
};

beforeEach(() => {
  installServices(createTestServices({ photos }));
  photos.takePendingPhoto.mockResolvedValueOnce('file:///pending.jpg');
});

test('a pending photo returns once to the route that opened the picker', async () => {
  await pickPhotoUri('gallery', '/add-food?tab=photo');
  expect(await recoverPendingPhoto()).toEqual({
    uri: 'file:///pending.jpg',
    resumePath: '/add-food?tab=photo',
  });
  expect(await recoverPendingPhoto()).toBeNull();
});

test.each([
  [true, 'file:///pending.jpg'],
  [false, 'file:///new.jpg'],
])(
  'without a resume path it is offered at the next pick, where %s gives %s',
  async (isConfirmed, expectedUri) => {
    expect(await recoverPendingPhoto()).toBeNull();
    const pendingUri = pickPhotoUri('camera');
    useDialogStore.getState().dialog.close(isConfirmed);
    expect(await pendingUri).toBe(expectedUri);
    expect(await pickPhotoUri('camera')).toBe('file:///new.jpg');
  },
);
