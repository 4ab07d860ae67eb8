import type { ServerModule } from '../../serverModule';

export const groupsModule: ServerModule = {};
