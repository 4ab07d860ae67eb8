import type { UserDataServices } from '../../src/services/userData/import/types';

export function createUserDataTestServices(): UserDataServices {
  return { pickDataFile: async () => null };
}
