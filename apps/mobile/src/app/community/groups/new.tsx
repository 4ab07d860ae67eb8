export { GroupForm as default } from '../../../components/groups/GroupForm';
