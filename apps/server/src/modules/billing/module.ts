import type { ServerModule } from '../../serverModule';

export const billingModule: ServerModule = {};
