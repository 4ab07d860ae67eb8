export { ProfileScreen as default } from '../../components/shell/settings/ProfileScreen';
