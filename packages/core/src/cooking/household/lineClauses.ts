import type { FoodGroup } from '../../food/catalog/catalogTypes';
import { hasLetter, normalizeText } from '../../platform/common/text';

/** A word of an ingredient line that declares something absent. */
export interface AbsenceClaim {
  pattern: RegExp;
  groups: readonly FoodGroup[];
  /** Matches the typed terms that the claim satisfies although their group is present. */
  termPattern?: RegExp;
  /** True when the claim names what the product is made of, as "oat milk" does. */
  namesBase?: boolean;
}

/** One alternative or part of an ingredient line, without the words of its claims. */
export interface LineClause {
  text: string;
  claims: AbsenceClaim[];
}

const MEAT_GROUPS: readonly FoodGroup[] = ['meat', 'pork', 'beef', 'poultry'];
export const FLESH_GROUPS: readonly FoodGroup[] = [...MEAT_GROUPS, 'fish', 'shellfish'];

const GRAIN_BASES = 'oat|soya?|rice|hemp|plant';
const NUT_BASES = 'almond|cashew|macadamia|hazelnut|walnut|pecan|pistachio|nut';
const CREAM_TYPES = 'sour|whipping|whipped|heavy|double|single|cooking';

/** Matches an animal product that ends a name and follows its plant base: "milk" in "oat milk". */
function createSubstitutePattern(pairs: readonly [bases: string, products: string][]): RegExp {
  return new RegExp(
    pairs
      .map(([bases, products]) => `(?<=(?:^|[^a-z])(?:${bases})[- ])(?:${products})(?![- ]?[a-z])`)
      .join('|'),
  );
}

const ABSENCE_CLAIMS: readonly AbsenceClaim[] = [
  {
    pattern:
      /\bvegan\b|plant[- ]based|\b(?:violife|daiya|alpro|oatly|miyoko\S*|earth balance|nemoloko|just(?= egg\b(?! [wy])))|немолоко|\bplant(?= butter)|веганск\S*|постн\S*(?= (?:майонез|тест))|(?<=(?:майонез|тест)\S* )постн\S*|растительн\S*(?= (?:молок|сыр|фарш|йогурт|мяс))|(?<=(?:молок|сыр|фарш|йогурт)\S* )растительн\S*/,
    groups: [...FLESH_GROUPS, 'milk', 'egg', 'honey'],
  },
  { pattern: /\bvegetarian\b|вегетарианск\S*/, groups: FLESH_GROUPS },
  {
    pattern:
      /\bmeatless\b|meat[- ]?free|\bquorn\b|\b(?:beyond|impossible)(?= (?:meat|beef|burger|sausage))|без мяса/,
    groups: MEAT_GROUPS,
  },
  // A non-dairy creamer or topping usually has caseinate.
  {
    pattern:
      /(?:dairy|milk)[- ]?free|non[- ]?dairy(?! (?:coffee )?creamer| whipped topping)|безмолочн\S*|без молока/,
    groups: ['milk'],
  },
  {
    pattern: createSubstitutePattern([
      [`${GRAIN_BASES}|${NUT_BASES}|coconut|pea|flax|quinoa`, 'milk'],
      [`${GRAIN_BASES}|cashew|almond|macadamia`, 'cream cheese|cheese'],
      [`${GRAIN_BASES}|cashew`, `(?:(?:${CREAM_TYPES}) )?cream(?:er)?|yogh?urt|kefir`],
      ['coconut', `(?:${CREAM_TYPES}) cream|creamer|kefir`],
      [`${NUT_BASES}|coconut|seed|soy`, 'butter'],
      ['(?:овсян|соев)\\S*', '(?:молок|слив[ко]|сметан|йогурт)\\S*'],
      ['(?:фундучн|орехов|конопл|кедров|гречнев)\\S*', 'молок\\S*'],
    ]),
    groups: ['milk'],
    namesBase: true,
  },
  {
    pattern: createSubstitutePattern([
      [
        'soya?|tofu|tempeh|seitan|veggie|vegetable|jackfruit|lentil',
        '(?:mince|bacon|chorizo|sausage|steak|burger|meatball|meat|ham|nugget|hot dog)s?',
      ],
      ['(?:соев|чечевичн|нутов)\\S*', '(?:фарш|сосис|колбас|котлет|гуляш)\\S*'],
    ]),
    groups: MEAT_GROUPS,
    namesBase: true,
  },
  {
    pattern: /gluten[- ]?free|\bgf\b|(?:100 ?%|pure)(?= buckwheat)|безглютен\S*|без глютена/,
    groups: ['gluten'],
  },
  { pattern: /egg[- ]?free|\beggless\b|без яиц/, groups: ['egg'] },
  { pattern: /\b(?<!tree[- ])nut[- ]?free|без орехов/, groups: ['treeNuts', 'peanuts'] },
  { pattern: /tree[- ]nut[- ]?free/, groups: ['treeNuts'] },
  { pattern: /peanut[- ]?free|без арахиса/, groups: ['peanuts'] },
  { pattern: /soya?[- ]?free|без сои/, groups: ['soy'] },
  { pattern: /alcohol[- ]?free|non[- ]?alcoholic|безалкогольн\S*/, groups: ['alcohol'] },
  // Lactose-free milk has milk protein, and wheat-free bread may be rye.
  {
    pattern: /lactose[- ]?free|безлактоз\S*|без лактозы/,
    groups: [],
    termPattern: /lactose|лактоз/i,
  },
  { pattern: /wheat[- ]?free|без пшеницы/, groups: [], termPattern: /\bwheat|пшени/i },
];

