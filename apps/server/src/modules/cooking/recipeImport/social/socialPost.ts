import { isJsonObject, listEmbeddedObjects, parseJson } from '../page/embeddedJson';
import { getElementLines, parsePage, type Page } from '../page/parsePage';
import type { Platform } from './platforms';

const SIGN_IN_URL = /^https?:\/\/(consent\.|[^/]+\/(accounts\/)?(login|checkpoint)\b)/;
const BOT_CHECK_REASON = /\b(ro)?bot\b|\s(ро)?бот/i;
const TIKTOK_PRIVATE_STATUS_CODES: unknown[] = [10204, 10216, 10222];

export interface SocialPost {
  caption: string | null;
  /** Only videos on YouTube and pins have a title apart from the caption. */
  title?: string | null;
  author?: string | null;
  /** The page that the post was saved from. */
  sourceUrl?: string;
  isPrivate?: boolean;
  /** The platform withheld a post that may be public, because the request came from a server. */
  isBotCheck?: boolean;
}

/** Returns the first non-empty string at `path` under any of `objects`. */
function findString(objects: readonly unknown[], ...path: string[]): string | null {
  for (const object of objects) {
    const value = path.reduce((parent, key) => (isJsonObject(parent) ? parent[key] : null), object);
    if (typeof value === 'string' && value.trim()) return value.trim();
  }
  return null;
}

/** The title of a post is its author, and that of a video is "caption | author". */
function findFacebookAuthor({ metadata }: Page): string | null {
  const name = metadata
    .get('og:title')
    ?.split(' | ')
    .findLast((segment) => segment !== 'Facebook');
  const isCaption = metadata
    .get('og:description')
    ?.startsWith(name?.replace(/(…|\.{3})$/, '') ?? '');
  return name && !isCaption ? name : null;
}

const POST_READERS: Record<Platform, (page: Page) => SocialPost> = {
  instagram({ metadata }) {
    const description = metadata.get('og:description') ?? metadata.get('description') ?? '';
    return {
      caption: /^[^"“«]*: ["“«](.+)["”»]/s.exec(description)?.[1] ?? null,
      author:
        /^(.{1,100}?) \S+ Instagram(?::|$)/.exec(metadata.get('og:title') ?? '')?.[1] ??
        /^[^"“«]{0,100}? - ([\w.]+) /.exec(description)?.[1],
      isPrivate: !metadata.has('og:description'),
    };
  },
  tiktok(page) {
    const objects = listEmbeddedObjects(page, /webapp\.[a-z.-]*detail/);
    return {
      caption: findString(objects, 'itemStruct', 'desc'),
      author:
        findString(objects, 'itemStruct', 'author', 'nickname') ??
        findString(objects, 'itemStruct', 'author', 'uniqueId'),
      isPrivate: objects.some(({ statusCode }) => TIKTOK_PRIVATE_STATUS_CODES.includes(statusCode)),
    };
  },
  youtube(page) {
    const objects = listEmbeddedObjects(page, /"playabilityStatus"|"videoDetails"/);
    return {
      caption: findString(objects, 'videoDetails', 'shortDescription'),
      title: findString(objects, 'videoDetails', 'title'),
      author: findString(objects, 'videoDetails', 'author'),
      isPrivate: findString(objects, 'playabilityStatus', 'status') === 'LOGIN_REQUIRED',
      isBotCheck: BOT_CHECK_REASON.test(findString(objects, 'playabilityStatus', 'reason') ?? ''),
    };
  },
  facebook(page) {
    const description = page.metadata.get('og:description') ?? null;
    // The description is cut short, and the page also embeds the messages of suggested posts.
    const [firstWord = ''] = description?.split(/[\s.…]/) ?? [];
    const message = listEmbeddedObjects(page, /"message":\s*\{/)
      .map((object) => findString([object], 'message', 'text'))
      .find((text) => text?.startsWith(firstWord));
    return { caption: message ?? description, author: findFacebookAuthor(page) };
  },
  pinterest(page) {
    const pins = listEmbeddedObjects(page, /"grid_?title"/i).filter(
      (object) => 'gridTitle' in object || 'grid_title' in object,
    );
    return {
      caption: findString(pins, 'description'),
      title: findString(pins, 'gridTitle') ?? findString(pins, 'grid_title'),
      author:
        findString(pins, 'nativeCreator', 'fullName') ??
        findString(pins, 'pinner', 'fullName') ??
        findString(pins, 'pinner', 'full_name'),
      sourceUrl: page.metadata.get('og:see_also'),
    };
  },
};

/** `url` is the address of `page` after redirects. */
export function readSocialPost(platform: Platform, page: Page, url: string): SocialPost {
  return SIGN_IN_URL.test(url) ? { caption: null, isPrivate: true } : POST_READERS[platform](page);
}

function readOembedCaption(platform: Platform, reply: unknown): string | null {
  if (platform === 'tiktok') return findString([reply], 'title');
  if (platform !== 'facebook') return null;
  const embed = parsePage(findString([reply], 'html') ?? '');
  const paragraphs = embed.elements.filter(({ name }) => name === 'p');
  return paragraphs.flatMap((element) => getElementLines(embed, element)).join('\n') || null;
}

export function readOembedPost(platform: Platform, json: string): SocialPost {
  const reply = parseJson(json);
  return {
    caption: readOembedCaption(platform, reply),
    author: findString([reply], 'author_name'),
  };
}
