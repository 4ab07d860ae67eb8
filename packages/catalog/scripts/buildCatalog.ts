import { serializeCatalog } from '@tarelka/core/food/catalog/catalogFile';
import { compileVocabulary } from '../src/foods/compileVocabulary';
import { buildCuratedRecords } from '../src/foods/curatedFoods';
import { readFoodDefinitions } from '../src/foods/foodDefinitions';
import { buildReferenceRecord } from '../src/foods/referenceFoods';
import { readRegionalPortionRows } from '../src/foods/regionalPortions';
import { compileTaxonomy } from '../src/foods/taxonomy';
import { readUsdaFoods } from '../src/foods/usdaFoods';
import { generateFile } from './generateFile';

const INPUT_PATHS = [
  'package.json',
  ...[
    'brands',
    'caffeine',
    'cues',
    'dishes',
    'foods',
    'ingredient-rules',
    'modifiers',
    'nouns',
    'portions',
    'products',
    'rewrites',
    'senses',
    'substitutes',
    'taxonomy',
    'usda',
    'words',
  ].map((name) => `data/${name}`),
  'scripts/buildCatalog.ts',
  'src/foods',
  ...['platform/common', 'food/catalog', 'food/foods', 'food/nutrition', 'food/parsing'].map(
    (name) => `../core/src/${name}`,
  ),
];

generateFile('foods.catalog', INPUT_PATHS, () => {
  const usdaFoods = readUsdaFoods();
  const definitions = readFoodDefinitions();
  const curatedRecords = buildCuratedRecords(
    definitions,
    usdaFoods,
    readRegionalPortionRows(definitions),
  );
  return serializeCatalog(
    [...curatedRecords, ...[...usdaFoods.values()].map(buildReferenceRecord)],
    compileVocabulary,
    compileTaxonomy(definitions),
  );
});
