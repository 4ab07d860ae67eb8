export { SourcesScreen as default } from '../components/account/legal/SourcesScreen';
