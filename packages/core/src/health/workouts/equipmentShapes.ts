/**
 * A point of a posed body. `grip` is midway between the hands, `beyondHand` extends the forearm by
 * half its length, and `left` and `right` are the body's horizontal limits.
 */
export type Anchor =
  | 'hip'
  | 'shoulder'
  | 'elbow'
  | 'hand'
  | 'farHand'
  | 'grip'
  | 'beyondHand'
  | 'knee'
  | 'farKnee'
  | 'foot'
  | 'farFoot'
  | 'toe'
  | 'left'
  | 'right';

/** A fixed height in the figure's square. */
export type Level = 'top' | 'head' | 'ankle' | 'floor';

/** An offset from `anchor`; a level as `y` replaces the anchor's height. */
export type Vertex = readonly [anchor: Anchor, x: number, y: number | Level];

/** `load` is drawn in front of the body and the other layers behind it. */
export type EquipmentLayer = 'frame' | 'pad' | 'cable' | 'load';

/** A polyline or, with `radius`, a circle around each vertex. */
export interface EquipmentShape {
  layer: EquipmentLayer;
  vertices: readonly Vertex[];
  radius?: number;
}

function createLine(layer: EquipmentLayer, ...vertices: Vertex[]): EquipmentShape {
  return { layer, vertices };
}

function createCircle(layer: EquipmentLayer, center: Vertex, radius: number): EquipmentShape {
  return { layer, vertices: [center], radius };
}

function createPost(...[anchor, x, y]: Vertex): EquipmentShape {
  return createLine('frame', [anchor, x, y], [anchor, x, 'floor']);
}

function createHandle(anchor: Anchor): EquipmentShape {
  return createCircle('load', [anchor, 0, 0], 1.4);
}

function createRoller(...center: Vertex): EquipmentShape[] {
  return [createCircle('load', center, 2.6), createCircle('load', center, 1)];
}

function createPlate(anchor: Anchor): EquipmentShape[] {
  return [createCircle('load', [anchor, 0, 0], 7.2), createCircle('load', [anchor, 0, 0], 0.6)];
}

function createDumbbell(anchor: Anchor): EquipmentShape[] {
  return [
    createLine('load', [anchor, -5, 0], [anchor, 5, 0]),
    ...[-5, 5].map((x) => createLine('load', [anchor, x, -3], [anchor, x, 3])),
  ];
}

function createKettlebell(...center: Vertex): EquipmentShape[] {
  return [
    createCircle('load', ['hand', 0, 0], 3.4),
    ...[1.4, 4].map((radius) => createCircle('load', center, radius)),
  ];
}

function createChair(anchor: Anchor): EquipmentShape[] {
  return [
    createPost(anchor, -10, -14),
    createLine('frame', [anchor, -10, 4], [anchor, 5, 4], [anchor, 5, 'floor']),
  ];
}

function createBench(start: Vertex, end: Vertex): EquipmentShape[] {
  return [createLine('pad', start, end), createPost(...start), createPost(...end)];
}

function createWeightStack(anchor: Anchor, x: number): EquipmentShape[] {
  return [
    createLine(
      'frame',
      [anchor, x - 3, 'floor'],
      [anchor, x - 3, 'top'],
      [anchor, x + 3, 'top'],
      [anchor, x + 3, 'floor'],
    ),
    createLine('pad', [anchor, x, -22], [anchor, x, -2]),
  ];
}

/** A column at `x` from the far foot, with a cable from its pulley at `level` to `target`. */
function createCableColumn(x: number, level: Level, target: Anchor = 'hand'): EquipmentShape[] {
  const pulley: Vertex = ['farFoot', x - 5 * Math.sign(x), level];
  return [
    ...createWeightStack('farFoot', x),
    createCircle('frame', pulley, 2),
    createLine('cable', pulley, [target, 0, 0]),
    createHandle(target),
  ];
}

function createLever(pivot: Vertex, target: Anchor = 'hand'): EquipmentShape[] {
  return [
    createLine('frame', pivot, [target, 0, 0]),
    createLine('load', [target, 0, -4], [target, 0, 4]),
  ];
}

