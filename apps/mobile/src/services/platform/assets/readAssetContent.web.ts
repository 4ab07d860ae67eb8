import type { Asset } from 'expo-asset';

export async function readAssetContent(asset: Asset): Promise<string> {
  const response = await fetch(asset.uri);
  if (!response.ok) throw new Error(`GET ${asset.uri} returned status ${response.status}`);
  return response.text();
}
