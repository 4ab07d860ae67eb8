import { LEGAL_DOCUMENTS } from '@tarelka/core/account/legal/documents';
import type { Operator } from '@tarelka/core/account/legal/endpoints';
import { buildLegalPath, LEGAL_DOCUMENT_NAMES } from '@tarelka/core/account/legal/legalDocument';
import { DELETION_PAGE_PATH } from '@tarelka/core/platform/api/links';
import type { FastifyInstance } from 'fastify';
import { renderHtml, sendWebPage, type SafeHtml } from '../../../http/webPage';
import { getPageLanguage, PUBLIC_PAGE_OPTIONS, renderLanguageLink } from './pageLanguage';

const MESSAGES = {
  en: { operator: 'Operator and contact', deletion: 'Delete your account' },
  ru: { operator: 'Оператор и контакты', deletion: 'Удалить аккаунт' },
};

function renderOperator({ name, contactEmail }: Operator, heading: string): SafeHtml | null {
  if (!name && !contactEmail) return null;
  return renderHtml`<h2>${heading}</h2>
    ${name && renderHtml`<p>${name}</p>`}
    ${contactEmail && renderHtml`<p><a href="mailto:${contactEmail}">${contactEmail}</a></p>`}`;
}

export function registerLegalPages(server: FastifyInstance, operator: Operator): void {
  for (const name of LEGAL_DOCUMENT_NAMES) {
    server.get(buildLegalPath(name), PUBLIC_PAGE_OPTIONS, (request, reply) => {
      const language = getPageLanguage(request);
      const { title, introduction, sections } = LEGAL_DOCUMENTS[name][language];
      const body = renderHtml`<h1>${title}</h1><p>${introduction}</p>
        ${sections.map(({ heading, paragraphs }) => [renderHtml`<h2>${heading}</h2>`, paragraphs.map((text) => renderHtml`<p>${text}</p>`)])}
        ${renderOperator(operator, MESSAGES[language].operator)}
        <p class="secondary"><a href="${DELETION_PAGE_PATH}?language=${language}">${MESSAGES[language].deletion}</a></p>
        ${renderLanguageLink(buildLegalPath(name), language)}`;
      return sendWebPage(reply, { language, title, body });
    });
  }
}
