import type { ServerModule } from '../../serverModule';

export const aiModule: ServerModule = {};
