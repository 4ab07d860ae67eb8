export { RestaurantsScreen as default } from '../../components/diary/restaurants/RestaurantsScreen';
