/**
 * Shared links have the path `/link/<kind>/<code>`. The server answers it with a landing page,
 * and the app has a route with the same path.
 */
export const LINK_PATH_PREFIX = '/link/';

export type LinkKind = 'recipe' | 'household' | 'group' | 'gift';

export function buildPublicLink(publicUrl: string, kind: LinkKind, code: string): string {
  return `${publicUrl}${LINK_PATH_PREFIX}${kind}/${encodeURIComponent(code)}`;
}

/** The link that opens the installed app. */
export function buildAppLink(kind: LinkKind, code: string): string {
  return buildPublicLink('tarelka:/', kind, code);
}

export const DELETION_PAGE_PATH = '/delete-account';
