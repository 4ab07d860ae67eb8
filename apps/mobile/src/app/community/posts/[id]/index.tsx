export { PostScreen as default } from '../../../../components/community/detail/PostScreen';
