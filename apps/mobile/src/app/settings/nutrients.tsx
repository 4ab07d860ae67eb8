export { TrackedNutrientsScreen as default } from '../../components/diary/targets/TrackedNutrientsScreen';
