export { CommunityScreen as default } from '../../components/community/CommunityScreen';
