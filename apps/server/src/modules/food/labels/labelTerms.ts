import { isSameGlyph } from '../../platform/ocr/homoglyphs';

/**
 * English, Russian, German, French, Spanish, Italian, Portuguese, Dutch and Polish wordings, in
 * lower case without spaces or accents, since the recognizer drops both.
 */
// prettier-ignore
const WORDINGS = {
  energy: 'energy calories энергетическая калорийность калории энергия energie brennwert energia energetico energetique energetyczna',
  protein: 'protein белки белок белка белков eiweiss eiweib eiwitten bialko',
  fat: 'fat fats totalfat жиры жир жира жиров fett matieresgrasses lipides graisses grasas grassi lipidos gorduras vetten vet tluszcz',
  carbs: 'carbohydrate totalcarbohydrate totalcarb carbs углеводы углеводов kohlenhydrate glucides hidratosdecarbono carbohidratos carboidrati koolhydraten weglowodany',
  sugar: 'sugar totalsugars сахар сахара сахароза zucker sucres azucares zuccheri acucares suikers cukry',
  fiber: 'fiber fibre dietaryfiber волокна клетчатка ballaststoffe fibra vezels blonnik',
  saturatedFat: 'saturated saturates satfat насыщенные gesattigte satures saturadas saturados saturi verzadigde nasycone',
  salt: 'salt соль salz sel sal sale zout sol',
  sodium: 'sodium натрий natrium sodio',
  cholesterol: 'cholesterol cholest холестерин',
  calcium: 'calcium кальций',
  iron: 'iron lron железо',
  potassium: 'potassium калий',
  fattyAcids: 'fattyacids жирныекислоты кислоты fettsauren acidesgras acidigrassi vetzuren kwasytluszczowe',
  other: 'trans transfat unsaturated monounsaturate polyunsaturate added addedsugars includes alcohol polyols starch fromfat fatcal vitamin soluble lactose omega трансжиры ненасыщенные добавленный витамин крахмал жирность ungesattigte insatures',
  servingSize: 'servingsize servesize servsize portionsize размерпорции массапорции portionsgrosse',
  servingCount: 'servings servingsper servingper servingspercontainer servingpercontainer servingsperpack portions',
  perServing: 'perserving perserve serving perpack percontainer perbar perpot percan perbottle perslice perbiscuit portion porcion porzione porcao portie porcja порция порции порцию',
  netWeight: 'netwt netweight netquantity нетто',
  reference: 'referenceintake averageadult basedon суточной',
};

export type Term = keyof typeof WORDINGS;

export interface TermMatch {
  term: Term;
  /** Offsets in the searched text. */
  start: number;
  end: number;
}

/** Shorter wordings must be whole words. */
const MIN_SUBSTRING_LENGTH = 5;
const PATTERNS = Object.entries(WORDINGS).flatMap(([term, wordings]) =>
  wordings
    .split(' ')
    .map((wording) => ({
      term: term as Term,
      wording,
      maxEditCount: wording.length < 6 ? 0 : Math.floor((wording.length - 1) / 4),
    })),
);

interface Occurrence {
  start: number;
  end: number;
  editCount: number;
}

/** Approximate substring search: returns the best occurrence that ends at each offset of `text`. */
function listOccurrences(wording: string, text: string): Occurrence[] {
  let row = Array.from({ length: text.length + 1 }, (_, end) => ({
    start: end,
    end,
    editCount: 0,
  }));
  for (const character of wording) {
    const nextRow: Occurrence[] = [];
    for (const { start, end, editCount } of row) {
      const best = { start, end, editCount: editCount + 1 };
      const steps = [
        [nextRow[end - 1], 1],
        [row[end - 1], isSameGlyph(character, text.charAt(end - 1)) ? 0 : 1],
      ] as const;
      for (const [previous, cost] of steps) {
        if (!previous || previous.editCount + cost > best.editCount) continue;
        best.start = previous.start;
        best.editCount = previous.editCount + cost;
      }
      nextRow.push(best);
    }
    row = nextRow;
  }
  return row;
}

function isWholeWord(text: string, { start, end }: TermMatch): boolean {
  // A letter may follow as a misread zero or unit, or as the second stroke of "ы".
  return (
    !/\p{L}{2}$/u.test(text.slice(0, start)) && /^[il]?o?[gг]?(?!\p{L})/iu.test(text.slice(end))
  );
}

/** Finds the nutrient names and headings in `text` despite misread letters, from left to right. */
export function findTerms(text: string): TermMatch[] {
  const characters = [...text.matchAll(/[\p{L}\d]/gu)];
  const compactText = characters
    .map(([character]) =>
      (/[à-ž]/i.test(character) ? character.normalize('NFD') : character).toLowerCase().charAt(0),
    )
    .join('');
  if (!/\p{L}{2}/u.test(compactText)) return [];
  const candidates = PATTERNS.flatMap(({ term, wording, maxEditCount }) =>
    listOccurrences(wording, compactText).flatMap(({ start, end, editCount }) => {
      // A trailing digit belongs to the value.
      if (editCount > maxEditCount || /\d/.test(compactText.charAt(end - 1))) return [];
      const match = {
        term,
        start: characters[start]?.index ?? 0,
        end: (characters[end - 1]?.index ?? 0) + 1,
      };
      if (wording.length < MIN_SUBSTRING_LENGTH && !isWholeWord(text, match)) return [];
      return { ...match, score: wording.length - 2.5 * editCount };
    }),
  );
  const matches: TermMatch[] = [];
  for (const { term, start, end } of candidates.sort(
    (first, second) => second.score - first.score,
  )) {
    if (matches.every((match) => match.end <= start || end <= match.start))
      matches.push({ term, start, end });
  }
  return matches.sort((first, second) => first.start - second.start);
}
