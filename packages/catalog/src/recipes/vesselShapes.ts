import { roundTo } from '@tarelka/core/platform/common/numbers';
import { createSeededRandom } from '@tarelka/core/platform/common/random';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const SHADOW = '<circle cx="1.5" cy="2.5" r="43" fill="#000" opacity=".12"/>';
const RIM = `${SHADOW}<circle r="43" fill="#fbfaf7"/>`;

/** Spreads `count` strokes evenly over a disc, as one path. */
function drawStrokes(count: number, radius: number, length: number, curvature = 0): string {
  const random = createSeededRandom(count);
  return Array.from({ length: count }, (_, index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const direction = random() * 2 * Math.PI;
    const [deltaX, deltaY] = [length * Math.cos(direction), length * Math.sin(direction)];
    const [x, y, ...curve] = [
      distance * Math.cos(index * GOLDEN_ANGLE) - deltaX / 2,
      distance * Math.sin(index * GOLDEN_ANGLE) - deltaY / 2,
      deltaX / 2 - deltaY * curvature,
      deltaY / 2 + deltaX * curvature,
      deltaX,
      deltaY,
    ].map((value) => roundTo(value, 1));
    return `M${x} ${y}q${curve.join(' ')}`;
  }).join('');
}

function drawBowl(fill: string, stroke: string, strokeWidth: number, texturePath: string): string {
  return `${RIM}<circle r="37" fill="${fill}"/><path fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" d="${texturePath}"/>`;
}

function drawSoup(fill: string, highlight: string): string {
  return drawBowl(fill, highlight, 2.5, 'M-31 -7Q-27 -24 -12 -29M31 7Q29 17 22 23');
}

function drawGrains(fill: string, grain: string): string {
  return drawBowl(fill, grain, 2.4, drawStrokes(130, 34, 2));
}

/** Plates, bowls and pans seen from above, centered on the origin of a 100 × 100 box. */
export const VESSEL_SHAPES: Record<string, string> = {
  plate: `${RIM}<circle r="34" fill="#f0ede6"/>`,
  pan: `${SHADOW}<path stroke="#3d434c" stroke-width="9" stroke-linecap="round" d="M28 28L42 42"/><circle r="42" fill="#59616d"/><circle r="37" fill="#3d434c"/>`,
  bake: '<rect x="-40.5" y="-35.5" width="84" height="76" rx="14" fill="#000" opacity=".12"/><rect x="-47" y="-12" width="94" height="24" rx="6" fill="#4f86b8"/><rect x="-42" y="-38" width="84" height="76" rx="14" fill="#6aa3d5"/><rect x="-37" y="-33" width="74" height="66" rx="10" fill="#f7dfae"/>',
  beet: drawSoup('#b02a55', '#d4618a'),
  berry: drawSoup('#e58bb0', '#f5bcd3'),
  broth: drawSoup('#f2cd73', '#fae6ad'),
  cocoa: drawSoup('#8b5a43', '#b0816a'),
  cream: drawSoup('#f7ecd2', '#fffaf0'),
  green: drawSoup('#bcd67e', '#dcebb2'),
  omelette: drawSoup('#ffdd75', '#fff0b8'),
  pumpkin: drawSoup('#f5b04a', '#fbd38c'),
  tomato: drawSoup('#d1502f', '#ea8562'),
  buckwheat: drawGrains('#c49a72', '#a2764f'),
  golden: drawGrains('#f7d982', '#e9bb4d'),
  oats: drawGrains('#f0dfbd', '#dcc494'),
  rice: drawGrains('#e6e0d2', '#ffffff'),
  noodles: drawBowl('#e8b95a', '#fbdf95', 2.4, drawStrokes(60, 27, 15, 0.6)),
  salad: drawBowl('#9fd06e', '#c6e69b', 8, drawStrokes(26, 30, 6, 0.4)),
};
