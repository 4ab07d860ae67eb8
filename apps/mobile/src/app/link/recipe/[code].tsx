export { SharedRecipeScreen as default } from '../../../components/recipes/SharedRecipeScreen';
