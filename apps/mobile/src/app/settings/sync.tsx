export { SyncScreen as default } from '../../components/settings/SyncScreen';
