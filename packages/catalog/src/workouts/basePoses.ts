import type { Pose } from '@tarelka/core/health/workouts/exercise';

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
export const SEATED: Pose = { torso: -90, arm: [90, 90], leg: [0, 90] };
export const SEATED_FACING_FRONT: Pose = {
  torso: -90,
  arm: [62, 85],
  farArm: [118, 95],
  leg: [35, 92],
  farLeg: [145, 88],
};
export const ON_FLAT_BENCH: Pose = { torso: 180, head: 186, arm: [-88, -88], leg: [5, 92] };
export const ON_INCLINE_BENCH: Pose = { torso: -145, head: -138, arm: [-82, -85], leg: [3, 90] };
export const ON_DECLINE_BENCH: Pose = {
  torso: 160,
  head: 168,
  arm: [-88, -88],
  leg: [-20, 65],
  lift: 18,
};
export const BENT_OVER: Pose = { torso: -30, arm: [90, 90], leg: [70, 100] };
export const DEADLIFT_START: Pose = { torso: -21, head: -35, arm: [106, 106], leg: [14, 114] };
export const LUNGING: Pose = { torso: -88, arm: [92, 92], leg: [5, 90], farLeg: [105, 175] };
export const HANGING: Pose = {
  torso: -90,
  head: -68,
  arm: [-95, -92],
  leg: [88, 100],
  handHeight: 112,
};
