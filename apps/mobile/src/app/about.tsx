export { AboutScreen as default } from '../components/account/legal/AboutScreen';
