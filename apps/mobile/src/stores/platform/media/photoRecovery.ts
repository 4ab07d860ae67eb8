import { i18n } from '../../../i18n';
import type { PhotoSource } from '../../../services/platform/media/types';
import { requestConfirmation } from '../common/dialogStore';
import { getServices } from '../common/servicesStore';
import { showToast } from '../common/toastStore';

const RESUME_PATH_KEY = 'tarelka.pickerResumePath';

let recoveredUri: string | null = null;

/**
 * Resolves to the URI of a picked photo, or null if the user cancelled. A recovered photo is offered
 * first. `resumePath` is the route that takes the photo if Android ends the app behind the picker.
 */
export async function pickPhotoUri(source: PhotoSource, resumePath = ''): Promise<string | null> {
  const { photos, storage } = getServices();
  const uri = recoveredUri;
  recoveredUri = null;
  const isAccepted =
    uri !== null &&
    (await requestConfirmation({
      title: i18n.t('media:recovery.title'),
      message: i18n.t('media:recovery.message'),
      confirmLabel: i18n.t('media:recovery.use'),
      cancelLabel: i18n.t('media:recovery.replace'),
    }));
  if (isAccepted) return uri;
  await storage.setItem(RESUME_PATH_KEY, resumePath);
  return photos.pickPhoto(source);
}

/** Returns a pending photo that has a resume path, and keeps any other for `pickPhotoUri`. */
export async function recoverPendingPhoto(): Promise<{ uri: string; resumePath: string } | null> {
  const { photos, storage } = getServices();
  recoveredUri = null;
  const uri = await photos.takePendingPhoto();
  if (uri === null) return null;
  const resumePath = await storage.getItem(RESUME_PATH_KEY);
  if (resumePath) return { uri, resumePath };
  recoveredUri = uri;
  showToast({ message: i18n.t('media:recovery.notice') });
  return null;
}
