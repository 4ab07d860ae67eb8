import { expect, test } from 'vitest';
import { computeMealTotals } from '../src/mealTotals';
import { parseText, testSummaries } from './parsing/mealSummaries';

type ServingCase = [text: string, minKcal: number, maxKcal: number];

function testServings(title: string, cases: ServingCase[]): void {
  test.each(cases)(`${title}: "%s" has %i-%i kcal`, (text, minKcal, maxKcal) => {
    const { kcal, needsReview } = computeMealTotals(parseText(text));
    expect(kcal).toBeGreaterThanOrEqual(minKcal);
    expect(kcal).toBeLessThanOrEqual(maxKcal);
    expect(needsReview).toBe(false);
  });
}

testServings('a bare name is one serving as it is usually sold or cooked', [
  ['pad thai', 650, 900],
  ['pad see ew', 600, 900],
  ['chicken lo mein', 500, 750],
  ['chicken biryani', 500, 750],
  ['chicken korma', 500, 750],
  ['dal', 220, 340],
  ['spag bol', 480, 700],
  ['chicken alfredo', 620, 900],
  ['cottage pie', 420, 600],
  ['reuben', 620, 850],
  ['pastrami sandwich', 500, 750],
  ['cobb salad', 520, 800],
  ['poke bowl', 520, 750],
  ['bowl of pozole', 300, 500],
  ['smoothie', 200, 350],
  ['pilau rice', 280, 420],
]);

testServings('a singular name of a dish that is served in pieces is the whole order', [
  ['philadelphia roll', 350, 550],
  ['a rainbow roll', 350, 550],
  ['ролл филадельфия', 350, 550],
  ['chicken satay', 240, 400],
  ['karaage', 350, 550],
  ['manicotti', 350, 550],
  ['pani puri', 180, 320],
]);

testServings('a counted piece is one piece', [
  ['2 nigiri', 80, 140],
  ['филадельфия 4 шт', 180, 270],
  ['1 onion bhaji', 80, 150],
]);

testSummaries('a dish is not read as its parts or as a plainer dish', [
  ['falafel bowl', 'falafel-bowl'],
  ['halloumi wrap', 'halloumi-wrap'],
  ['lentil salad', 'lentil-salad'],
  ['cauliflower fried rice', 'cauliflower-fried-rice'],
  ['pita pizza', 'pita-pizza'],
  ['cream of broccoli soup', 'broccoli-cheddar-soup'],
  ['salt and pepper shrimp', 'salt-and-pepper-shrimp'],
  ['jacket potato with chilli', 'jacket-potato-with-chilli'],
  ['taro milk tea', 'taro-milk-tea'],
  ['chicken cutlet', 'chicken-milanese'],
  ['fish pie', 'fishermans-pie'],
  ['doner kebab', 'doner-kebab'],
  ['home fries', 'home-fries'],
  ['seafood platter', 'fried-seafood-platter'],
]);

testSummaries('a longer dish name does not capture a plain food', [
  ['lamb gyro', 'gyro'],
  ['beef bulgogi', 'bulgogi'],
  ['salmon and rice', 'salmon-cooked, rice-boiled'],
  ['dinner: fried chicken', 'fried-chicken'],
  ['dinner: turkey', 'turkey-cooked'],
  ['a bowl of yogurt', 'yogurt 1 bowl'],
  ['pork chop and rice', 'pork-chop, rice-boiled'],
  ['donut and apple cider', 'doughnut, apple-juice'],
]);

testServings('a regional dish is not read as its plain ingredients', [
  ['red beans and rice', 420, 620],
  ['oxtails and rice', 650, 950],
  ['buttered roll', 240, 340],
  ['square sausage roll', 330, 450],
  ['boiled egg and soldiers', 160, 240],
  ['burrata with tomatoes', 300, 450],
  ['masala chai', 70, 130],
  ['chicken parm hoagie', 800, 1100],
]);

testServings('a count refers to the part of the dish that people count', [
  ['2 pieces of quesadilla', 230, 350],
  ['3 pieces of chicken katsu', 180, 280],
  ['chicken pakora 5 bits', 300, 450],
  ['bangers and mash 3 sausages', 600, 900],
  ['2 slices of beans on toast', 300, 430],
  ['5 pieces of buffalo cauliflower', 110, 190],
  ['5 pierogies', 300, 420],
  ['a scoop of mac and cheese', 180, 260],
]);

testSummaries('Caribbean food selects the sense of its side dish', [
  ['jerk chicken rice and peas', 'jerk-chicken, jamaican-rice-and-peas'],
  ['salmon, rice and peas', 'salmon-cooked, rice-boiled, green-peas'],
]);

test.each([
  ['chips and gravy', 'chips-and-gravy'],
  ['cheesy chips', 'cheesy-chips'],
  ['pie and mash', 'pie-and-mash'],
  ['jacket potato with beans', 'jacket-potato-with-beans'],
  ['sausage chips and beans', 'sausage-chips-and-beans'],
])('the British sense of a word does not split "%s"', (text, expectedId) => {
  expect(parseText(text, { region: 'GB' }).items.map(({ food }) => food.id)).toEqual([expectedId]);
});
