export { PublicProfileScreen as default } from '../../components/community/feed/members/PublicProfileScreen';
