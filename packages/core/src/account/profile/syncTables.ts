import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { profileSchema } from './profile';

export const profileSyncTables = {
  profiles: defineSyncTable({ scopes: ['user'], schema: profileSchema, getKey: () => 'profile' }),
};
