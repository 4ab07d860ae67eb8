import type { ServerModule } from '../../../serverModule';
import { householdMoveEntry, transferOrDeleteHousehold } from './membershipService';
import { deleteExpiredInvites } from './repository';
import { registerHouseholdRoutes } from './routes';
import { eaters, foodPreferences, householdSettings } from './tables';

export const householdModule: ServerModule = {
  syncedTables: { householdSettings, eaters, foodPreferences },
  registerRoutes: registerHouseholdRoutes,
  onAccountDeleting: transferOrDeleteHousehold,
  jobs: [
    {
      name: 'deleteExpiredHouseholdInvites',
      schedule: '30 2 * * *',
      run: ({ database, clock }) => deleteExpiredInvites(database, clock.getTime()),
    },
  ],
  journalEntryTypes: [householdMoveEntry],
};
