import type { ServerModule } from '../../serverModule';

export const mediaModule: ServerModule = {};
