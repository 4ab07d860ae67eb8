import type { UserDataServices } from './types';

export function createUserDataServices(): UserDataServices {
  return {};
}
