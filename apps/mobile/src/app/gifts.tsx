export { GiftsScreen as default } from '../components/account/gifts/GiftsScreen';
