import { DAY_MS } from '@tarelka/core/platform/common/clock';
import type { ServerModule } from '../../../serverModule';
import { transferOrDeleteHousehold } from './membershipService';
import { deleteExpiredInvites } from './repository';
import { registerHouseholdRoutes } from './routes';
import { foodPreferences, householdSettings } from './tables';

export const householdModule: ServerModule = {
  syncedTables: { householdSettings, foodPreferences },
  registerRoutes: registerHouseholdRoutes,
  onAccountDeleting: transferOrDeleteHousehold,
  periodicJobs: [
    {
      name: 'deleteExpiredHouseholdInvites',
      intervalMs: DAY_MS,
      run: ({ database, clock }) => deleteExpiredInvites(database, clock.getTime()),
    },
  ],
};
