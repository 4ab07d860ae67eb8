import type { UnitKey } from '../foods/amount';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '../nutrition/conversions';
import { createTermLookup } from './text/terms';

export interface UnitDefinition {
  /** `mass` and `volume` units are exact. The others depend on the food. */
  kind: 'mass' | 'volume' | 'household' | 'container' | 'count';
  words: string;
  /** The food's own units that express this unit, in order of preference. */
  foodKeys: readonly UnitKey[];
  /** Without such a unit, one of these applies; without them, the food's default portion. */
  milliliters?: number;
  grams?: number;
}

function defineMass(words: string, grams: number, key: 'g' | 'oz' = 'g'): UnitDefinition {
  return { kind: 'mass', words, grams, foodKeys: [key] };
}

function defineVolume(words: string, milliliters: number, key: UnitKey = 'ml'): UnitDefinition {
  return { kind: 'volume', words, milliliters, foodKeys: [key] };
}

function defineHousehold(
  words: string,
  milliliters: number,
  ...foodKeys: UnitKey[]
): UnitDefinition {
  return { kind: 'household', words, milliliters, foodKeys };
}

function defineContainer(words: string, ...foodKeys: UnitKey[]): UnitDefinition {
  return { kind: 'container', words, foodKeys };
}

function defineCount(
  words: string,
  grams: number | undefined,
  ...foodKeys: UnitKey[]
): UnitDefinition {
  return { kind: 'count', words, grams, foodKeys };
}

