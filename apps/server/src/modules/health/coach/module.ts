import { redactReasons } from '@tarelka/core/health/coach/coachItem';
import { coachTask } from '@tarelka/core/health/coach/endpoints';
import type { ServerModule } from '../../../serverModule';
import { registerAiTask } from '../../account/ai/registerAiTask';
import { proposePlan } from './service';
import { coachItems, plannedSessions } from './tables';

export const coachModule: ServerModule = {
  syncedTables: { coachItems, plannedSessions },
  registerRoutes(server) {
    registerAiTask(
      server,
      coachTask,
      async ({ input, model }) => {
        const items = await proposePlan(input, model);
        // True reasons require the health values that `guidance` replaces.
        return { items: input.context.guidance ? redactReasons(items) : items };
      },
      { redactOutput: ({ items }) => ({ items: redactReasons(items) }) },
    );
  },
};
