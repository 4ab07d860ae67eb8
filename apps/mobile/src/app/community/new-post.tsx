export { NewPostScreen as default } from '../../components/community/feed/composer/NewPostScreen';
