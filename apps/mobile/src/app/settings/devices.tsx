export { DevicesScreen as default } from '../../components/shell/settings/DevicesScreen';
