import type { ServerModule } from '../../serverModule';

export const remindersModule: ServerModule = {};
