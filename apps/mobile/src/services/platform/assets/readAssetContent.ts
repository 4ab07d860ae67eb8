import type { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** In a release build, `downloadAsync` copies the asset out of the app package without a request. */
export async function readAssetContent(asset: Asset): Promise<string> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`asset "${asset.name}" has no localUri after downloadAsync`);
  return new File(localUri).text();
}
