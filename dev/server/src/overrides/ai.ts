import type { ServerServices } from '@tarelka/server/services';

export function createAiOverrides(_services: ServerServices): Partial<ServerServices> {
  return {};
}
