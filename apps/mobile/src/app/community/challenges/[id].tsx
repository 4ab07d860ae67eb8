export { ChallengeScreen as default } from '../../../components/community/challenges/ChallengeScreen';
