export { AddFoodScreen as default } from '../components/diary/addFood/AddFoodScreen';
