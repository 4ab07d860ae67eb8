import type { ServerModule } from '../../serverModule';

export const premiumModule: ServerModule = {};
