export { PostScreen as default } from '../../../../components/community/feed/detail/PostScreen';
