export { GroupForm as default } from '../../../components/community/groups/GroupForm';
