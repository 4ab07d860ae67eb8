import type { LEGAL_DOCUMENTS } from '@tarelka/core/account/legal/documents';
import { createAssetStore } from '../../platform/assets/createAssetStore';

export const { useAsset: useLegalDocuments } = createAssetStore(
  'legal',
  (text) => JSON.parse(text) as typeof LEGAL_DOCUMENTS,
);
