export { PostRecipeScreen as default } from '../../../../components/community/detail/PostRecipeScreen';
