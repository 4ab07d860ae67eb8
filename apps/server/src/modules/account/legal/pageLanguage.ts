import { languageSchema, type Language } from '@tarelka/core/platform/common/language';
import type { FastifyRequest } from 'fastify';
import { getRequestLanguage, renderHtml, type SafeHtml } from '../../../http/webPage';

export const PUBLIC_PAGE_OPTIONS = {
  config: { access: 'public' },
  schema: { hide: true },
} as const;

/** `?language=` overrides the browser's language, so that each store listing can link to its own. */
export function getPageLanguage(request: FastifyRequest): Language {
  const { language } = request.query as { language?: unknown };
  return languageSchema.safeParse(language).data ?? getRequestLanguage(request);
}

export function renderLanguageLink(path: string, currentLanguage: Language): SafeHtml {
  const [language, label] = currentLanguage === 'en' ? ['ru', 'Русский'] : ['en', 'English'];
  return renderHtml`<p class="secondary"><a lang="${language}" href="${path}?language=${language}">${label}</a></p>`;
}
