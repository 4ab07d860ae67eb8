import { i18n } from '../../../i18n';
import { getServices } from '../common/servicesStore';
import { showToast } from '../common/toastStore';

/** Shares a link or text, and tells the user when it was copied instead. */
export async function shareText(text: string): Promise<void> {
  if ((await getServices().sharing.shareText(text)) === 'copied')
    showToast({ message: i18n.t('copied') });
}

export async function copyText(text: string): Promise<void> {
  await getServices().sharing.copyText(text);
  showToast({ message: i18n.t('copied') });
}
