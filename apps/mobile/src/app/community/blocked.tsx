export { BlockedScreen as default } from '../../components/community/feed/members/BlockedScreen';
