import { buildAppLink, LINK_PATH_PREFIX } from '@tarelka/core/platform/api/links';
import type { FastifyInstance } from 'fastify';
import { getRequestLanguage, renderHtml, sendWebPage } from '../../../http/webPage';
import type { ServerContext } from '../../../serverModule';
import { findInvite } from './repository';

const MESSAGES = {
  en: {
    title: 'You’re invited to a household',
    sender: 'From',
    description:
      'Members share family recipes, the week’s meal plan and one shopping list. Diaries stay private.',
    action: 'Open in Tarelka',
    hint: 'Install Tarelka on this phone first, then open the link again.',
    invalidTitle: 'This invitation has ended',
    invalidDescription: 'Ask a member of the household for a new link.',
  },
  ru: {
    title: 'Вас приглашают в семью',
    sender: 'От кого',
    description:
      'У участников общие семейные рецепты, меню на неделю и список покупок. Дневники остаются личными.',
    action: 'Открыть в Tarelka',
    hint: 'Сначала установите Tarelka на этот телефон, затем откройте ссылку ещё раз.',
    invalidTitle: 'Приглашение больше не действует',
    invalidDescription: 'Попросите у кого-нибудь из семьи новую ссылку.',
  },
};

export function registerInvitePage(server: FastifyInstance, context: ServerContext): void {
  server.get<{ Params: { code: string } }>(
    `${LINK_PATH_PREFIX}household/:code`,
    { config: { access: 'public' }, schema: { hide: true } },
    async (request, reply) => {
      const { code } = request.params;
      const language = getRequestLanguage(request);
      const messages = MESSAGES[language];
      const invite = await findInvite(context.database, code, context.clock.getTime());
      if (!invite) {
        const body = renderHtml`<h1>${messages.invalidTitle}</h1><p>${messages.invalidDescription}</p>`;
        return sendWebPage(reply.code(404), { language, title: messages.invalidTitle, body });
      }
      const body = renderHtml`<h1>${messages.title}</h1>
        ${invite.inviterName ? renderHtml`<p class="secondary">${messages.sender}: ${invite.inviterName}</p>` : null}
        <p>${messages.description}</p>
        <a class="button" href="${buildAppLink('household', code)}">${messages.action}</a>
        <p class="secondary">${messages.hint}</p>`;
      return sendWebPage(reply, { language, title: messages.title, body });
    },
  );
}
