import { expect, test } from 'vitest';
import { computeMealTotals } from '../src/mealTotals';
import { parseText } from './parsing/mealSummaries';

type EnergyCase = [text: string, minKcal: number, maxKcal: number];

function testEnergyRanges(title: string, cases: EnergyCase[]): void {
  test.each(cases)(`${title}: "%s" has %d-%d kcal and no review mark`, (text, minKcal, maxKcal) => {
    const { kcal, needsReview } = computeMealTotals(parseText(text, { language: 'ru' }));
    expect(kcal).toBeGreaterThanOrEqual(minKcal);
    expect(kcal).toBeLessThanOrEqual(maxKcal);
    expect(needsReview).toBe(false);
  });
}

testEnergyRanges('a filling is part of its dish', [
  ['гречка с фаршем', 280, 450],
  ['блины с семгой 2 шт', 320, 480],
  ['улитка с корицей', 260, 400],
  ['слойка с мясом', 300, 430],
  ['круассан с лососем', 330, 480],
  ['запеканка с курицей', 220, 400],
  ['2 бутерброда с селедкой', 240, 400],
  ['сочник с творогом', 280, 420],
  ['конфета с ликером', 50, 90],
  ['сок с мякотью', 100, 150],
  ['самса с картошкой', 230, 400],
  ['паста с ветчиной и грибами', 420, 700],
  ['пицца цезарь 2 куска', 350, 560],
  ['глазированный сырок со сгущенкой', 160, 230],
]);

testEnergyRanges('a variant is not its plain dish', [
  ['отбивная из курицы', 220, 350],
  ['ленивый хачапури', 300, 480],
  ['пп шаурма', 280, 420],
  ['плов с овощами', 280, 420],
  ['колбаса сыровяленая 50 г', 200, 270],
  ['двойной биг хит', 650, 760],
  ['воппер ролл', 480, 600],
]);

testEnergyRanges('a Russian wording selects its food or amount', [
  ['ролл с курицей 8 шт', 380, 600],
  ['торт сникерс кусок', 430, 620],
  ['грибной крем-суп с гренками', 170, 330],
  ['фреш грейпфрутовый 250', 80, 110],
  ['скумбрия х/к 100 г', 150, 260],
  ['коровка 2 конфеты', 80, 150],
  ['пакетик овсянки', 130, 170],
  ['сервелат 4 кружка', 110, 220],
  ['винограда веточка', 70, 170],
  ['жареная картошка полсковородки', 500, 900],
  ['чекушка водки', 520, 590],
]);

testEnergyRanges('a Russian product is not its American namesake', [
  ['творожный сыр 40 г', 85, 115],
  ['сырный соус', 75, 120],
  ['ржаной хлеб 100 г', 190, 225],
  ['плавленый сыр 50 г', 115, 155],
  ['моцарелла 125 г', 280, 340],
  ['корюшка жареная 5 шт', 200, 400],
  ['мармелад 50 г', 140, 170],
]);
