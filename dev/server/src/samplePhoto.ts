import sharp from 'sharp';

const PLATE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="1200" height="900">
  <rect width="400" height="300" fill="#a9805a"/>
  <circle cx="203" cy="155" r="122" fill="#8a6544"/>
  <circle cx="200" cy="150" r="122" fill="#f7f5f0"/>
  <circle cx="200" cy="150" r="98" fill="#ebe7de"/>
  <ellipse cx="238" cy="122" rx="46" ry="40" fill="#fffaf0"/>
  <ellipse cx="156" cy="146" rx="36" ry="60" fill="#d9a05b" transform="rotate(14 156 146)"/>
  <path d="M140 112l44 12M132 138l50 14M130 166l42 12" stroke="#97591f" stroke-width="5" stroke-linecap="round"/>
  <g fill="#4c8c3f"><circle cx="212" cy="200" r="20"/><circle cx="242" cy="190" r="18"/><circle cx="232" cy="214" r="15"/></g>
</svg>`;

/** Draws a plate of chicken, rice and broccoli as a 4:3 JPEG. */
export function createSamplePhoto(widthPixels = 800): Promise<Buffer> {
  return sharp(Buffer.from(PLATE_SVG)).resize(widthPixels).jpeg().toBuffer();
}
