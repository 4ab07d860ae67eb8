export { ImportScreen as default } from '../../components/recipeImport/ImportScreen';
