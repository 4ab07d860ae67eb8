export { ChallengeScreen as default } from '../../../components/challenges/ChallengeScreen';
