export { RewardsScreen as default } from '../components/community/rewards/RewardsScreen';
