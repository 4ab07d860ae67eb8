export { ContestScreen as default } from '../../../components/contests/ContestScreen';
