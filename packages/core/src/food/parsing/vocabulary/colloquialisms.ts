import { stemWord } from '../../catalog/tokenizer';
import { createTermLookup } from '../text/terms';
import type { Token } from '../text/tokens';

/** Abbreviations and slang that replace a word in any name: "choc milk", "bacon sarnie". */
const findStandardWord = createTermLookup({
  with: 'w',
  avocado: 'avo',
  breakfast: 'bfast brekkie brekky',
  broccoli: 'broc',
  cauliflower: 'cauli',
  chicken: 'chx chkn chix',
  chocolate: 'choc choccy choco',
  cucumber: 'cuke',
  mozzarella: 'mozz mozza',
  sandwich: 'sarnie butty sando sammich sammie',
  yogurt: 'yog',
  бутерброд: 'бутер бутик бутерик',
  картошка: 'картоха картофан',
  макароны: 'макарики макарохи',
  майонез: 'мазик майонезик',
  пиво: 'пивас пивасик пивко',
  сгущенка: 'сгуха',
  шаурма: 'шава шавуха',
});

export function standardizeToken(token: Token): Token {
  const text = token.kind === 'word' ? findStandardWord(token.term) : undefined;
  return text ? { ...token, text, term: stemWord(text) } : token;
}