/** Every claim contains one of these; the test spares most lines the patterns above. */
const CLAIM_HINT_PATTERN =
  /free|less|veg[aeg]|plant|non|gf|buckw|quorn|beyond|impossible|violife|daiya|alpro|oat|miyoko|earth|just|[- ](?:milk|ch|cr|yog|kef|but)|soy|tofu|tempeh|seitan|jackfruit|lentil|nemol|без|вег[ае]|растительн|соев|овсян|молок|постн|чечевичн|нутов/i;
/** Group 1 is a conjunction: the text after it is about another food. */
const BOUNDARY_PATTERN = /[\s,;()]+(or|and|with|plus|или|либо|и|с|со)\s|[,;()]|\s[-–—]\s/;
/** "Vegan if needed" leaves the choice to the cook, so it promises nothing. */
const CONDITION_PATTERN = /\b(if|for|optional\w*|preferably|ideally|not)\b|если|можно|по желанию/;

function readClause(text: string): LineClause {
  const claims = ABSENCE_CLAIMS.filter(({ pattern }) => pattern.test(text));
  const rest = claims.reduce((remainder, { pattern }) => remainder.replace(pattern, ' '), text);
  const isConditional = CONDITION_PATTERN.test(text.replace(/\bfor (\w+ing|the|garnish)\b/, ''));
  return { text: rest, claims: isConditional ? [] : claims };
}

/**
 * Divides `line` so that a claim covers only its own food: "vegan spread or butter" still has
 * butter. A note that is only a claim joins the clause before it. Returns null without any claim.
 */
export function splitClaimedLine(line: string): LineClause[] | null {
  if (!CLAIM_HINT_PATTERN.test(line)) return null;
  const text = normalizeText(line).replace(/\s+/g, ' ');
  if (!ABSENCE_CLAIMS.some(({ pattern }) => pattern.test(text))) return null;
  const parts = text.replace(/\/(?!\d)/g, ' or ').split(BOUNDARY_PATTERN);
  const clauses: LineClause[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const clause = readClause(parts[index] ?? '');
    const previous = clauses.at(-1);
    const isNote = !parts[index - 1] && !hasLetter(clause.text.replace(/certified/, ''));
    if (previous && isNote) previous.claims.push(...clause.claims);
    else clauses.push(clause);
  }
  return clauses;
}
