import { createTermPredicate } from '../text/terms';
import { joinWords } from '../text/tokens';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { hasWord } from './lineWords';

const isEquipmentTerm = createTermPredicate(`
  skewer toothpick parchment paper foil tinfoil twine cheesecloth muslin clingfilm film plastic
  liner case thermometer ramekin skillet springform wooden popsicle lollipop lolly piping ziploc mason charcoal
  plank
  шпажка шпажек шампур шампуров зубочистка зубочисток пергамент бумага фольга пленка марля нить нитка
  шпагат рукав формочка формочек`);
const isEquipmentQualifier = createTermPredicate(`
  bamboo metal wood steel aluminum aluminium kitchen butcher butchers baking wax waxed greaseproof
  cling wrap towel muffin cupcake candy cocktail cotton nonstick non duty heavy inch cm craft roll
  cedar cooking pan dish tray cake pie bundt x
  деревянный бамбуковый металлический алюминиевый пищевой пекарский пергаментный кулинарный бумажный
  силиконовый см`);

/** Supplies whose names consist of foods or units. */
const EQUIPMENT_PHRASE =
  /\b(kitchen|butcher'?s?|cotton) string|\b(oven|roasting|freezer) bags?$|\bwood (chips|chunks)|\bcanning jars?$|\bbanana leaves$|\bcorn husks$|\bbaking beans$|\bpie weights$|\b(cupcake|muffin) (wrappers|cups)$|\bcocktail sticks?$|(рукав|пакет)[а-я]* для запекания|палоч[а-я]+ для мороженого/;

/** True for "wooden skewers" and "parchment paper", but not for "chicken skewers" or "rice paper". */
export function isEquipmentName(nameWords: readonly Word[], lineWords: readonly Word[]): boolean {
  // A Russian name ends before its purpose: "рукав для запекания".
  const name = joinWords(hasWord(lineWords, /^для$/) ? lineWords : nameWords);
  if (EQUIPMENT_PHRASE.test(name)) return true;
  const lastText = nameWords.at(-1)?.text ?? '';
  const isConfection = /^(popsicle|lollipop|lolly)s?$/.test(lastText);
  const isBakeware = /^(pans?|dish|trays?)$/.test(lastText);
  return (
    !isConfection &&
    (isBakeware || nameWords.some(({ term }) => isEquipmentTerm(term))) &&
    nameWords
      .filter(isContentWord)
      .every(({ term }) => isEquipmentTerm(term) || isEquipmentQualifier(term))
  );
}
