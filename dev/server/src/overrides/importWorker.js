import 'tsx/esm';

await import('@tarelka/server/modules/recipeImport/recipeImport.worker');
