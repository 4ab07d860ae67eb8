import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import {
  estimatePhotoTask,
  estimatePhrasesTask,
  matchPhrasesEndpoint,
  parseMealTask,
} from '@tarelka/core/diary/capture/mealTasks';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { getDateInTimeZone } from '@tarelka/core/platform/common/dates';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { registerAiTask } from '../../account/ai/registerAiTask';
import { getOwnMedia, readMediaBytes } from '../../platform/media/service';
import { enforceRateLimit, type RateLimit } from '../../platform/rateLimits/service';
import { estimateMealPhoto, estimateMealText } from './mealService';
import { estimatePhrases, matchPhrasesToProducts } from './phraseService';
import { loadUserParserOptions } from './userFoodRepository';
import { listUsualFoods } from './usualFoodRepository';

const MATCH_RATE_LIMIT: RateLimit = { name: 'phraseMatches', maxCount: 120, windowMs: MINUTE_MS };

export function registerMealRoutes(server: FastifyInstance): void {
  const { context } = server;
  const { database, clock } = context;

  registerEndpoint(server, matchPhrasesEndpoint, async ({ body: { phrases, ...locale }, user }) => {
    await enforceRateLimit(database, MATCH_RATE_LIMIT, user.id, clock.getTime());
    const options = { ...locale, catalog: loadCatalog() };
    return { matches: await matchPhrasesToProducts(database, phrases, options) };
  });

  registerAiTask(
    server,
    estimatePhrasesTask,
    async ({ input, model }) => ({ matches: await estimatePhrases(model, input.phrases) }),
    { shouldRefund: ({ matches }) => matches.length === 0 },
  );

  registerAiTask(
    server,
    parseMealTask,
    async ({ input: { text, ...locale }, user, model }) => {
      const catalog = loadCatalog();
      const today = getDateInTimeZone(clock.getTime(), user.timeZone);
      const userOptions = await loadUserParserOptions(context, user.id, catalog);
      return estimateMealText(database, model, text, { ...userOptions, ...locale, catalog, today });
    },
    { shouldRefund: ({ items, hasModelFailed }) => items.length === 0 || hasModelFailed },
  );

  registerAiTask(
    server,
    estimatePhotoTask,
    async ({ input: { mediaId, note, language }, user, model }) => {
      const row = await getOwnMedia(context, user, mediaId);
      if (row.kind !== 'image')
        throw new ApiError(
          415,
          'media_unsupported',
          `media ${mediaId} has kind "${row.kind}"; expected "image"`,
        );
      const photo = { mimeType: row.mimeType, bytes: await readMediaBytes(context, row) };
      const usualFoods = await listUsualFoods(context.database, user.id);
      return estimateMealPhoto(model, { photo, note, usualFoods }, language);
    },
    { shouldRefund: ({ items }) => items.length === 0 },
  );
}
