import type { ServerModule } from '../../serverModule';

export const communityModule: ServerModule = {};
