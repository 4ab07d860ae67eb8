export { ImportScreen as default } from '../../components/cooking/recipeImport/ImportScreen';
