import { parseIngredientLine } from '@tarelka/core/food/parsing/parseIngredientLine';
import { expect, test } from 'vitest';
import { loadCatalog } from '../../src/loadCatalog';

const catalog = loadCatalog();
const parseLine = (line: string) => parseIngredientLine(line, { catalog, language: 'en' });

test.each([
  ['2 cups white rice, rinsed', 'rice-dry', 370],
  ['2 cups day-old rice', 'rice-boiled', 316],
  ['2 cups chicken, cooked and shredded', 'chicken-cooked', 280],
  ['1 lb chicken tenders', 'chicken-breast-raw', 454],
  ['1 pound hamburger', 'ground-beef-raw', 454],
  ['400 g hokkien noodles', 'fresh-egg-noodles', 400],
  ['1 can cream of chicken soup', 'condensed-chicken-soup', 298],
  ['1 (3 oz) box lime gelatin', 'jelly-powder', 85],
  ['300 g Quorn mince', 'mycoprotein-mince', 300],
  ['100 g currants', 'dried-currants', 100],
  ['1 cup half & half', 'cream-10', 242],
  ['Соевый фарш — 300 г', 'plant-based-mince', 300],
  ['Курица (филе) — 500 г', 'chicken-breast-raw', 500],
  ['Свинина (ребра) — 1 кг', 'pork-ribs-raw', 1000],
])('"%s" means %s of %d g', (line, foodId, grams) => {
  expect(parseLine(line)).toMatchObject({ food: { id: foodId }, grams });
});

test.each([
  ['30 g peanut, canola or olive oil', 'peanut-oil'],
  ['1 cup whole milk or unsweetened coconut milk', 'milk'],
  ['1 tbsp fresh thyme or 1 tsp dried', 'thyme'],
  ['1 cup canned black beans in spicy sauce', 'black-beans-boiled'],
  ['Optional: 1 chopped onion', 'onion'],
])('the ingredient of "%s" is %s', (line, foodId) => {
  expect(parseLine(line).food?.id).toBe(foodId);
});

test.each([
  ['1 leg of lamb', 1600],
  ['1 whole turkey', 4000],
  ['4 duck legs', 600],
  ['1 free-range chicken', 1200],
  ['4 goose necks', 600],
  ['12 chicken drumettes', 360],
  ['4 lamb chops', 380],
  ['1 head celery', 450],
  ['листья салата — 6 шт.', 60],
  ['1 cup mashed banana', 225],
  ['4 salmon fillets (150 g)', 600],
  ['4 salmon fillets (600 g)', 600],
  ['1 cup plain or bread flour (150 g)', 150],
  ['1 cup butter or 200 g margarine', 227],
  ['1 can (400 ml) chickpeas, drained', 154],
])('"%s" weighs %d g', (line, expectedGrams) => {
  expect(parseLine(line).grams).toBe(expectedGrams);
});

test.each([
  ['2 cups rice, cooked', true],
  ['500 g duck sausage', true],
  ['2 tbsp sugar-free marmalade', true],
  ['Овсяные сливки — 200 мл', true],
  ['1 flank steak', true],
  ['30 cabbages', true],
  ['4 burger buns', false],
  ['8 (6-inch) flour tortillas', false],
  ['1 fat red chilli', false],
])('the food or mass of "%s" is a guess: %s', (line, expected) => {
  const { confidence, isMassEstimated } = parseLine(line);
  expect(confidence === 'low' || isMassEstimated).toBe(expected);
});
