import { inflectRussianPhrase, isAdjective, listObliqueForms } from './russianAgreement';

/** Singular and plural. A noun without a slash takes "s". */
const ENGLISH_NOUNS = `cup teaspoon tablespoon ounce pound gram liter litre pint quart clove can tin jar
  package packet bottle slice stick stalk sprig head handful piece sheet scoop fillet breast thigh
  drumstick chop steak sausage egg white yolk onion shallot scallion leek carrot beet pepper cucumber
  eggplant avocado mushroom apple pear banana orange lemon lime kiwi date tortilla pita bun
  cake sleeve envelope bulb rib parsnip turnip cube potato/potatoes tomato/tomatoes mango/mangoes radish/radishes peach/peaches bunch/bunches
  pinch/pinches dash/dashes glass/glasses leaf/leaves loaf/loaves chili/chilies chilli/chillies
  courgette aubergine apricot fig nectarine rasher wedge roll bagel
  block bag sachet knob drop ear box/boxes splash/splashes
  plum prune clementine grapefruit plantain artichoke jalapeno jalapeño chile capsicum gherkin pickle
  prawn scallop wing leg shank cutlet biscuit cracker cookie muffin baguette pod punnet tub carton
  crust ball meatball burger portion patty/patties anchovy/anchovies cherry/cherries strawberry/strawberries`;

/** The forms after 1, after 2 to 4 (also after a fraction) and after 5. */
const RUSSIAN_NOUNS = `стакан/стакана/стаканов чашка/чашки/чашек ложка/ложки/ложек
  щепотка/щепотки/щепоток зубчик/зубчика/зубчиков
  долька/дольки/долек ломтик/ломтика/ломтиков кусок/куска/кусков кусочек/кусочка/кусочков
  пучок/пучка/пучков веточка/веточки/веточек стебель/стебля/стеблей головка/головки/головок
  кочан/кочана/кочанов лист/листа/листов банка/банки/банок пачка/пачки/пачек
  упаковка/упаковки/упаковок пакетик/пакетика/пакетиков горсть/горсти/горстей штука/штуки/штук
  литр/литра/литров грамм/грамма/граммов яйцо/яйца/яиц желток/желтка/желтков белок/белка/белков
  луковица/луковицы/луковиц морковка/морковки/морковок морковь/моркови/морковок
  картофелина/картофелины/картофелин помидор/помидора/помидоров огурец/огурца/огурцов
  перец/перца/перцев кабачок/кабачка/кабачков баклажан/баклажана/баклажанов яблоко/яблока/яблок
  груша/груши/груш банан/банана/бананов лимон/лимона/лимонов апельсин/апельсина/апельсинов
  свёкла/свёклы/свёкол свекла/свеклы/свёкол тыква/тыквы/тыкв редька/редьки/редек репа/репы/реп
  картошка/картошки/картошек томат/томата/томатов гриб/гриба/грибов перчик/перчика/перчиков
  шампиньон/шампиньона/шампиньонов корень/корня/корней стручок/стручка/стручков
  горошина/горошины/горошин палочка/палочки/палочек капля/капли/капель кубик/кубика/кубиков
  лайм/лайма/лаймов мандарин/мандарина/мандаринов персик/персика/персиков слива/сливы/слив
  абрикос/абрикоса/абрикосов гранат/граната/гранатов финик/финика/фиников курица/курицы/куриц
  грудка/грудки/грудок ножка/ножки/ножек голень/голени/голеней бедро/бедра/бёдер тушка/тушки/тушек
  окорочок/окорочка/окорочков крылышко/крылышка/крылышек стейк/стейка/стейков
  сосиска/сосиски/сосисок колбаска/колбаски/колбасок сырок/сырка/сырков лаваш/лаваша/лавашей
  булочка/булочки/булочек лепёшка/лепёшки/лепёшек батон/батона/батонов пласт/пласта/пластов
  плитка/плитки/плиток бутылка/бутылки/бутылок килограмм/килограмма/килограммов
  баночка/баночки/баночек пакет/пакета/пакетов клубень/клубня/клубней бутон/бутона/бутонов
  листик/листика/листиков ложечка/ложечки/ложечек стаканчик/стаканчика/стаканчиков
  початок/початка/початков рюмка/рюмки/рюмок кружка/кружки/кружек шарик/шарика/шариков
  коробка/коробки/коробок брикет/брикета/брикетов ветка/ветки/веток огурчик/огурчика/огурчиков
  котлета/котлеты/котлет сырник/сырника/сырников тефтеля/тефтели/тефтелей`;

