import { defineSyncTable } from '../sync/tableDefinition';
import { profileSchema } from './profile';
import { datedTargetsSchema } from './targets';

export const profileSyncTables = {
  profiles: defineSyncTable({ scopes: ['user'], schema: profileSchema }),
  datedTargets: defineSyncTable({ scopes: ['user'], schema: datedTargetsSchema }),
};
