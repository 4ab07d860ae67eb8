import type { ServerModule } from '../../serverModule';

export const recipeImportModule: ServerModule = {};
