import type { ServerModule } from '../../serverModule';

export const pointsModule: ServerModule = {};
