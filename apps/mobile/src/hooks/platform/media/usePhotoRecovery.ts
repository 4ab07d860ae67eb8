import { router } from 'expo-router';
import { useEffect } from 'react';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { stagePhoto } from '../../../stores/platform/media/mediaActions';
import { recoverPendingPhoto } from '../../../stores/platform/media/photoRecovery';

async function resumePhotoSelection(): Promise<void> {
  const photo = await recoverPendingPhoto();
  if (photo) router.push(`${photo.resumePath}&mediaId=${await stagePhoto(photo.uri)}`);
}

/** Continues with a photo that was picked after Android had ended the app. */
export function usePhotoRecovery(): void {
  useEffect(() => void resumePhotoSelection().catch(showErrorToast), []);
}
