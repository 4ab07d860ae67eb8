import { isCompleteRecipe } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Extraction } from './extraction';
import type { FetchedLink, LinkFetcher } from './linkFetcher';
import { buildOembedUrl } from './social/platforms';

const MAX_FOLLOWED_LINK_COUNT = 3;

/** Converts the expected failure of an optional step to null. */
export function ignoreApiError(error: unknown): null {
  if (error instanceof ApiError) return null;
  throw error;
}

/** Reads `url`. A post whose caption is not a whole recipe is replaced by the page it links to. */
export async function extractFromLink(
  url: string,
  fetchLink: LinkFetcher,
  extractFromContent: (response: FetchedLink) => Promise<Extraction>,
): Promise<Extraction> {
  async function readResponse(response: FetchedLink): Promise<Extraction> {
    const content = await extractFromContent(response);
    // Without a recipe, the redirect may have led to a sign-in page.
    return isCompleteRecipe(content.recipe) ? { ...content, sourceUrl: response.url } : content;
  }
  const readOptionalUrl = async (optionalUrl: string | null): Promise<Extraction | null> =>
    optionalUrl ? fetchLink(optionalUrl).then(readResponse).catch(ignoreApiError) : null;

  let extraction: Extraction;
  try {
    const response = await fetchLink(url);
    extraction = await readResponse(response);
    if (!extraction.sourceText) {
      extraction = (await readOptionalUrl(buildOembedUrl(response.url))) ?? extraction;
    }
  } catch (error) {
    const embeddedPost = await readOptionalUrl(buildOembedUrl(url));
    if (!embeddedPost?.sourceText) throw error;
    extraction = embeddedPost;
  }
  if (isCompleteRecipe(extraction.recipe)) return extraction;

  for (const linkedUrl of extraction.linkedUrls?.slice(0, MAX_FOLLOWED_LINK_COUNT) ?? []) {
    const linkedPage = await readOptionalUrl(linkedUrl);
    if (linkedPage && isCompleteRecipe(linkedPage.recipe)) return linkedPage;
  }
  return extraction;
}
