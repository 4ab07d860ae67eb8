import { isStopWord, stemWord, tokenizeText } from './tokenizer';

/** The words of `text` in the form that term matchers read. Index texts can be concatenated. */
export function buildIndexText(text: string): string {
  const words = tokenizeText(text);
  // "pushup" finds "push-up".
  if (text.includes('-')) words.push(...tokenizeText(text.replaceAll('-', '')));
  return words.map((word) => ` ${word}[${stemWord(word)}]`).join('');
}

/** Returns a matcher per word of `query`: it must start a word of the index text or be another form of one. */
export function createTermMatchers(query: string): ((indexText: string) => boolean)[] {
  return tokenizeText(query)
    .filter((word, _index, words) => !isStopWord(word) || words.length === 1)
    .map((word) => {
      const [prefix, stem] = [` ${word}`, `[${stemWord(word)}]`];
      return (indexText) => indexText.includes(prefix) || indexText.includes(stem);
    });
}

/** Indexes `items` once. The result finds those whose names have every word of a query. */
export function createNameSearch<Item>(
  items: readonly Item[],
  getNames: (item: Item) => readonly string[],
): (query: string) => Item[] {
  const indexTexts = items.map((item) => buildIndexText([...new Set(getNames(item))].join(' ')));
  return (query) => {
    const matchers = createTermMatchers(query);
    return items.filter((_item, index) =>
      matchers.every((hasTerm) => hasTerm(indexTexts[index] ?? '')),
    );
  };
}
