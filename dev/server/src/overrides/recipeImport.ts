import { fileURLToPath } from 'node:url';
import type { ServerServices } from '@tarelka/server/serverModule';

/** Worker processes run the TypeScript source instead of the production bundle. */
export function createRecipeImportOverrides(): Pick<ServerServices, 'importWorkerPath'> {
  return { importWorkerPath: fileURLToPath(new URL('importWorker.js', import.meta.url)) };
}
