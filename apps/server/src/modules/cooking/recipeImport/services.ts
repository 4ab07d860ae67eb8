import { resolveServerPath } from '../../../paths';
import { createLinkFetcher, type LinkFetcher } from './linkFetcher';

export interface RecipeImportServices {
  fetchLink: LinkFetcher;
  /** The module that worker processes run: a build of `recipeImport.worker.ts`. */
  importWorkerPath: string;
}

export function createRecipeImportServices(): RecipeImportServices {
  return {
    fetchLink: createLinkFetcher({ allowedPrivateOrigins: [] }),
    importWorkerPath: resolveServerPath('dist/recipeImport.worker.js'),
  };
}
