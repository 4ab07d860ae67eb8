import { datedTargetsSchema } from '../../diary/targets/targets';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { profileSchema } from './profile';

export const profileSyncTables = {
  profiles: defineSyncTable({ scopes: ['user'], schema: profileSchema }),
  datedTargets: defineSyncTable({ scopes: ['user'], schema: datedTargetsSchema }),
};
