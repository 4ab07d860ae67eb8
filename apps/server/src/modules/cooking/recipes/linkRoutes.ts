import {
  copySharedRecipeEndpoint,
  createRecipeLinkEndpoint,
  getRecipeLinkEndpoint,
  getSharedRecipeEndpoint,
  listMemberLinksEndpoint,
  revokeMemberLinkEndpoint,
  revokeRecipeLinkEndpoint,
} from '@tarelka/core/cooking/recipes/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { buildPublicLink, LINK_PATH_PREFIX } from '@tarelka/core/platform/api/links';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import type { FastifyInstance } from 'fastify';
import { runTransaction } from '../../../database/connection';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { getRequestLanguage, sendWebPage } from '../../../http/webPage';
import { enforceRateLimit, type RateLimit } from '../../platform/rateLimits/service';
import { deleteLink, findLinkCode, listMemberLinks, upsertLink } from './linkRepository';
import { copySharedRecipe, getSharedRecipe } from './linkService';
import { snapshotRecipe } from './recipeSnapshots';
import { renderRecipePage, renderUnavailablePage } from './sharePage';

const CREATION_RATE_LIMIT: RateLimit = { name: 'recipeLinks', maxCount: 200, windowMs: HOUR_MS };

export function registerLinkRoutes(server: FastifyInstance): void {
  const { context } = server;
  const { database, clock, settings } = context;
  const buildUrl = (code: string): string => buildPublicLink(settings.PUBLIC_URL, 'recipe', code);

  registerEndpoint(server, getRecipeLinkEndpoint, async ({ params, user }) => {
    const code = await findLinkCode(database, { userId: user.id, recipeId: params.id });
    return { url: code && buildUrl(code) };
  });

  registerEndpoint(server, listMemberLinksEndpoint, async ({ params, user }) => {
    const links = await listMemberLinks(database, user, params.id);
    return { links: links.map(({ userId, code }) => ({ userId, url: buildUrl(code) })) };
  });

  registerEndpoint(server, revokeMemberLinkEndpoint, async ({ params: { id, userId }, user }) => {
    const links = await listMemberLinks(database, user, id);
    if (!links.some((link) => link.userId === userId))
      throw new ApiError(
        404,
        'not_found',
        `user ${userId} has no link to a recipe "${id}" of the caller`,
      );
    await runTransaction(database, (transaction) =>
      deleteLink(transaction, { userId, recipeId: id }),
    );
    return {};
  });

  registerEndpoint(server, createRecipeLinkEndpoint, async ({ params, body, user }) => {
    await enforceRateLimit(database, CREATION_RATE_LIMIT, user.id, clock.getTime());
    if (!(await snapshotRecipe(database, user, params.id, body.language)))
      throw new ApiError(404, 'not_found', `recipe "${params.id}" is not readable by this user`);
    return {
      url: buildUrl(
        await upsertLink(database, { userId: user.id, recipeId: params.id }, body.language),
      ),
    };
  });

  registerEndpoint(server, revokeRecipeLinkEndpoint, async ({ params, user }) => {
    await runTransaction(database, (transaction) =>
      deleteLink(transaction, { userId: user.id, recipeId: params.id }),
    );
    return { url: null };
  });

  registerEndpoint(server, getSharedRecipeEndpoint, ({ params }) =>
    getSharedRecipe(context, params.code),
  );
  registerEndpoint(server, copySharedRecipeEndpoint, ({ params, user }) =>
    copySharedRecipe(database, params.code, user.id),
  );

  server.get(
    `${LINK_PATH_PREFIX}recipe/:code`,
    { config: { access: 'public' }, schema: { hide: true } },
    async (request, reply) => {
      const code = getSharedRecipeEndpoint.params.safeParse(request.params).data?.code ?? '';
      reply.header('x-robots-tag', 'noindex');
      try {
        return sendWebPage(reply, renderRecipePage(await getSharedRecipe(context, code), code));
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 404)) throw error;
        return sendWebPage(reply.code(404), renderUnavailablePage(getRequestLanguage(request)));
      }
    },
  );
}
