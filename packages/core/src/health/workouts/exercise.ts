import type { Language, LocalizedText } from '../../platform/common/language';
import type { EquipmentPart } from './equipmentShapes';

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
  /** Height of the near hand above the floor, for a body that a bar carries. Overrides `lift`. */
  handHeight?: number;
  /** Distance that the shoulders rise toward the head. */
  shoulderElevation?: number;
  /** Direction from the ankles to the toes; without it the feet are not drawn. */
  feet?: number;
}

export const MUSCLE_GROUPS = [
  'chest',
  'back',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'core',
  'quadriceps',
  'hamstrings',
  'glutes',
  'calves',
  'fullBody',
] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const EQUIPMENT_KINDS = [
  'barbell',
  'dumbbells',
  'kettlebell',
  'cable',
  'machine',
  'pullUpBar',
  'dipBars',
  'bench',
  'abWheel',
  'chair',
  'wall',
  'bodyweight',
] as const;
export type EquipmentKind = (typeof EQUIPMENT_KINDS)[number];

/** What a set records: weight and repetitions, repetitions with optional added weight, or seconds. */
export type SetMeasurement = 'weightAndReps' | 'reps' | 'seconds';

export interface Exercise {
  name: LocalizedText;
  /** Other names, with those in Strong and Hevy exports. Each identifies exactly one exercise. */
  synonyms: Record<Language, readonly string[]>;
  instructions: LocalizedText;
  muscleGroup: MuscleGroup;
  equipment: EquipmentKind;
  measurement: SetMeasurement;
  /** One pose for a hold; the start and the end for a movement. */
  poses: readonly [Pose] | readonly [Pose, Pose];
  /** The equipment that is drawn with each pose. */
  equipmentParts?: readonly EquipmentPart[];
}
