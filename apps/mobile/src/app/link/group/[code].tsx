export { GroupInviteScreen as default } from '../../../components/community/groups/JoinGroupScreen';
