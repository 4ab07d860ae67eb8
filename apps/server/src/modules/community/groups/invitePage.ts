import { getGroupInviteEndpoint } from '@tarelka/core/community/groups/endpoints';
import { buildAppLink, LINK_PATH_PREFIX } from '@tarelka/core/platform/api/links';
import type { FastifyInstance } from 'fastify';
import { getRequestLanguage, renderHtml, sendWebPage } from '../../../http/webPage';
import { selectInvitedGroups } from './groupRepository';

const MESSAGES = {
  en: {
    title: 'You’re invited to a group',
    action: 'Open in Tarelka',
    hint: 'To join, you need Tarelka on this phone.',
    invalidTitle: 'This link no longer works',
    invalidDescription: 'Ask a member of the group for a new one.',
  },
  ru: {
    title: 'Вас приглашают в группу',
    action: 'Открыть в Tarelka',
    hint: 'Чтобы вступить, установите Tarelka на этот телефон.',
    invalidTitle: 'Ссылка больше не действует',
    invalidDescription: 'Попросите новую у участника группы.',
  },
};

export function registerInvitePage(server: FastifyInstance): void {
  server.get(
    `${LINK_PATH_PREFIX}group/:code`,
    { config: { access: 'public' }, schema: { hide: true } },
    async (request, reply) => {
      const code = getGroupInviteEndpoint.params.safeParse(request.params).data?.code ?? '';
      const [group] = await selectInvitedGroups(server.context.database, [null, code]);
      const language = getRequestLanguage(request);
      const { title, action, hint, invalidTitle, invalidDescription } = MESSAGES[language];
      const body = group
        ? renderHtml`<h1>${title}</h1>
        <div class="card"><strong>${group.name}</strong><div class="secondary">${group.description}</div></div>
        <a class="button" href="${buildAppLink('group', code)}">${action}</a>
        <p class="secondary">${hint}</p>`
        : renderHtml`<h1>${invalidTitle}</h1><p>${invalidDescription}</p>`;
      reply.code(group ? 200 : 404).header('x-robots-tag', 'noindex');
      return sendWebPage(reply, { language, title: group ? title : invalidTitle, body });
    },
  );
}
