export { AboutScreen as default } from '../components/legal/AboutScreen';
