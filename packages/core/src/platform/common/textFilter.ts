import { ApiError } from '../api/errors';
import { normalizeText } from './text';

const WORD_PATTERN = new RegExp(String.raw`\p{L}+`, 'gu');
const RUSSIAN_PREFIX =
  '(?:а|о|на|по|за|до|ни|не|вы|у|при|про|пере|рас|от|долбо|(?:с|от|раз|под|об|в)[ъь])?';

/**
 * Whole-word patterns of obscenities and slurs that have no other meaning. General word lists
 * also refuse foods and exercises, such as "pork butt", "snatch" and "хрен".
 */
const BLOCKED_WORD_PATTERN = new RegExp(
  `^(?:${[
    '(?:mother|cluster|dumb)?fuck.*',
    'cunts?',
    'nigg(?:er|a)s?',
    'faggots?',
    'kikes?',
    'trann(?:y|ies)',
    'whores?',
    'sluts?',
    'bitch(?:es)?',
    '(?:ass|arse)holes?',
    'cocksuckers?',
    `${RUSSIAN_PREFIX}(?:ху[йеяию]|пизд|еб(?!ур[гж])[аеилнуы]).*`,
    `${RUSSIAN_PREFIX}еб(?:ок|ки|ков)?`,
    'спизд.*',
    'бля(?:[дт].*)?',
    'пид[ао]р.*',
    'муд(?:ак|ил).*',
    'г[ао]ндон.*',
    'шлюх.*',
  ].join('|')})$`,
);

function isBlockedWord(word: string): boolean {
  return normalizeText(word)
    .split(/[^a-zа-я]+/)
    .some((part) => BLOCKED_WORD_PATTERN.test(part));
}

/** Returns the first blocked word as `text` spells it. */
export function findBlockedWord(text: string): string | undefined {
  return text.match(WORD_PATTERN)?.find(isBlockedWord);
}

export function assertTextAllowed(texts: readonly string[]): void {
  const word = findBlockedWord(texts.join('\n'));
  if (word)
    throw new ApiError(
      422,
      'text_not_allowed',
      `the text or the display name has the blocked word "${word}"`,
      { word },
    );
}
