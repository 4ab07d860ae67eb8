import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { getLaunchOptions } from '../support/browser';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_WIDTH = 2;
const BAR_HEIGHT = 96;
const LUMA = { bar: 30, background: 200 };

/** EAN-13 odd-parity (L) patterns by digit, and the parities that encode the first digit. */
const L_PATTERNS =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const PARITIES = 'LLLLLL LLGLGG LLGGLG LLGGGL LGLLGG LGGLLG LGGGLL LGLGLG LGLGGL LGGLGL'.split(' ');

export const CAMERA_GRANTED = { permissions: ['camera'] };

function encodeDigit(digit: string, parity: string): string {
  const pattern = L_PATTERNS[Number(digit)]!;
  if (parity === 'L') return pattern;
  const invertedBits = [...pattern].map((bit) => (bit === '1' ? '0' : '1'));
  return (parity === 'G' ? invertedBits.reverse() : invertedBits).join('');
}

function encodeEan13(barcode: string): string {
  const parities = `${PARITIES[Number(barcode[0])]}RRRRRR`;
  const patterns = [...barcode.slice(1)].map((digit, index) =>
    encodeDigit(digit, parities[index]!),
  );
  return ['101', ...patterns.slice(0, 6), '01010', ...patterns.slice(6), '101'].join('');
}

/** Renders one YUV 4:2:0 frame in the Y4M container. */
function renderVideo(barcode: string): Buffer {
  const modules = encodeEan13(barcode);
  const left = (WIDTH - modules.length * MODULE_WIDTH) / 2;
  const barRow = Array.from({ length: WIDTH }, (_, x) =>
    modules[Math.floor((x - left) / MODULE_WIDTH)] === '1' ? LUMA.bar : LUMA.background,
  );
  const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, LUMA.background);
  for (let y = (HEIGHT - BAR_HEIGHT) / 2; y < (HEIGHT + BAR_HEIGHT) / 2; y++)
    lumaPlane.set(barRow, y * WIDTH);
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, lumaPlane, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/** Launch options for a Chromium whose camera shows the EAN-13 symbol of `barcode`. */
export function createCameraLaunchOptions(barcode: string): LaunchOptions {
  const videoPath = path.resolve(import.meta.dirname, `../../.data/camera/${barcode}.y4m`);
  if (!existsSync(videoPath)) {
    mkdirSync(path.dirname(videoPath), { recursive: true });
    writeFileSync(videoPath, renderVideo(barcode));
  }
  return getLaunchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ]);
}
