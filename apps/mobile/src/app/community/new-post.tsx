export { NewPostScreen as default } from '../../components/community/composer/NewPostScreen';
