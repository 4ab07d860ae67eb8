import type { ServerModule } from '../../serverModule';

export const planningModule: ServerModule = {};
