export { BlockedScreen as default } from '../../components/community/members/BlockedScreen';
