export { SharedRecipeScreen as default } from '../../../components/cooking/recipes/SharedRecipeScreen';
