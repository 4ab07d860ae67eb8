import type { ServerModule } from '../../serverModule';

export const coachModule: ServerModule = {};
