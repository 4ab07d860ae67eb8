import {
  EQUIPMENT_SHAPES,
  type Anchor,
  type EquipmentLayer,
  type EquipmentPart,
  type Level,
} from './equipmentShapes';
import type { LimbAngles, Pose } from './exercise';

/** Width and height of the square that a figure is laid out in. */
export const FIGURE_SIZE = 124;
export const FLOOR_Y = 118;
export const LIMB_WIDTH = 5.5;

const SEGMENT_LENGTHS = { torso: 30, neck: 11, arm: [16, 15], leg: [22, 22], foot: 8 } as const;
const Y_BY_LEVEL: Record<Level, number> = { top: 8, head: 28, ankle: 110, floor: FLOOR_Y };

interface Point {
  x: number;
  y: number;
}

/** Strings are SVG path data. */
export interface Figure {
  head: Point;
  torso: string;
  nearLimbs: string;
  farLimbs: string;
  /** A layer without shapes is an empty string. */
  equipment: Record<EquipmentLayer, string>;
  /** The smallest square around the body's joints and the load. */
  bounds: Point & { size: number };
}

function movePoint({ x, y }: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: x + distance * Math.cos(radians), y: y + distance * Math.sin(radians) };
}

function buildLimb(root: Point, angles: LimbAngles, kind: 'arm' | 'leg'): [Point, Point, Point] {
  const joint = movePoint(root, angles[0], SEGMENT_LENGTHS[kind][0]);
  return [root, joint, movePoint(joint, angles[1], SEGMENT_LENGTHS[kind][1])];
}

type Limb = [root: Point, joint: Point, end: Point, ...toe: Point[]];
type Skeleton = Record<'shoulder' | 'head', Point> &
  Record<'arm' | 'farArm' | 'leg' | 'farLeg', Limb>;

function buildLeg(hip: Point, angles: LimbAngles, footAngle: number | undefined): Limb {
  const leg = buildLimb(hip, angles, 'leg');
  return footAngle === undefined
    ? leg
    : [...leg, movePoint(leg[2], footAngle, SEGMENT_LENGTHS.foot)];
}

function buildSkeleton(pose: Pose, hip: Point): Skeleton {
  const elevation = pose.shoulderElevation ?? 0;
  const shoulder = movePoint(hip, pose.torso, SEGMENT_LENGTHS.torso + elevation);
  return {
    shoulder,
    head: movePoint(shoulder, pose.head ?? pose.torso, SEGMENT_LENGTHS.neck - elevation),
    arm: buildLimb(shoulder, pose.arm, 'arm'),
    farArm: buildLimb(shoulder, pose.farArm ?? pose.arm, 'arm'),
    leg: buildLeg(hip, pose.leg, pose.feet),
    farLeg: buildLeg(hip, pose.farLeg ?? pose.leg, pose.feet),
  };
}

function listJoints(skeleton: Skeleton): Point[] {
  return Object.values(skeleton).flat();
}

function measureExtent(points: readonly Point[], axis: keyof Point): [min: number, max: number] {
  const coordinates = points.map((point) => point[axis]);
  return [Math.min(...coordinates), Math.max(...coordinates)];
}

function measureBounds(points: readonly Point[]): Figure['bounds'] {
  const [left, right] = measureExtent(points, 'x');
  const [top, bottom] = measureExtent(points, 'y');
  const size = Math.max(right - left, bottom - top);
  return { x: (left + right - size) / 2, y: (top + bottom - size) / 2, size };
}

function locateAnchors(skeleton: Skeleton): Record<Anchor, Point> {
  const [shoulder, elbow, hand] = skeleton.arm;
  const [hip, knee, foot, toe = foot] = skeleton.leg;
  const [, farKnee, farFoot] = skeleton.farLeg;
  const farHand = skeleton.farArm[2];
  const [left, right] = measureExtent(listJoints(skeleton), 'x');
  return {
    hip,
    shoulder,
    elbow,
    hand,
    farHand,
    knee,
    farKnee,
    foot,
    farFoot,
    toe,
    grip: { x: (hand.x + farHand.x) / 2, y: (hand.y + farHand.y) / 2 },
    beyondHand: { x: hand.x + (hand.x - elbow.x) / 2, y: hand.y + (hand.y - elbow.y) / 2 },
    left: { x: left, y: hip.y },
    right: { x: right, y: hip.y },
  };
}

interface PositionedShape {
  layer: EquipmentLayer;
  points: Point[];
  radius: number | undefined;
}

function positionShapes(skeleton: Skeleton, parts: readonly EquipmentPart[]): PositionedShape[] {
  const anchors = locateAnchors(skeleton);
  return parts
    .flatMap((part) => EQUIPMENT_SHAPES[part])
    .map(({ layer, vertices, radius }) => ({
      layer,
      radius,
      points: vertices.map(([anchor, x, y]) => ({
        x: anchors[anchor].x + x,
        y: typeof y === 'number' ? anchors[anchor].y + y : Y_BY_LEVEL[y],
      })),
    }));
}

function locateHip(pose: Pose, parts: readonly EquipmentPart[]): Point {
  const skeleton = buildSkeleton(pose, { x: 0, y: 0 });
  const joints = listJoints(skeleton);
  const equipmentPoints = positionShapes(skeleton, parts).flatMap(({ points }) => points);
  const [left, right] = measureExtent([...joints, ...equipmentPoints], 'x');
  const [, bottom] = measureExtent(joints, 'y');
  return {
    x: (FIGURE_SIZE - left - right) / 2,
    y:
      pose.handHeight === undefined
        ? FLOOR_Y - LIMB_WIDTH * 0.75 - (pose.lift ?? 0) - bottom
        : FLOOR_Y - pose.handHeight - skeleton.arm[2].y,
  };
}

function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
}

function drawCircle({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPoints([{ x: x - radius, y }])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function drawLayer(shapes: readonly PositionedShape[], layer: EquipmentLayer): string {
  return shapes
    .filter((shape) => shape.layer === layer)
    .flatMap(({ points, radius }) =>
      radius === undefined
        ? `M${formatPoints(points)}`
        : points.map((point) => drawCircle(point, radius)),
    )
    .join('');
}

/** Converts `pose` and its equipment `parts` to paths, centered horizontally above the floor. */
export function buildFigure(pose: Pose, parts: readonly EquipmentPart[] = []): Figure {
  const hip = locateHip(pose, parts);
  const skeleton = buildSkeleton(pose, hip);
  const { head, shoulder, arm, farArm, leg, farLeg } = skeleton;
  const spineControl = movePoint(
    movePoint(hip, pose.torso, SEGMENT_LENGTHS.torso / 2),
    pose.torso + 90,
    pose.spineCurve ?? 0,
  );
  const shapes = positionShapes(skeleton, parts);
  const loadPoints = shapes.flatMap(({ layer, points }) => (layer === 'load' ? points : []));
  return {
    head,
    torso: `M${formatPoints([hip])}Q${formatPoints([spineControl, shoulder])}`,
    nearLimbs: `M${formatPoints(arm)}M${formatPoints(leg)}`,
    farLimbs: `M${formatPoints(farArm)}M${formatPoints(farLeg)}`,
    equipment: {
      frame: drawLayer(shapes, 'frame'),
      pad: drawLayer(shapes, 'pad'),
      cable: drawLayer(shapes, 'cable'),
      load: drawLayer(shapes, 'load'),
    },
    bounds: measureBounds([...listJoints(skeleton), ...loadPoints]),
  };
}
