import type { MessageLink } from '@tarelka/core/community/groups/messageLinks';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { i18n } from '../../../../i18n';
import { setSharedSource } from '../../../../stores/cooking/recipeImport/incomingShareStore';
import { getServices } from '../../../../stores/platform/common/servicesStore';
import { copyText } from '../../../../stores/platform/device/sharingActions';
import type { MenuItem } from '../../../ui/MenuSheet';

async function openLink({ url, appPath }: MessageLink): Promise<void> {
  if (appPath && url === getServices().apiUrl + appPath) router.push(appPath);
  else await openURL(url);
}

function importRecipe({ url, appPath }: MessageLink): void {
  if (!appPath) setSharedSource(url);
  router.push(appPath ?? '/recipes/import');
}

export function listLinkMenuItems(link: MessageLink): MenuItem[] {
  const items: (MenuItem | false)[] = [
    {
      title: i18n.t('groups:chat.links.open'),
      icon: 'globe-outline',
      onPress: () => openLink(link),
    },
    link.isImportable && {
      title: i18n.t('groups:chat.links.import'),
      icon: 'book-outline',
      onPress: () => importRecipe(link),
    },
    {
      title: i18n.t('groups:chat.links.copy'),
      icon: 'link-outline',
      onPress: () => copyText(link.url),
    },
  ];
  return items.filter((item) => item !== false);
}
