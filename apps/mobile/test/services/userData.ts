import type { UserDataServices } from '../../src/services/userData/types';

export function createUserDataTestServices(): UserDataServices {
  return { pickDataFile: async () => null };
}
