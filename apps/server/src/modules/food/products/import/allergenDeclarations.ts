import {
  ALLERGENS,
  type Allergen,
  type AllergenDeclaration,
} from '@tarelka/core/food/products/allergens';

/** Each matches the Open Food Facts tag of the allergen and its English ingredient names. */
const ALLERGEN_PATTERNS: Record<Allergen, RegExp> = {
  peanuts: /\b(peanut|groundnut)s?\b/,
  treeNuts:
    /\b(nut|almond|cashew|walnut|pecan|hazelnut|filbert|pistachio|macadamia|marzipan|praline)s?\b/,
  milk: /\b((butter)?milk(fat)?|dairy|cream|butter(fat)?|cheeses?|whey|casein(ates?)?|lactose|yogh?urt|ghee)\b/,
  egg: /\b(eggs?|albumen)\b/,
  gluten:
    /\b(gluten|wheat|barley|rye|spelt|semolina|durum|farina|triticale|malt|couscous|bulgur)\b/,
  soy: /\b(soya?|soybeans?|soymilk|tofu|edamame|miso|tempeh)\b/,
  fish: /\b((cat|white|sword)?fish|anchov(y|ies)|salmon|tuna|cod|pollock|sardines?|herring|tilapia|mackerel|trout|haddock|bonito|flounder|halibut)\b/,
  shellfish:
    /\b(shellfish|crustacean|mollus[ck]|shrimp|prawn|crab(meat)?|lobster|cra[wy]fish|clam|oyster|mussel|scallop|squid|octopus)s?\b/,
  sesame: /\b(sesame|tahini)\b/,
  mustard: /\bmustard\b/,
  celery: /\b(celery|celeriac)\b/,
  lupin: /\blupin[ei]?s?\b/,
  sulfites: /sul(f|ph)(ites?|iting|ur dioxide)\b/,
};

/** Words that look like an allergen but are none, as in "cocoa butter" and "gluten-free". */
const NON_ALLERGEN_PATTERN =
  /(?<=\b(?:cocoa|cacao|shea|\w*nut|almond|cashew|seed|sunflower|apple|oat|rice|soy) )(?:butter|milk|cream)\b|\bcream of (?:tartar|coconut)|\bbutter (?:beans?|lettuce)|\boyster mushroom|\b\w+[ -]free\b(?![ -]range)|\bnon-? ?dairy/g;
const TRACE_STATEMENT_PATTERN =
  /\b(?:may (?:also )?contain(?! (?:one or more|\d|less))|traces? (?:amounts )?of|in a (?:facility|plant)|on (?:shared |the same )?equipment)[^.)]*/g;

function findAllergens(text: string): Allergen[] {
  return text ? ALLERGENS.filter((allergen) => ALLERGEN_PATTERNS[allergen].test(text)) : [];
}

/** Reads two lists of English names or Open Food Facts tags. */
export function parseAllergenLists(allergenText: string, traceText: string): AllergenDeclaration {
  const [allergens = [], traces = []] = [allergenText, traceText].map((text) =>
    findAllergens(text.toLowerCase().replace(NON_ALLERGEN_PATTERN, '')),
  );
  return { allergens, traces: traces.filter((allergen) => !allergens.includes(allergen)) };
}

/** Finds the allergens in an English ingredient list, which is all that USDA publishes. */
export function parseIngredientAllergens(ingredients: string): AllergenDeclaration {
  const text = ingredients.toLowerCase();
  return parseAllergenLists(
    text.replace(TRACE_STATEMENT_PATTERN, ''),
    text.match(TRACE_STATEMENT_PATTERN)?.join() ?? '',
  );
}
