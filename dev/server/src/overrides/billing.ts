import type { ServerServices } from '@tarelka/server/services';

export function createBillingOverrides(_services: ServerServices): Partial<ServerServices> {
  return {};
}
