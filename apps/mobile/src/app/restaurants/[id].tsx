export { MenuScreen as default } from '../../components/diary/restaurants/MenuScreen';
