import type { ServerModule } from '../../serverModule';

export const contestsModule: ServerModule = {};
