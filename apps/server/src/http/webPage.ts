import type { Language } from '@tarelka/core/platform/common/language';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Markup that `renderHtml` inserts without escaping. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

type HtmlValue = SafeHtml | string | number | null | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (typeof value === 'object') return value?.map(serializeValue).join('') ?? '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated value except `SafeHtml`. */
export function renderHtml(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(String.raw({ raw: strings }, ...values.map(serializeValue)));
}

export function getRequestLanguage(request: FastifyRequest): Language {
  return /^ru\b/i.test(request.headers['accept-language'] ?? '') ? 'ru' : 'en';
}

const PAGE_STYLE = new SafeHtml(`
:root{color-scheme:light dark;--page:#fff;--card:#f6f8fa;--border:#d0d7de;--text:#1f2328;--secondary:#57606a;--accent:#2563eb;--error:#b91c1c}
@media(prefers-color-scheme:dark){:root{--page:#0d1117;--card:#161b22;--border:#30363d;--text:#f0f6fc;--secondary:#b1bac4;--accent:#64b5f6;--error:#ff7b72}}
*{box-sizing:border-box}
body{margin:0 auto;max-width:640px;padding:24px 16px;background:var(--page);color:var(--text);font:17px/1.45 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
header,a{color:var(--accent);font-weight:600}
h1{font-size:28px;line-height:34px}
img{max-width:100%;border-radius:16px}
input:not([type=checkbox]){display:block;width:100%;min-height:48px;margin:4px 0 16px;padding:12px;border:1px solid var(--border);border-radius:8px;background:var(--card);color:inherit;font:inherit}
.card{margin:16px 0;padding:16px;border:1px solid var(--border);border-radius:16px;background:var(--card)}
.secondary{color:var(--secondary);font-size:15px}
.error{color:var(--error)}
.button{display:block;width:100%;margin:16px 0;padding:12px 20px;border:0;border-radius:8px;background:var(--accent);color:var(--page);font:inherit;font-weight:600;text-align:center;text-decoration:none}`);

interface WebPage {
  language: Language;
  title: string;
  head?: SafeHtml;
  body: SafeHtml;
}

/** Sends a public page, such as the landing page of a link, in the app's colors. */
export function sendWebPage(reply: FastifyReply, page: WebPage): FastifyReply {
  const { markup } = renderHtml`<!doctype html>
<html lang="${page.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<title>${page.title} · Tarelka</title><style>${PAGE_STYLE}</style>${page.head ?? null}</head>
<body><header>Tarelka</header><main>${page.body}</main></body></html>`;
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(markup);
}
