export { NewRecipeScreen as default } from '../../components/recipes/editor/NewRecipeScreen';
