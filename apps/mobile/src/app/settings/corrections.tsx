export { CorrectionsScreen as default } from '../../components/diary/capture/CorrectionsScreen';
