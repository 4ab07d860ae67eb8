import { fileURLToPath } from 'node:url';
import type { ServerServices } from '@tarelka/server/serverModule';

/** Worker processes run the TypeScript source instead of the production bundle. */
export function createLabelOverrides(): Pick<ServerServices, 'labelWorkerPath'> {
  return { labelWorkerPath: fileURLToPath(new URL('labelWorker.js', import.meta.url)) };
}
