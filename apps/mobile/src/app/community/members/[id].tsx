export { MemberScreen as default } from '../../../components/community/members/MemberScreen';
