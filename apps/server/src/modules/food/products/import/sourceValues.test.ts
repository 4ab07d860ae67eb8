import { expect, test } from 'vitest';
import { parseMeasure } from './sourceValues';

test.each([
  ['2 tbsp (37 g)', 37, false],
  ['13.75 oz/390 g', 390, false],
  ['30.0 GRM', 30, false],
  ['0.271kg', 271, false],
  ['1 000 г', 1000, false],
  ['2 oz', 56.7, false],
  ['0,75l bottle', 750, true],
  ['8 fl. oz (240 mL)', 240, true],
  ['12 FL OZ', 354.88, true],
])('parses the measure in %j', (text, quantity, isVolume) => {
  expect(parseMeasure(text)).toEqual({ quantity, isVolume });
});

test.each(['6', '1 glass', '1 large egg', '500 MG', '1/2 l', '1,500 g', '1 lb 4 oz', '0 g'])(
  'finds no certain measure in %j',
  (text) => {
    expect(parseMeasure(text)).toBeNull();
  },
);
