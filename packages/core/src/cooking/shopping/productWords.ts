import type { Aisle, CatalogFood } from '../../food/catalog/catalogTypes';
import { listStems } from '../household/foodNameIndex';

/** Words about size, preparation and serving, which leave the purchase the same. */
const INCIDENTAL_WORDS = `a an the of some few more extra additional about your any other favorite favourite
  small medium large big jumbo size sized fresh freshly ripe very good quality best organic free range
  plain regular pure natural homemade store bought warm hot cold cool chilled lukewarm boiling room
  temperature softened melted chopped diced sliced minced grated shredded crushed cracked cubed halved
  quartered torn crumbled beaten whisked sifted peeled unpeeled deveined seeded deseeded pitted cored
  hulled shelled trimmed rinsed drained washed packed squeezed toasted mashed cooked boiled leftover
  raw uncooked thawed juiced zested julienned snipped shaved finely coarsely roughly thinly thickly
  lightly loosely firmly well fine coarse heaping heaped level scant generous leaf sprig stalk rib
  clove head bulb bunch fillet filet slice wedge piece chunk floret half handful sm med lg smallish iced
  unbleached thin thick quantity grinding to from temp cage pre filtered tap blanched pastured
  grass fed sustainable approx approximately just top high little bit baby thumb knob inch cm runny
  крупный средний мелкий большой небольшой маленький свежий спелый обычный теплый горячий холодный
  охлажденный кипяченый комнатной температуры нарезанный тертый натертый измельченный рубленый
  очищенный растопленный размягченный мелко вареный отварной готовый сырой листья веточка стебель
  зубчик головка пучок филе ломтик долька кусок мякоть некрупный просеянный рафинированный
  нарубленный порезанный нашинкованный промытый фильтрованный питьевой ледяной хороший качественный`;

interface ProductQualifier {
  /** The same in every language. */
  key: string;
  /** Matches normalized text. */
  pattern: RegExp;
  /** False for a food that is the same product with or without the qualifier. */
  isDistinctive?: (food: CatalogFood) => boolean;
}

const createAislePredicate =
  (...aisles: Aisle[]) =>
  ({ aisle }: CatalogFood): boolean =>
    aisles.includes(aisle);

const isSpice = createAislePredicate('spices');
const isSoldOnBone = ({ name }: CatalogFood): boolean =>
  /whole|with skin|leg|drumstick|wing|ribs|chop|shank/i.test(name.en);

export const PRODUCT_QUALIFIERS: readonly ProductQualifier[] = [
  { key: 'glutenFree', pattern: /gluten[- ]?free|безглютен\S*|без глютена/ },
  { key: 'lactoseFree', pattern: /lactose[- ]?free|безлактоз\S*|без лактозы/ },
  { key: 'sugarFree', pattern: /sugar[- ]?free|без сахара/ },
  { key: 'lowSodium', pattern: /(low|lower|reduced|less)[- ](sodium|salt)/ },
  { key: 'plantBased', pattern: /vegan|plant[- ]based|dairy[- ]?free|non[- ]?dairy|веганск\S*/ },
  { key: 'fullFat', pattern: /full[- ]fat/, isDistinctive: createAislePredicate('dairy') },
  {
    key: 'canned',
    pattern: /\b(canned|tinned)\b|консерв\S*/,
    isDistinctive: createAislePredicate('produce', 'grains', 'meat', 'seafood'),
  },
  {
    key: 'frozen',
    pattern: /\bfrozen\b|замороженн\S*/,
    isDistinctive: createAislePredicate('produce', 'meat', 'seafood'),
  },
  {
    key: 'dried',
    pattern: /\b(dried|dry)\b|сушен\S*|сух[аиоу]\S*/,
    isDistinctive: createAislePredicate('produce', 'meat', 'seafood', 'dairy'),
  },
  { key: 'smoked', pattern: /\bsmoked\b|копчен\S*/ },
  {
    key: 'ground',
    pattern: /\bground\b|\S*молот[аоыу]\S*/,
    isDistinctive: (food) => !isSpice(food),
  },
  {
    key: 'unground',
    pattern: /\b(whole|seeds?|pods?|sticks?|peppercorns?)\b|горошком|семена|семян|палоч\S*/,
    isDistinctive: isSpice,
  },
  { key: 'boneless', pattern: /\bboneless\b|без кост\S*/, isDistinctive: isSoldOnBone },
  { key: 'skinless', pattern: /\bskinless\b|без кожи/, isDistinctive: isSoldOnBone },
];

let incidentalStems: Set<string> | undefined;

/** Lists the stems of `text` that identify a product. */
export function listProductStems(text: string): string[] {
  const excludedStems = (incidentalStems ??= new Set(listStems(INCIDENTAL_WORDS)));
  return listStems(text).filter((stem) => !excludedStems.has(stem));
}

/** Removes the outer words about size and preparation: "large ripe plantains" is "plantains". */
export function trimProductName(name: string): string {
  return name.replace(
    /^(?:(?:of|about|small|medium|large|big|fresh(?! or)|ripe|packed|chilled|cold|warm|chopped|diced|sliced|grated|melted|softened|(?:fine|rough|thin|coarse|fresh)ly),? )+| (?:mixed|dissolved|combined|diluted)$/gi,
    '',
  );
}
