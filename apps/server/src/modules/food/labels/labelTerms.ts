import { isSameGlyph } from '../../platform/ocr/homoglyphs';

/** Wordings in lower case without spaces or accents, since the recognizer drops both. */
// prettier-ignore
const WORDINGS = {
  energy: 'energy calories энергетическая калорийность калории энергия energie brennwert energia energetico energetique energetyczna energi enerji',
  protein: 'protein белки белок белка белков eiweiss eiweib eiwitten bialko bilkoviny',
  fat: 'fat fats totalfat жиры жир жира жиров fett matieresgrasses lipides graisses grasas grassi lipidos gorduras vetten vet tluszcz fedt rasva tuky grasimi yag',
  carbs: 'carbohydrate totalcarbohydrate totalcarb carbs углеводы углеводов kohlenhydrate glucides hidratosdecarbono carbohidratos carboidrati koolhydraten weglowodany kolhydrat kulhydrat karbohydrat hiilihydraat sacharidy karbonhidrat',
  sugar: 'sugar totalsugars сахар сахара сахароза zucker sucres azucares zuccheri acucares suikers cukry sockerarter sukkerarter sokereita zaharuri seker',
  fiber: 'fiber fibre dietaryfiber волокна клетчатка ballaststoffe fibra vezels blonnik',
  polyols: 'polyols sugaralcohol полиолы',
  saturatedFat: 'saturated saturates satfat насыщенные gesattigte satures saturadas saturados saturi verzadigde nasycone mattat mttede mettede tyydyttyn nasycene doymus',
  salt: 'salt соль salz sel sal sale zout sol suola sul sare tuz',
  sodium: 'sodium натрий natrium sodio',
  cholesterol: 'cholesterol cholest холестерин',
  calcium: 'calcium кальций',
  iron: 'iron lron железо',
  potassium: 'potassium калий',
  fattyAcids: 'fattyacids жирныекислоты кислоты fettsauren acidesgras acidigrassi vetzuren kwasytluszczowe',
  other: 'trans transfat unsaturated monounsaturate polyunsaturate added addedsugars includes alcohol starch fromfat fatcal mufa pufa solidsnotfat gluten vitamin soluble lactose omega трансжиры ненасыщенные добавленный витамин крахмал жирность ungesattigte insatures',
  servingSize: 'servingsize servesize servsize portionsize размерпорции массапорции portionsgrosse',
  servingCount: 'servings servingsper servingper servingspercontainer servingpercontainer servingsperpack portions',
  perServing: 'perserving perserve serving perpack percontainer perbar perpot percan perbottle perslice perbiscuit portion porcion porzione porcao portie porcja порция порции порцию',
  netWeight: 'netwt netweight netquantity netqty netcontent poidsnet pesoneto нетто',
  qualifier: 'notmorethan notlessthan неболее неменее',
  negligible: 'negligible notasignificant',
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

/** Approximate substring search: lists the best occurrence that ends at each offset of `text`. */
function listOccurrences(wording: string, text: string, maxEditCount: number): Occurrence[] {
  const starts = new Int32Array(text.length + 1).map((_, end) => end);
  const editCounts = new Int32Array(text.length + 1);
  for (const character of wording) {
    let [diagonalStart, diagonalCount, minCount] = [0, Infinity, Infinity];
    for (let end = 0; end <= text.length; end++) {
      const upperStart = starts[end] ?? 0;
      const upperCount = editCounts[end] ?? 0;
      const insertionCount = end > 0 ? (editCounts[end - 1] ?? 0) + 1 : Infinity;
      const substitutionCount =
        diagonalCount + Number(!isSameGlyph(character, text.charAt(end - 1)));
      const editCount = Math.min(upperCount + 1, insertionCount, substitutionCount);
      if (editCount === substitutionCount) starts[end] = diagonalStart;
      else if (editCount === insertionCount) starts[end] = starts[end - 1] ?? 0;
      editCounts[end] = editCount;
      minCount = Math.min(minCount, editCount);
      diagonalStart = upperStart;
      diagonalCount = upperCount;
    }
    if (minCount > maxEditCount) return [];
  }
  return Array.from(editCounts, (editCount, end) => ({
    start: starts[end] ?? 0,
    end,
    editCount,
  })).filter(({ editCount }) => editCount <= maxEditCount);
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
    listOccurrences(wording, compactText, maxEditCount).flatMap(({ start, end, editCount }) => {
      // A trailing digit belongs to the value.
      if (/\d/.test(compactText.charAt(end - 1))) return [];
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
