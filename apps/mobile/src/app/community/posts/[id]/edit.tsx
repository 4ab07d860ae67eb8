export { EditPostScreen as default } from '../../../../components/community/composer/EditPostScreen';
