export { PublicProfileScreen as default } from '../../components/community/members/PublicProfileScreen';
