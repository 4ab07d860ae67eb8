import type { ServerModule } from '../../serverModule';

export const accountDeletionModule: ServerModule = {};
