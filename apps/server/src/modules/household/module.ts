import type { ServerModule } from '../../serverModule';

export const householdModule: ServerModule = {};
