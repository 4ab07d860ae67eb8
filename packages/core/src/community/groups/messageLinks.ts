import { listUrls } from '../../cooking/recipeImport/links';

const APP_LINK_PATTERN = /\/link\/(recipe|household|group|gift)\/[\w-]+$/;

export interface MessageLink {
  url: string;
  /** The app's route for a link that Tarelka generated, and otherwise null. */
  appPath: string | null;
  /** False for a Tarelka link to anything but a recipe. */
  isImportable: boolean;
}

export function listMessageLinks(body: string): MessageLink[] {
  return [...new Set(listUrls(body))].map((url) => {
    const [appPath = null, kind = 'recipe'] = APP_LINK_PATTERN.exec(url) ?? [];
    // Android matches schemes case-sensitively, and keyboards capitalize the first letter.
    return {
      url: url.replace(/^https?/i, (scheme) => scheme.toLowerCase()),
      appPath,
      isImportable: kind === 'recipe',
    };
  });
}
