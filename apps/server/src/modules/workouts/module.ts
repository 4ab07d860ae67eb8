import type { ServerModule } from '../../serverModule';

export const workoutsModule: ServerModule = {};
