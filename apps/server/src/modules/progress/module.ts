import type { ServerModule } from '../../serverModule';

export const progressModule: ServerModule = {};
