import { CodedError } from '@tarelka/core/platform/api/errors';
import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import type { ImportFile, RecipeImportServices } from './types';

async function copySharedFile(): Promise<ImportFile> {
  const [payload] = await getResolvedSharedPayloadsAsync();
  const kind = payload?.contentMimeType === 'application/pdf' ? 'pdf' : payload?.shareType;
  if (!payload?.contentUri || (kind !== 'pdf' && kind !== 'image' && kind !== 'video')) {
    throw new CodedError('media_unsupported', `shared type ${payload?.mimeType} is not importable`);
  }
  // `clearSharedPayloads` deletes the original.
  const original = new File(payload.contentUri);
  const copy = new File(Paths.cache, `shared-${Date.now()}${original.extension}`);
  await original.copy(copy);
  return { kind, uri: copy.uri, name: payload.originalName ?? undefined, byteCount: copy.size };
}

async function consumeSharedContent(): Promise<string | ImportFile | null> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return null;
  try {
    const texts = payloads.filter(({ shareType }) => shareType === 'text' || shareType === 'url');
    return texts.map(({ value }) => value).join('\n') || (await copySharedFile());
  } finally {
    clearSharedPayloads();
  }
}

export const subscribeToShares: RecipeImportServices['subscribeToShares'] = (onShare, onError) => {
  // One share can raise both events, so the checks run in sequence.
  let lastCheck = Promise.resolve();
  function checkForShare(): void {
    lastCheck = lastCheck
      .then(consumeSharedContent)
      .then((content) => (content ? onShare(content) : undefined))
      .catch(onError);
  }
  const subscriptions = [
    Linking.addEventListener('url', checkForShare),
    AppState.addEventListener('change', checkForShare),
  ];
  checkForShare();
  return () => subscriptions.forEach((subscription) => subscription.remove());
};
