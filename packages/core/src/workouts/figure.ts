import type { Equipment, LimbAngles, Pose } from './exercise';

/** Width and height of the square that a figure is laid out in. */
export const FIGURE_SIZE = 124;
export const FLOOR_Y = 118;
export const LIMB_WIDTH = 5.5;

const SEGMENT_LENGTHS = { torso: 30, neck: 11, arm: [16, 15], leg: [22, 22] } as const;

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
  /** A wall or a chair; empty without one. */
  support: string;
  dumbbells: Point[];
  /** The smallest square around the body's joints. */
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

type Skeleton = Record<'shoulder' | 'head', Point> &
  Record<'arm' | 'farArm' | 'leg' | 'farLeg', [Point, Point, Point]>;

function buildSkeleton(pose: Pose, hip: Point): Skeleton {
  const shoulder = movePoint(hip, pose.torso, SEGMENT_LENGTHS.torso);
  return {
    shoulder,
    head: movePoint(shoulder, pose.head ?? pose.torso, SEGMENT_LENGTHS.neck),
    arm: buildLimb(shoulder, pose.arm, 'arm'),
    farArm: buildLimb(shoulder, pose.farArm ?? pose.arm, 'arm'),
    leg: buildLimb(hip, pose.leg, 'leg'),
    farLeg: buildLimb(hip, pose.farLeg ?? pose.leg, 'leg'),
  };
}

function measureExtent(skeleton: Skeleton, axis: keyof Point): [min: number, max: number] {
  const coordinates = Object.values(skeleton)
    .flat()
    .map((point) => point[axis]);
  return [Math.min(...coordinates), Math.max(...coordinates)];
}

function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join(' ');
}

function drawChair({ x, y }: Point): string {
  return `M${formatPoints([{ x: x - 10, y: y - 14 }])}V${FLOOR_Y}M${formatPoints([{ x: x - 10, y: y + 4 }])}h15V${FLOOR_Y}`;
}

function drawSupport(skeleton: Skeleton, equipment: Equipment | undefined): string {
  const [left, right] = measureExtent(skeleton, 'x');
  if (equipment === 'wallAhead') return `M${right + 4} 28V${FLOOR_Y}`;
  if (equipment === 'wallBehind') return `M${left - 7} 28V${FLOOR_Y}`;
  if (equipment === 'chairUnderHip') return drawChair(skeleton.leg[0]);
  if (equipment === 'chairUnderHands') return drawChair(skeleton.arm[2]);
  return equipment === 'chairUnderFarFoot' ? drawChair(skeleton.farLeg[2]) : '';
}

/** Converts `pose` to shapes, centered horizontally and resting on the floor. */
export function buildFigure(pose: Pose, equipment?: Equipment): Figure {
  const originSkeleton = buildSkeleton(pose, { x: 0, y: 0 });
  const [left, right] = measureExtent(originSkeleton, 'x');
  const [top, bottom] = measureExtent(originSkeleton, 'y');
  const hip = {
    x: (FIGURE_SIZE - left - right) / 2,
    y: FLOOR_Y - LIMB_WIDTH * 0.75 - (pose.lift ?? 0) - bottom,
  };
  const skeleton = buildSkeleton(pose, hip);
  const { head, shoulder, arm, farArm, leg, farLeg } = skeleton;
  const spineControl = movePoint(
    movePoint(hip, pose.torso, SEGMENT_LENGTHS.torso / 2),
    pose.torso + 90,
    pose.spineCurve ?? 0,
  );
  const size = Math.max(right - left, bottom - top);
  return {
    head,
    torso: `M${formatPoints([hip])}Q${formatPoints([spineControl, shoulder])}`,
    nearLimbs: `M${formatPoints(arm)}M${formatPoints(leg)}`,
    farLimbs: `M${formatPoints(farArm)}M${formatPoints(farLeg)}`,
    support: drawSupport(skeleton, equipment),
    dumbbells: equipment === 'dumbbells' ? [farArm[2], arm[2]] : [],
    bounds: { x: (FIGURE_SIZE - size) / 2, y: hip.y + (top + bottom - size) / 2, size },
  };
}
