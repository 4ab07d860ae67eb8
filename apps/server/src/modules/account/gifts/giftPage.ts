import { getGiftStatus } from '@tarelka/core/account/gifts/gift';
import { buildAppLink, LINK_PATH_PREFIX } from '@tarelka/core/platform/api/links';
import type { FastifyInstance } from 'fastify';
import { getRequestLanguage, renderHtml, sendWebPage } from '../../../http/webPage';
import type { ServerContext } from '../../../serverModule';
import { findGiftByCode } from './repository';

const MESSAGES = {
  en: {
    title: 'A gift for you',
    sender: 'From',
    description:
      'Unlimited AI requests, meal plans and saved recipes. It doesn’t renew, and you won’t be charged.',
    action: 'Open in Tarelka',
    hint: 'Install Tarelka on this phone first, then open the link again.',
    expiry: 'The link works once, until',
    unknown: [
      'This gift link isn’t valid',
      'Check that it was copied in full, or ask the sender for the current link.',
    ],
    expired: [
      'This gift link has expired',
      'The gift isn’t lost: ask the sender to make a new link.',
    ],
    redeemed: ['This gift has been accepted', 'A gift link works only once.'],
    refunded: ['This gift was cancelled', 'The store refunded its purchase.'],
  },
  ru: {
    title: 'Вам подарок',
    sender: 'От кого',
    description:
      'Запросы к ИИ, меню и рецепты без ограничений. Подарок не продлевается, платить не придётся.',
    action: 'Открыть в Tarelka',
    hint: 'Сначала установите Tarelka на этот телефон, затем откройте ссылку ещё раз.',
    expiry: 'Ссылка одноразовая и действует до',
    unknown: [
      'Ссылка на подарок не работает',
      'Проверьте, что она скопирована целиком, или попросите у отправителя новую.',
    ],
    expired: [
      'Срок ссылки истёк',
      'Подарок не пропал: попросите отправителя создать новую ссылку.',
    ],
    redeemed: ['Этот подарок уже получен', 'Ссылка на подарок работает только один раз.'],
    refunded: ['Подарок отменён', 'Магазин вернул деньги за эту покупку.'],
  },
} as const;

export function registerGiftPage(server: FastifyInstance, context: ServerContext): void {
  server.get<{ Params: { code: string } }>(
    `${LINK_PATH_PREFIX}gift/:code`,
    { config: { access: 'public' }, schema: { hide: true } },
    async (request, reply) => {
      const language = getRequestLanguage(request);
      const messages = MESSAGES[language];
      const head = renderHtml`<meta name="robots" content="noindex">`;
      const sendRefusal = (
        statusCode: number,
        [title, description]: readonly [string, string],
      ): unknown =>
        sendWebPage(reply.code(statusCode), {
          language,
          title,
          head,
          body: renderHtml`<h1>${title}</h1><p>${description}</p>`,
        });

      const gift = await findGiftByCode(context.database, request.params.code);
      if (!gift) return sendRefusal(404, messages.unknown);
      const status = getGiftStatus(gift, context.clock.getTime());
      if (status !== 'pending') return sendRefusal(410, messages[status]);

      const duration = gift.months.toLocaleString(language, {
        style: 'unit',
        unit: 'month',
        unitDisplay: 'long',
      });
      const expiryDate = gift.expiresAt.toLocaleDateString(language, {
        dateStyle: 'long',
        timeZone: 'UTC',
      });
      const body = renderHtml`<h1>${messages.title}</h1>
        ${gift.senderName ? renderHtml`<p class="secondary">${messages.sender}: ${gift.senderName}</p>` : null}
        <div class="card"><strong>${duration} Premium</strong><br>${messages.description}</div>
        <a class="button" href="${buildAppLink('gift', gift.code)}">${messages.action}</a>
        <p class="secondary">${messages.hint}</p>
        <p class="secondary">${messages.expiry} ${expiryDate}</p>`;
      return sendWebPage(reply, { language, title: messages.title, head, body });
    },
  );
}
