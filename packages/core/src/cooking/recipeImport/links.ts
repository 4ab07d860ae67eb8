const BARE_URL = /^(?:[a-zа-яё\d-]+\.)+[a-zа-яё]{2,}(?:[/?#:]\S*)?$/i;
/** Share sheets put a title or an invitation before the link. */
const MAX_LINK_MESSAGE_LENGTH = 200;
const MAX_LINK_MESSAGE_LINE_COUNT = 3;

const URL_PATTERN = /((?:https?:\/\/|\bwww\.)[^\s<>"«»]{1,2000})/i;

/** Splits `text` into links and the text between them; the parts concatenate to `text`. */
export function splitTextAtUrls(text: string): { text: string; url?: string }[] {
  return text.split(URL_PATTERN).flatMap((part, index) => {
    if (index % 2 === 0) return [{ text: part }];
    const link = part.replace(part.includes('(') ? /[.,;:!?]{1,5}$/ : /[.,;:!?)\]]{1,5}$/, '');
    return [
      { text: link, url: link.replace(/^www\./i, 'https://www.') },
      { text: part.slice(link.length) },
    ];
  });
}

export function listUrls(text: string): string[] {
  return splitTextAtUrls(text).flatMap(({ url }) => url ?? []);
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
