import type { PermissionStatus } from './types';

/** Android reports an expired "only this time" grant as denied, although it would ask again. */
export function getPermissionStatus({
  status,
  canAskAgain,
}: {
  status: PermissionStatus;
  canAskAgain: boolean;
}): PermissionStatus {
  return status === 'denied' && canAskAgain ? 'undetermined' : status;
}
