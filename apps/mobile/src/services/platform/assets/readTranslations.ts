import { Asset } from 'expo-asset';
import type { Resource } from 'i18next';
import translations from '../../../generated/translations.catalog';
import { readAssetContent } from './readAssetContent';

export async function readTranslations(): Promise<Resource> {
  return JSON.parse(await readAssetContent(Asset.fromModule(translations))) as Resource;
}
