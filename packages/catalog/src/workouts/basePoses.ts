import type { Pose } from '@tarelka/core/workouts/exercise';

export const STANDING: Pose = { torso: -90, arm: [95, 75], leg: [88, 92], farLeg: [94, 96] };
export const FACING_FRONT: Pose = {
  torso: -90,
  arm: [58, 80],
  farArm: [122, 100],
  leg: [82, 88],
  farLeg: [98, 92],
};
export const SQUATTING: Pose = { torso: -55, head: -70, arm: [0, 0], leg: [10, 115] };
export const HIGH_PLANK: Pose = { torso: -25, arm: [90, 90], leg: [155, 155] };
export const ALL_FOURS: Pose = { torso: -17, arm: [90, 90], leg: [90, 180] };
export const INVERTED_V: Pose = { torso: 38, head: 85, arm: [38, 38], leg: [121, 121] };
export const SUPINE: Pose = { torso: 180, head: 198, arm: [0, 0], leg: [-50, 50] };
