import { MAX_IMPORT_TEXT_LENGTH } from '@tarelka/core/cooking/recipeImport/endpoints';
import {
  hasRecipeContent,
  isCompleteRecipe,
  type ExtractedRecipe,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { listUrls } from '@tarelka/core/cooking/recipeImport/links';
import { parseRecipeText } from '@tarelka/core/cooking/recipeImport/parseRecipeText';
import { decodeBuffer } from 'encoding-sniffer';
import type { Extraction } from './extraction';
import { createImportError } from './importErrors';
import type { FetchedLink } from './linkFetcher';
import { extractPageRecipe } from './page/extractPageRecipe';
import { parsePage, splitTextLines, type Page } from './page/parsePage';
import { findPlatform } from './social/platforms';
import { readOembedPost, readSocialPost, type SocialPost } from './social/socialPost';
import { parseWebUrl } from './webUrl';

/** Bounds the work that is left for the server process. */
const MAX_RECIPE_JSON_LENGTH = 200_000;
const RECIPE_WORD = /recipe|рецепт/i;

export function extractFromText(text: string): Extraction {
  const sourceText = text.slice(0, MAX_IMPORT_TEXT_LENGTH);
  const isTruncated = sourceText.length < text.length;
  return { recipe: parseRecipeText(sourceText), method: 'text', sourceText, isTruncated };
}

function listLinkedUrls(caption: string, sourceUrl = ''): string[] {
  const lines = caption.split('\n');
  const recipeLines = lines.filter((line, index) =>
    RECIPE_WORD.test(`${lines[index - 1]} ${line}`),
  );
  const urls = [sourceUrl, ...recipeLines, ...lines]
    .flatMap(listUrls)
    .flatMap((url) => parseWebUrl(url)?.href ?? []);
  return [...new Set(urls)].filter((url) => url === sourceUrl || !findPlatform(url));
}

function extractFromPost(post: SocialPost, imageUrl: string | null): Extraction {
  if (post.isBotCheck && !post.caption) {
    throw createImportError('link_bot_check', 'platform answered with a bot check');
  }
  if (post.isPrivate && !post.caption) {
    throw createImportError('link_private', 'post is private or requires sign-in or consent');
  }
  const { recipe, sourceText } = extractFromText(post.caption ?? '');
  return {
    recipe: {
      ...recipe,
      title: post.title ?? recipe.title,
      author: post.author ?? recipe.author,
      imageUrl,
    },
    method: 'caption',
    sourceText,
    linkedUrls: listLinkedUrls(sourceText, post.sourceUrl),
  };
}

function formatRecipeText({ title, ingredients, steps }: ExtractedRecipe): string {
  const ingredientLines = ingredients.flatMap(({ line, section }, index) =>
    section && section !== ingredients[index - 1]?.section ? [`${section}:`, line] : line,
  );
  return [title, ingredientLines.join('\n'), ...steps].join('\n\n');
}

function extractFromPage(page: Page, url: string): Extraction {
  const recipe = extractPageRecipe(page);
  if (JSON.stringify(recipe).length > MAX_RECIPE_JSON_LENGTH) {
    throw createImportError(
      'import_too_complex',
      `recipe exceeds ${MAX_RECIPE_JSON_LENGTH} characters`,
    );
  }
  if (!hasRecipeContent(recipe) && /\/(log-?in|sign-?in)\b/i.test(new URL(url).pathname)) {
    throw createImportError('link_private', 'page requires sign-in');
  }
  const imageUrl = recipe.imageUrl && (parseWebUrl(recipe.imageUrl, url)?.href ?? null);
  const text = isCompleteRecipe(recipe)
    ? formatRecipeText(recipe)
    : splitTextLines(page.text).join('\n');
  return {
    recipe: { ...recipe, imageUrl },
    method: 'page',
    sourceText: text.slice(0, MAX_IMPORT_TEXT_LENGTH),
  };
}

/** Reads an HTML page, a post, an oEmbed reply or a text file. */
export function extractFromResponse({ url, contentType, bytes }: FetchedLink): Extraction {
  const text = decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    defaultEncoding: 'utf-8',
    transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
  });
  const platform = findPlatform(url);
  if (platform && text.trimStart().startsWith('{')) {
    return extractFromPost(readOembedPost(platform, text), null);
  }
  if (contentType.startsWith('text/plain')) return extractFromText(text);
  const page = parsePage(text);
  return platform
    ? extractFromPost(readSocialPost(platform, page, url), page.metadata.get('og:image') ?? null)
    : extractFromPage(page, url);
}
