import type { ServerModule } from '../../serverModule';

export const challengesModule: ServerModule = {};
