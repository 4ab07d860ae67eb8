export { ContestScreen as default } from '../../../components/community/contests/ContestScreen';
