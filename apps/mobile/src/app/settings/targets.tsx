export { TargetsScreen as default } from '../../components/diary/targets/TargetsScreen';
