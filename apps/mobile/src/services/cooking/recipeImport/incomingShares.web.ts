import type { RecipeImportServices } from './types';

/** A browser tab is not a share target. */
export const subscribeToShares: RecipeImportServices['subscribeToShares'] = () => () => undefined;
