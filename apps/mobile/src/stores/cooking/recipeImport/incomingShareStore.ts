import type { ImportSource } from '../../../services/cooking/recipeImport/types';
import { getServices } from '../../platform/common/servicesStore';
import { showErrorToast } from '../../platform/common/toastStore';
import { createTextSource } from './importActions';

/** Not a route parameter, so that a link from elsewhere cannot start an import. */
let pendingSource: ImportSource | null = null;

export function setSharedSource(content: string | ImportSource): void {
  pendingSource = typeof content === 'string' ? createTextSource(content) : content;
}

/** Keeps each shared item for `consumeSharedSource` and calls `onShare`. Returns the stop function. */
export function startReceivingShares(onShare: () => void): () => void {
  return getServices().subscribeToShares((content) => {
    setSharedSource(content);
    onShare();
  }, showErrorToast);
}

export function consumeSharedSource(): ImportSource | null {
  const source = pendingSource;
  pendingSource = null;
  return source;
}
