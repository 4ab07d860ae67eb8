export { AddFoodScreen as default } from '../components/addFood/AddFoodScreen';
