import type { ServerModule } from '../../serverModule';

export const moderationModule: ServerModule = {};
