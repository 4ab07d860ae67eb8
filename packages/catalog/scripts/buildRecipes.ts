import { loadCatalog } from '../src/loadCatalog';
import { buildRecipeBundle } from '../src/recipes/buildRecipeBundle';
import { generateFile } from './generateFile';

const INPUT_PATHS = [
  'package.json',
  'data/recipes',
  'generated/foods.catalog',
  'src/recipes',
  '../core/src/cooking/recipes',
];

generateFile('recipes.catalog', INPUT_PATHS, () =>
  JSON.stringify(buildRecipeBundle(loadCatalog())),
);
