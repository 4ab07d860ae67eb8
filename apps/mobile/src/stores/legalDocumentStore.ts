import type { LEGAL_DOCUMENTS } from '@tarelka/core/legal/documents';
import { createAssetStore } from './createAssetStore';

export const { useAsset: useLegalDocuments } = createAssetStore(
  'legal',
  (text) => JSON.parse(text) as typeof LEGAL_DOCUMENTS,
);
