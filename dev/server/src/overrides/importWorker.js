import 'tsx/esm';

await import('@tarelka/server/modules/cooking/recipeImport/recipeImport.worker');
