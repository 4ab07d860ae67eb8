import type { ServerModule } from '../../serverModule';

export const shoppingModule: ServerModule = {};
