export { EditPostScreen as default } from '../../../../components/community/feed/composer/EditPostScreen';
