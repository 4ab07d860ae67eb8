import type { Aisle } from '../../food/catalog/catalogTypes';

interface RefuseRule {
  aisle: Aisle;
  pattern: RegExp;
  percent: number;
}

const STATED_MASS =
  /[\d¼-¾⅐-⅞][ -]?(k?g|grams?|kilo[a-z]*|oz|ounces?|lbs?|pounds?|к?гр?|грамм[а-я]*|кило[а-я]*)(?![a-zа-я])/;
const TRIMMED_FORM =
  /boneless|boned|fill?ets?\b|\bmeat\b|ground|mince|shredded|diced|\bshelled|shucked|\bpeeled|canned|\b(can|tin|jar)s?\b|hearts|smoked (mussel|oyster)|без кост|филе|фарш|мякот|мясо [мк]|(?<!не)очищен|консерв/;

/**
 * The first matching rule applies. Percentages are the refuse of the SR28 food whose NDB number
 * follows. SR28 gives none for molluscs, crab and lobster, which have typical kitchen yields.
 */
const REFUSE_RULES: readonly RefuseRule[] = [
  { aisle: 'meat', pattern: /\bwing|крыл/, percent: 38 }, // 05100
  { aisle: 'meat', pattern: /drumstick|голен/, percent: 33 }, // 05066
  { aisle: 'meat', pattern: /shank|oxtail|hock|голяшк|рульк|хвост/, percent: 34 }, // 13227
  { aisle: 'meat', pattern: /short ?ribs|rack of lamb/, percent: 27 }, // 13147, 17029
  { aisle: 'meat', pattern: /ribs\b|р[её]б[её]?р/, percent: 30 }, // 10088
  { aisle: 'meat', pattern: /^(?!.*thigh)(?=.*(breast|грудк)).*(bone|на кост)/, percent: 20 }, // 05057
  { aisle: 'meat', pattern: /(chicken|duck|turkey) legs?|окороч|б[её]д[её]?р/, percent: 27 }, // 05075
  { aisle: 'meat', pattern: /^(?=.*thigh).*bone/, percent: 27 }, // 05075
  { aisle: 'meat', pattern: /whole duck(?! breast)|утк[аи]/, percent: 28 }, // 05139
  { aisle: 'meat', pattern: /whole goose|гус[ья]/, percent: 19 }, // 05146
  { aisle: 'meat', pattern: /whole turkey(?! breast)|тушка индейки/, percent: 29 }, // 05165
  {
    aisle: 'meat',
    pattern:
      /(whole|roasting|fryer) chicken(?! breast)|^(1|one) (\(.*\) )?chicken(?! [a-z])|chicken.*bone|bone.*chicken|тушк|целая кур|кур[а-я]+ целая/,
    percent: 32,
  }, // 05006
  { aisle: 'meat', pattern: /bone[ -]in|on the bone|на кост|с кост/, percent: 25 }, // 10036, 10070
  { aisle: 'seafood', pattern: /mussel|миди.*(раковин|ракуш|створк)/, percent: 65 },
  { aisle: 'seafood', pattern: /clams|oysters|cockles|устриц|вонголе/, percent: 82 },
  {
    aisle: 'seafood',
    pattern: /(whole|live) (crab|lobster|crawfish)|рак(и|ов)(?!ин)/,
    percent: 75,
  },
  { aisle: 'seafood', pattern: /crab (legs|claws)|lobster tails?|клешн/, percent: 45 },
  {
    aisle: 'seafood',
    pattern: /shells?[ -]on|in (the |their )?shell|unpeeled|панцир|неочищ/,
    percent: 13,
  }, // 15270
  {
    aisle: 'seafood',
    pattern: /^(?!.*(squid|shrimp|prawn|octopus|кальмар)).*(whole|цел(ая|ый|иком))/,
    percent: 53,
  }, // 15274
  { aisle: 'produce', pattern: /artichokes?\b(?<!jerusalem artichokes?)|артишок/, percent: 60 }, // 11007
  { aisle: 'snacks', pattern: /in[ -](the |their )?shell|unshelled|в скорлупе/, percent: 47 }, // 12151
];

/** Returns the inedible share of the mass that `line` states. Masses per piece already exclude it. */
export function findRefuseShare(line: string, aisle: Aisle | undefined): number {
  // An alternative, as in "chicken breast (or drumsticks)", is not what was matched.
  const [text = ''] = line.toLowerCase().split(/\(or |, or |\(или /);
  if (!STATED_MASS.test(text) || TRIMMED_FORM.test(text)) return 0;
  const rule = REFUSE_RULES.find((item) => item.aisle === aisle && item.pattern.test(text));
  return (rule?.percent ?? 0) / 100;
}
