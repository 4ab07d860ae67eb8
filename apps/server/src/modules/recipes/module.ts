import type { ServerModule } from '../../serverModule';

export const recipesModule: ServerModule = {};
