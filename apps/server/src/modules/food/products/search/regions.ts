import { isInStoreBarcode } from '@tarelka/core/food/barcode/barcode';
import type { ProductRow } from '../tables';

/** The three-digit GS1 prefixes that each national organization assigns, as inclusive ranges. */
// prettier-ignore
const GS1_PREFIX_RANGES: Record<string, readonly [number, number]> = {
  US: [0, 139], CA: [0, 139], FR: [300, 379], BG: [380, 380], DE: [400, 440], RU: [460, 469],
  KG: [470, 470], EE: [474, 474], LV: [475, 475], AZ: [476, 476], LT: [477, 477], UZ: [478, 478],
  BY: [481, 481], UA: [482, 482], MD: [484, 484], AM: [485, 485], GE: [486, 486], KZ: [487, 487],
  JP: [490, 499], GB: [500, 509], GR: [520, 521], IE: [539, 539], BE: [540, 549], PT: [560, 560],
  DK: [570, 579], PL: [590, 590], ZA: [600, 601], FI: [640, 649], NO: [700, 709], IL: [729, 729],
  SE: [730, 739], MX: [750, 750], CH: [760, 769], BR: [789, 790], IT: [800, 839], ES: [840, 849],
  CZ: [859, 859], RS: [860, 860], TR: [868, 869], NL: [870, 879], IN: [890, 890], AT: [900, 919],
  AU: [930, 939], NZ: [940, 949],
};

/** The countries of sale decide; without them, the country that issued the barcode does. */
export function isSoldInRegion(
  { countries, barcode }: Pick<ProductRow, 'countries' | 'barcode'>,
  region: string,
): boolean {
  const range = GS1_PREFIX_RANGES[region];
  if (countries.length > 0 || !barcode || !range || isInStoreBarcode(barcode))
    return countries.includes(region);
  const digits = barcode.length === 8 ? barcode : barcode.padStart(14, '0').slice(1);
  const prefix = Number(digits.slice(0, 3));
  return prefix >= range[0] && prefix <= range[1];
}