export const MEASURE_UNITS = {
  mg: defineMass('mg milligram мг', 0.001),
  g: defineMass('g gr gm gms grm gram gramme г гр грамм грам граммов', 1),
  kg: defineMass('kg kgs kilo kilos kilogram кг кило килограмм', 1000),
  oz: defineMass('oz ozs ounce унция', GRAMS_PER_OUNCE, 'oz'),
  lb: defineMass('lb lbs pound фунт', 16 * GRAMS_PER_OUNCE, 'oz'),

  ml: defineVolume('ml mls cc milliliter millilitre мл миллилитр', 1),
  cl: defineVolume('cl centiliter centilitre', 10),
  dl: defineVolume('dl deciliter decilitre', 100),
  l: defineVolume('l lt ltr liter litre л литр', 1000),
  flOz: defineVolume('floz', MILLILITERS_PER_FLUID_OUNCE, 'flOz'),
  pint: defineVolume('pt pint пинта', 16 * MILLILITERS_PER_FLUID_OUNCE, 'flOz'),
  imperialPint: defineVolume('imperialpint', 568),
  tall: defineVolume('tall', 355),
  tallboy: defineVolume('tallboy', 473),
  grande: defineVolume('grande гранде', 473),
  venti: defineVolume('venti венти', 591),
  magnum: defineVolume('полторашка', 1500),
  quart: defineVolume('qt qts quart', 32 * MILLILITERS_PER_FLUID_OUNCE, 'flOz'),
  gallon: defineVolume('gal gallon', 128 * MILLILITERS_PER_FLUID_OUNCE, 'flOz'),

  cup: defineHousehold('c cup cupful чашка чашек чашечка', 240, 'cup'),
  glass: defineHousehold(
    'glass glasses ст стак стакан стакана стаканов стаканчик бокал бокала бокальчик фужер',
    250,
    'glass',
  ),
  mug: defineHousehold('mug кружка кружек кружечка', 300, 'mug'),
  tbsp: defineHousehold(
    'tbsp tbsps tbs tbl tbls tblsp tb tablespoon tablespoonful стл',
    15,
    'tbsp',
  ),
  tsp: defineHousehold('t tsp tsps teasp teaspoon teaspoonful чл ложечка ложечек', 5, 'tsp'),
  dessertspoon: defineHousehold('dsp dessertspoon', 10),
  spoon: defineHousehold('spoon spoonful ложка ложек', 15, 'tbsp'),
  shot: defineHousehold('shot jigger рюмка рюмок стопка стопок шот', 44, 'shot'),
  ladle: defineHousehold('ladle ladleful половник поварешка', 150),
  dollop: defineHousehold('dollop', 30),
  splash: defineHousehold('splash glug', 15),
  drizzle: defineHousehold('drizzle squeeze squirt smear dab pump', 7),
  sprinkle: defineHousehold('sprinkle sprinkling dusting', 5),
  sip: defineHousehold('sip gulp глоток глотка', 20),
  dash: defineHousehold('dash', 0.6),
  drop: defineHousehold('drop капля капель капелька', 0.05),

  can: defineContainer('can tin банка банок баночка бан', 'can', 'package'),
  jar: defineContainer('jar', 'can', 'package'),
  bottle: defineContainer('bottle бутылка бутылок бутылочка бут', 'bottle'),
  package: defineContainer(
    'package pack packet pkg pkt пачка пачек упаковка упаковок уп упак пакет',
    'package',
  ),
  bag: defineContainer('bag pouch', 'package'),
  box: defineContainer('box carton коробка коробочка', 'package'),
  tub: defineContainer('tub container pot контейнер', 'package'),
  block: defineContainer('block брикет', 'package', 'bar'),

  piece: defineCount(
    'piece pc pcs count ct ea item шт штука штук штучка штучек',
    undefined,
    'piece',
    'slice',
    'medium',
    'fillet',
    'bar',
  ),
  serving: defineCount('serving portion helping order порция порц', undefined, 'serving'),
  bowl: defineCount('bowl bowlful миска мисок мисочка пиала', undefined, 'bowl', 'plate'),
  plate: defineCount('plate plateful тарелка тарелок тарелочка', undefined, 'plate', 'bowl'),
  bar: defineCount('bar плитка плиток', undefined, 'bar', 'piece'),
  slice: defineCount(
    'slice sl rasher ломтик ломоть ломтя кус кусок куска кусочек кусочка слайс кружочек кружочка',
    30,
    'slice',
    'piece',
    'fillet',
  ),
  strip: defineCount('strip полоска полосок', 15, 'slice'),
  wedge: defineCount('wedge segment долька долек', 15, 'clove', 'slice'),
  link: defineCount('link', 45, 'piece'),
  scoop: defineCount('scoop шарик скуп', 60, 'scoop'),
  handful: defineCount('handful горсть горстка горсточка жменя', 30, 'handful'),
  pinch: defineCount('pinch щепотка щепоток щепоть щеп', 0.4, 'pinch'),
  clove: defineCount('clove зубчик зубок зубка зуб зубч', 3, 'clove'),
  bunch: defineCount('bunch пучок пучка пуч гроздь', 60, 'bunch'),
  sprig: defineCount('sprig веточка веточек ветка', 1, 'sprig'),
  head: defineCount(
    'head головка головок кочан кочана вилок',
    undefined,
    'head',
    'piece',
    'medium',
  ),
  bulb: defineCount('bulb', undefined, 'head', 'piece', 'medium'),
  stalk: defineCount('stalk стебель стебля', 40, 'stalk', 'piece'),
  rib: defineCount('rib', 40, 'stalk', 'piece'),
  stick: defineCount('stick палочка палочек', 20, 'stalk', 'piece', 'bar'),
  ear: defineCount('ear початок початка', 100, 'piece', 'medium'),
  leaf: defineCount('leaf leaves лист листа листьев листик листочек', 2, 'leaf', 'piece'),
  sheet: defineCount('sheet пласт пластина', 20, 'piece', 'leaf'),
  loaf: defineCount('loaf loaves буханка', 500),
  sleeve: defineCount('sleeve', 100),
  skewer: defineCount('шампур', 200),
  rack: defineCount('rack', 420),
  envelope: defineCount('envelope', 7, 'package'),
  sachet: defineCount('sachet пакетик пак', 10, 'package'),
  knob: defineCount('knob', 15),
  chunk: defineCount('chunk floret spear', 15, 'piece'),
  pat: defineCount('pat', 5),
  cube: defineCount('cube кубик', 10, 'piece'),
  square: defineCount('square квадратик', 12, 'piece'),
  bite: defineCount('bite mouthful forkful укус', 15),
} satisfies Record<string, UnitDefinition>;

export type MeasureUnit = keyof typeof MEASURE_UNITS;

export const findMeasureUnit = createTermLookup(
  Object.fromEntries(
    Object.entries(MEASURE_UNITS).map(([unit, { words }]) => [unit, words]),
  ) as Record<MeasureUnit, string>,
);

export function getUnitKind(unit: MeasureUnit | null): UnitDefinition['kind'] {
  return unit ? MEASURE_UNITS[unit].kind : 'count';
}

export function isExactUnit(unit: MeasureUnit | null): boolean {
  return ['mass', 'volume'].includes(getUnitKind(unit));
}

export const findPortionSize = createTermLookup({
  mini: 'mini miniature tiny мини крошечный',
  small: 'small smallish kid child sm маленький небольшой мелкий',
  medium: 'medium med средний',
  large: 'large lg big huge jumbo giant большой крупный огромный',
});
export type PortionSize = NonNullable<ReturnType<typeof findPortionSize>>;
