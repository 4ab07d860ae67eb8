export { GiftsScreen as default } from '../components/gifts/GiftsScreen';
