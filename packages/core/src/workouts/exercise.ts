import type { LocalizedText } from '../common/language';

/** Directions of a limb's upper and lower segment. */
export type LimbAngles = readonly [upper: number, lower: number];

/** A figure as directions in degrees, clockwise from the right: 90 is down and -90 is up. */
export interface Pose {
  /** From the hip to the shoulders. */
  torso: number;
  /** Defaults to `torso`. */
  head?: number;
  arm: LimbAngles;
  leg: LimbAngles;
  /** The far limbs default to the near ones. */
  farArm?: LimbAngles;
  farLeg?: LimbAngles;
  /** Offset of the spine's control point; negative rounds the back. */
  spineCurve?: number;
  /** Distance above the floor. */
  lift?: number;
}

export const EQUIPMENT_KINDS = {
  dumbbells: 'dumbbells',
  wallAhead: 'wall',
  wallBehind: 'wall',
  chairUnderHip: 'chair',
  chairUnderHands: 'chair',
  chairUnderFarFoot: 'chair',
} as const;
export type Equipment = keyof typeof EQUIPMENT_KINDS;

export interface Exercise {
  name: LocalizedText;
  instructions: LocalizedText;
  /** One pose for a hold; the start and the end for a movement. */
  poses: readonly [Pose] | readonly [Pose, Pose];
  equipment?: Equipment;
}
