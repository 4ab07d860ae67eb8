export { CommunityScreen as default } from '../../components/community/feed/CommunityScreen';
