import { readLabelEndpoint } from '@tarelka/core/food/labels/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { MINUTE_MS, SECOND_MS } from '@tarelka/core/platform/common/clock';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { getOwnMedia, readMediaBytes } from '../../platform/media/service';
import { enforceRateLimit, type RateLimit } from '../../platform/rateLimits/service';
import { FairQueue } from '../../platform/workers/FairQueue';
import { WorkerProcess, type WorkerLimits } from '../../platform/workers/WorkerProcess';
import type { LabelTasks } from './label.worker';

const READ_RATE_LIMIT: RateLimit = { name: 'read-label', maxCount: 40, windowMs: 10 * MINUTE_MS };
const WORKER_LIMITS: WorkerLimits = {
  maxTaskCount: 12,
  timeoutMs: MINUTE_MS,
  maxResidentMebibytes: 900,
  idleTimeoutMs: 20 * SECOND_MS,
};

export const labelsModule: ServerModule = {
  registerRoutes(server, context) {
    const worker = new WorkerProcess<LabelTasks>(context.labelWorkerPath, WORKER_LIMITS, 'label');
    // Each user has one photo at a time in the worker's queue.
    const queue = new FairQueue(Infinity);
    server.addHook('onClose', async () => worker.stopProcess());
    registerEndpoint(server, readLabelEndpoint, async ({ body: { mediaId, language }, user }) => {
      await enforceRateLimit(context.database, READ_RATE_LIMIT, user.id, context.clock.getTime());
      const media = await getOwnMedia(context, user, mediaId);
      if (media.kind !== 'image') {
        throw new ApiError(
          415,
          'media_unsupported',
          `media ${mediaId} has kind "${media.kind}"; expected "image"`,
        );
      }
      const reading = await queue.runTask(user.id, async () =>
        worker.runTask('readLabel', { image: await readMediaBytes(context, media), language }),
      );
      return { reading };
    });
  },
};
