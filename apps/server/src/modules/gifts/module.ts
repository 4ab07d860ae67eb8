import type { ServerModule } from '../../serverModule';

export const giftsModule: ServerModule = {};