/** A stationary part is anchored to a joint that stays in place during the movement. */
export const EQUIPMENT_SHAPES = {
  barbellFront: [
    createLine('cable', ['grip', -42, 0], ['grip', 42, 0]),
    ...[-33, 33].map((x) => createLine('load', ['grip', x, -8], ['grip', x, 8])),
    ...[-37, 37].map((x) => createLine('load', ['grip', x, -5], ['grip', x, 5])),
  ],
  barbellSide: createPlate('hand'),
  landmine: [
    createLine('cable', ['farFoot', -38, 'floor'], ['hand', 12, 1]),
    createLine('load', ['hand', 4, -5], ['hand', 11, 9]),
  ],
  dumbbell: createDumbbell('hand'),
  dumbbells: [...createDumbbell('farHand'), ...createDumbbell('hand')],
  kettlebellBelow: createKettlebell('hand', 0, 8),
  kettlebellSwinging: createKettlebell('beyondHand', 0, 0),
  kettlebellBehind: createKettlebell('hand', -7, 4),
  abWheel: [createCircle('load', ['hand', 0, -1], 4)],

  wallAhead: [createPost('right', 4, 'head')],
  wallBehind: [createPost('left', -7, 'head')],
  chairUnderHip: createChair('hip'),
  chairUnderHands: createChair('hand'),
  chairUnderFarFoot: createChair('farFoot'),
  boxUnderFoot: createBench(['toe', -5, 5], ['toe', 14, 5]),
  flatBench: createBench(['shoulder', -15, 7], ['hip', 5, 7]),
  inclineBench: [
    createLine('pad', ['shoulder', -15, -2], ['hip', -2, 7], ['hip', 12, 7]),
    createPost('shoulder', -4, 6),
    createPost('hip', 10, 7),
  ],
  declineBench: [
    ...createBench(['hip', -39, 21], ['knee', -4, 8]),
    createLine('frame', ['knee', -4, 8], ['foot', 5, -4]),
    createCircle('pad', ['foot', 5, -4], 1.5),
  ],
  benchUnderHands: createBench(['hand', -14, 5], ['hand', 2, 5]),
  benchUnderShoulders: createBench(['shoulder', -18, 7], ['shoulder', 0, 7]),
  benchUnderFarLimbs: createBench(['farFoot', -2, 5], ['farHand', 6, 5]),
  seat: createBench(['hip', -5, 7], ['hip', 12, 7]),
  backrest: [createLine('pad', ['hip', -6, 5], ['shoulder', -8, -3])],
  chestPad: createBench(['hip', 2, 8], ['shoulder', 4, 6]),
  preacherPad: [
    createLine('pad', ['shoulder', 2, 9], ['elbow', -1, 6]),
    createPost('elbow', -1, 6),
  ],
  romanChair: [
    createLine('pad', ['hip', -5, 12], ['hip', 1, 7]),
    createLine('frame', ['foot', -5, 0], ['foot', 1, 6], ['hip', -3, 10]),
    createPost('hip', -3, 10),
    createPost('foot', 1, 6),
  ],

  pullUpBarFront: [
    createPost('grip', -34, 0),
    createPost('grip', 34, 0),
    createLine('load', ['grip', -34, 0], ['grip', 34, 0]),
  ],
  pullUpBarSide: [
    createLine('frame', ['hand', 0, 0], ['hand', -30, 0], ['hand', -30, 'floor']),
    createHandle('hand'),
  ],
  kneePlatform: createBench(['foot', -2, 6], ['knee', 3, 6]),
  lowBar: [createPost('hand', 0, -12), createHandle('hand')],
  dipBars: [
    createPost('hand', -18, 3),
    createPost('hand', 20, 3),
    createLine('load', ['hand', -22, 3], ['hand', 24, 3]),
  ],

  highCable: createCableColumn(46, 'top'),
  lowCable: createCableColumn(46, 'ankle'),
  highCableBehind: createCableColumn(-18, 'head'),
  lowCableBehind: createCableColumn(-26, 'ankle'),
  kneelingCable: createCableColumn(72, 'top'),
  ankleCable: createCableColumn(46, 'ankle', 'foot'),
  highCablePair: [...createCableColumn(54, 'top'), ...createCableColumn(-46, 'top', 'farHand')],
  lowCablePair: [...createCableColumn(54, 'ankle'), ...createCableColumn(-46, 'ankle', 'farHand')],
  rowCable: [
    ...createWeightStack('foot', 16),
    createLine('pad', ['foot', 2, 4], ['foot', 7, -6]),
    createLine('cable', ['foot', 13, -27], ['hand', 0, 0]),
    createHandle('hand'),
  ],
  pulldownCable: [
    ...createWeightStack('foot', 18),
    createLine('frame', ['foot', 18, 'top'], ['hip', 8, 'top']),
    createLine('cable', ['hip', 8, 'top'], ['hand', 0, 0]),
    createLine('load', ['hand', -7, 0], ['hand', 7, 0]),
    createCircle('pad', ['knee', -4, -6], 1.5),
  ],

  weightStackBehind: createWeightStack('farFoot', -42),
  chestPressLever: [
    createLine('frame', ['hip', -20, 'top'], ['hip', 16, 'top']),
    ...createLever(['hip', 16, 'top']),
  ],
  shoulderPressLever: createLever(['shoulder', -17, -16]),
  rowLever: [
    ...createLever(['hip', 38, 'floor']),
    createLine('pad', ['shoulder', 7, 2], ['shoulder', 6, 14]),
    createPost('shoulder', 6, 14),
  ],
  flyLevers: [
    createPost('hip', 0, 'head'),
    createLine('frame', ['hip', -12, 'head'], ['hip', 12, 'head']),
    createLine('pad', ['hip', -10, 7], ['hip', 10, 7]),
    ...createLever(['hip', 12, 'head']),
    ...createLever(['hip', -12, 'head'], 'farHand'),
  ],
  thighPads: [
    createLine('pad', ['hip', -10, 7], ['hip', 10, 7]),
    createPost('hip', 0, 7),
    createLine('frame', ['hip', -8, 7], ['shoulder', -8, -4], ['shoulder', 8, -4], ['hip', 8, 7]),
    ...createRoller('knee', 3, 0),
    ...createRoller('farKnee', -3, 0),
  ],
  smithRail: [
    createPost('hand', 0, 'top'),
    createLine('frame', ['hand', 0, 'top'], ['hand', -26, 'top'], ['hand', -26, 'floor']),
  ],
  legPressSled: [
    createLine('frame', ['hip', 12, 7], ['hip', 58, -30], ['hip', 58, 'floor']),
    createLine('load', ['foot', -4, -11], ['foot', 11, 8]),
    createCircle('load', ['foot', 8, -5], 4),
  ],
  footPlate: [createPost('foot', 7, 0), createLine('load', ['foot', 5, -12], ['foot', 5, 10])],
  hackSquatSled: [
    createLine('frame', ['foot', -14, 'floor'], ['foot', -47, 'head'], ['foot', -47, 'floor']),
    createLine('pad', ['hip', -7, 2], ['shoulder', -9, -3]),
    ...createRoller('shoulder', 2, -2),
  ],
  shoulderLever: [
    createLine('frame', ['shoulder', 0, -2], ['toe', 26, 'head'], ['toe', 26, 'floor']),
    ...createRoller('shoulder', 0, -2),
  ],
  kneeLever: [
    createLine('frame', ['knee', -3, -6], ['hip', 44, 4], ['hip', 44, 'floor']),
    ...createRoller('knee', -3, -6),
  ],
  shinRoller: [
    createLine('frame', ['knee', -4, 6], ['foot', 3, -4]),
    ...createRoller('foot', 3, -4),
  ],
  calfRoller: [
    createLine('frame', ['knee', -4, 6], ['foot', -5, 3]),
    ...createRoller('foot', -5, 3),
    createCircle('pad', ['knee', -4, -6], 1.5),
  ],
  heelRoller: [
    createLine('frame', ['knee', 4, 6], ['foot', 4, -3]),
    ...createRoller('foot', 4, -3),
  ],
  proneBench: createBench(['knee', 0, 6], ['shoulder', 4, 7]),
} satisfies Record<string, EquipmentShape[]>;
export type EquipmentPart = keyof typeof EQUIPMENT_SHAPES;
