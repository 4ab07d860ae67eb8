import type { ImportKind } from '../../../hooks/cooking/recipeImport/useImportForm';
import type { IconName } from '../../ui/Icon';

export const IMPORT_KIND_ICONS: Record<ImportKind, IconName> = {
  link: 'link-outline',
  text: 'text-outline',
  image: 'camera-outline',
  pdf: 'document-text-outline',
  video: 'videocam-outline',
};

export const IMPORT_KINDS = Object.keys(IMPORT_KIND_ICONS) as ImportKind[];
