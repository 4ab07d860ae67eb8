export { MemberScreen as default } from '../../../components/community/feed/members/MemberScreen';
