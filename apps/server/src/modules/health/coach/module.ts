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
      async ({ input, model }) => ({ items: await proposePlan(input, model) }),
      {
        // A reason can quote a score.
        redactOutput: ({ items }) => ({
          items: items.map((item) => ({ ...item, reason: { code: 'requested' as const } })),
        }),
      },
    );
  },
};
