export { HomeLayoutScreen as default } from '../../components/shell/home/HomeLayoutScreen';
