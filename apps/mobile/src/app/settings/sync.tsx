export { SyncScreen as default } from '../../components/shell/settings/SyncScreen';
