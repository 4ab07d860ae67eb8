export { NewRecipeScreen as default } from '../../components/cooking/recipes/editor/NewRecipeScreen';