const MAX_ENGLISH_WORD_COUNT = 4;
/** After one of these the quantity no longer counts the noun: "2 tbsp pepper", "1 slice of lemon". */
const ENGLISH_PHRASE_END = /^(of|or|and|for|to|in|with|g|kg|ml|l|oz|lbs?|c|t|tbsps?|tbs|tsps?)$/i;
/** A count noun before one of these is its modifier: "egg whites", "lemon wedges". */
const ENGLISH_HEAD_NOUN = /^(whites?|wedges?|halves|half|rings?|cubes?|zest|juice)$/i;
const ENGLISH_PART_NOUN = /^(yolks?|slices?|leaf|leaves|sticks?|fillets?|pods?)$/i;

function indexForms(nouns: string): Map<string, string[]> {
  return new Map(
    nouns.split(/\s+/).flatMap((entry) => {
      const forms = entry.includes('/') ? entry.split('/') : [entry, `${entry}s`];
      return forms.map((form) => [form, forms] as const);
    }),
  );
}

const englishForms = indexForms(ENGLISH_NOUNS);
/** A feminine noun gains its accusative as a fourth form, as in "добавьте 1 луковицу". */
const russianForms = indexForms(RUSSIAN_NOUNS.replace(/([а-я]+)а\/[а-я]+\/[а-я]+/g, '$&/$1у'));
for (const forms of new Set(russianForms.values()))
  for (const form of listObliqueForms(forms)) russianForms.set(form, forms);

function inflectWords(words: readonly string[], count: number, isObject: boolean): string[] {
  const russianIndex = words.findIndex((word) => russianForms.has(word) || !isAdjective(word));
  const forms = russianForms.get(words[russianIndex] ?? '');
  if (forms) return inflectRussianPhrase(words, russianIndex, forms, count, isObject);
  const nounIndex = words.slice(0, MAX_ENGLISH_WORD_COUNT).findIndex((word, index) => {
    const nextWord = words[index + 1] ?? '';
    const isModifier =
      ENGLISH_PART_NOUN.test(nextWord) ||
      /^(plum|cherry) tomato|^(chil|jalape)\S+ pepper/.test(`${word} ${nextWord}`) ||
      (ENGLISH_HEAD_NOUN.test(nextWord) && index + 2 === words.length);
    // "White" is a noun only in "egg white".
    if (/^whites?$/.test(word)) return words[index - 1] === 'egg';
    return ENGLISH_PHRASE_END.test(word) || (englishForms.has(word) && !isModifier);
  });
  return words.map((word, index) =>
    index === nounIndex ? (englishForms.get(word)?.[count > 1 ? 1 : 0] ?? word) : word,
  );
}

/**
 * Makes the counted noun at the start of `text` agree with `count`. `text` is what follows a
 * quantity; an unknown noun stays as written. `isObject` selects the Russian accusative.
 */
export function inflectCountNoun(text: string, count: number, isObject = false): string {
  return text.replace(
    /^( +(?:\([^)]*\) +|(?:x )?[\d.]+[ -]?(?:g|ml|oz|ounce|inch)\.? +)?(?:(?:ст|ч)\. ?(?=лож))?)([a-zа-яё-]+(?: [a-zа-яё-]+)*)/i,
    (_, prefix: string, phrase: string) =>
      prefix + inflectWords(phrase.split(' '), count, isObject).join(' '),
  );
}
