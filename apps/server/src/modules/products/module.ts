import type { ServerModule } from '../../serverModule';

export const productsModule: ServerModule = {};
