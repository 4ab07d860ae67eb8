const BARE_URL = /^(?:[a-zа-яё\d-]+\.)+[a-zа-яё]{2,}(?:[/?#:]\S*)?$/i;
/** Share sheets put a title or an invitation before the link. */
const MAX_LINK_MESSAGE_LENGTH = 200;
const MAX_LINK_MESSAGE_LINE_COUNT = 3;

export function listUrls(text: string): string[] {
  return (text.match(/(?:https?:\/\/|\bwww\.)[^\s<>"«»]{1,2000}/gi) ?? []).map((url) =>
    url
      .replace(url.includes('(') ? /[.,;:!?]{1,5}$/ : /[.,;:!?)\]]{1,5}$/, '')
      .replace(/^www\./i, 'https://www.'),
  );
}

/** Finds the link in typed or pasted text, which may omit the scheme or surround it with words. */
export function findUrl(text: string): string | null {
  const trimmedText = text.trim();
  return BARE_URL.test(trimmedText) ? `https://${trimmedText}` : (listUrls(text)[0] ?? null);
}

/** Returns the link of a message that only passes one on, and null for a longer text. */
export function findSharedUrl(text: string): string | null {
  const url = findUrl(text);
  const isLinkMessage =
    url !== null &&
    text.length - url.length <= MAX_LINK_MESSAGE_LENGTH &&
    text.trim().split(/\n+/).length <= MAX_LINK_MESSAGE_LINE_COUNT;
  return isLinkMessage ? url : null;
}
