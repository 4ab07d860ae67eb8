export { PostRecipeScreen as default } from '../../../../components/community/feed/detail/PostRecipeScreen';
