import {
  hasCookingInstruction,
  hasLeadingQuantity,
  isIngredientEnumeration,
  isProse,
  isQuantifiedIngredient,
  removeStepNumber,
} from './lineFeatures';
import { isFactLine } from './recipeFacts';
import { isolateHeadings } from './sectionHeadings';

const LETTER_OR_DIGIT = new RegExp(String.raw`[\p{L}\p{N}]`, 'u');
const PICTOGRAPHS =
  /(?:[\u2190-\u21FF\u2300-\u23FF\u25A0-\u27BF\u2B00-\u2BFF]|[\uD83C-\uD83E][\uDC00-\uDFFF])+/g;
const TIMESTAMP = String.raw`(?:\d{1,2}[./]\d{1,2}(?:[./]\d{2,4})?,? \d{1,2}:\d\d(?::\d\d)?(?: [ap]m)?|\d{1,2}:\d\d(?: [ap]m)?, [\d./]{3,10})`;
/** The time and the sender that a messenger adds to each copied message. */
const CHAT_PREFIX = new RegExp(
  String.raw`^(?:\[${TIMESTAMP}\]|${TIMESTAMP} -) [^:]{1,40}: |^.{1,40}, \[${TIMESTAMP}\] ?$`,
  'i',
);
/** Names one group of the list: "Dry ingredients:". In a first line, the word before it is the title. */
const GROUP_HEADING = /^[a-zа-яё]+ (?:ingredients|ингредиенты):$/i;
const COLUMN_SEPARATOR = /\s{3,}|\t/;
const MIN_INLINE_LIST_LENGTH = 3;
const LEADING_BULLET = /^(?:[•·*+>–—\uF0B7\uF0A7-]|\[[ x]?\]|\s)+/;

export interface TextLine {
  /** Without its bullet or number. */
  text: string;
  marker: 'bullet' | 'number' | null;
  startsParagraph: boolean;
  isMarkdownHeading: boolean;
}

/** Splits "1. Mix. 2. Bake." at consecutive step numbers. */
export function splitNumberedSteps(line: string): string[] {
  const offsets: number[] = [];
  for (const match of line.matchAll(
    /(^|[\s.!])(?:step |шаг )?(\d{1,2})(?:[.):]|(?<=(?:^|[.!] ?)(?:step|шаг) \d+) )(?!\d)(?=\s*\S)/gi,
  )) {
    if (Number(match[2]) === offsets.length + 1)
      offsets.push(match.index + (match[1]?.length ?? 0));
  }
  if (offsets.length < 2) return [line];
  return [0, ...offsets]
    .map((offset, index) => line.slice(offset, offsets[index]).trim())
    .filter(Boolean);
}

/** Removes Markdown, links and hashtags, and writes every emoji as a bullet. */
function removeDecoration(line: string): string {
  return line
    .replace(/[\u00AD\u200B-\u200F\u2060\u2800\uFEFF]|\uFE0F/g, '')
    .replace(/\s+/g, ' ')
    .replace(CHAT_PREFIX, '')
    .replace(/(?<![\w*])\*([^\s*][^*]{0,100})\*(?![\w*])/g, '$1')
    .replace(/(\d)\u20E3/g, ' $1. ')
    .replace(/!?\[([^[\]]{2,200})\]\(http[^()]*\)/g, '$1')
    .replace(/(?:https?:\/\/|\bwww\.)\S+|(?:^| )#[^\s\d#]\S*|^ ?#+ |\*\*|__/g, '')
    .replace(/^ ?\|(.*)\| ?$/, (_, cells: string) => cells.replace(/ ?\| ?/g, ' '))
    .replace(PICTOGRAPHS, '•')
    .replace(/• ?:/g, ':')
    .trim();
}

/** Splits "Pasta -200 g penne -basil Boil it." or "Eggs: 3 eggs, 5 g oil, salt. Fry them." */
function splitInlineList(line: string): string[] {
  const dashCount = line.match(/(?:^| )-\S/g)?.length ?? 0;
  // An emoji before a lower-case word decorates a sentence, unless the line is a list of them.
  const isEmojiList = line.split('•').length > MIN_INLINE_LIST_LENGTH;
  const text = isEmojiList
    ? line
    : line.replace(/(?<=[^•\s]) ?• ?(?=[a-zа-яё(]|([.,!]))/g, (_, punctuation?: string) =>
        punctuation ? '' : ' ',
      );
  const parts = text.split(dashCount > 1 ? / (?=-\S)|(?=•)/ : /(?=•)/);
  const lastPart = parts.pop() ?? '';
  const [, entry = lastPart, sentences = ''] =
    /^(.{3,}?) ([A-ZА-ЯЁ][a-zа-яё]* .+)$/.exec(lastPart) ?? [];
  if (sentences && !hasCookingInstruction(sentences)) return [...parts, lastPart];
  if (isIngredientEnumeration(entry))
    return [...parts, ...entry.split(/(?<=^\D{1,60}:) /), sentences];
  return parts.length > 1 && !isProse(entry) ? [...parts, entry, sentences] : [...parts, lastPart];
}

/** Captions often lose their line breaks, leaving headings, bullets and numbers in one line. */
function splitRunOnLine(line: string, isFirstLine: boolean): string[] {
  if (!isFirstLine && GROUP_HEADING.test(line)) return [line.slice(line.indexOf(' ') + 1), line];
  if (isFactLine(line)) return [line.replace(/^[• ]+|[• ]+$/g, '')];
  return isolateHeadings(line)
    .split('\n')
    .flatMap(splitNumberedSteps)
    .flatMap(splitInlineList)
    .map((part) => part.trim());
}

/** Pairs a row of labels with the row of values below it: "Prep⇥Serves", "10 min⇥4". */
function transposeFactTable(lines: readonly string[]): string[] {
  const result = [...lines];
  lines.forEach((line, index) => {
    const [labels = [], values = []] = [line, lines[index + 1] ?? ''].map((row) =>
      row.trim().split(COLUMN_SEPARATOR),
    );
    if (labels.length < 2 || labels.length !== values.length || /\d/.test(line)) return;
    const facts = labels.map((label, column) => `${label} ${values[column]}`).join(' · ');
    if (isFactLine(facts)) result.splice(index, 2, facts, '');
  });
  return result;
}

/** Splits two columns of ingredients that spaces or a tab keep apart. */
function splitColumns(line: string): string[] {
  const cells = line.trim().split(COLUMN_SEPARATOR);
  return cells.length > 1 &&
    cells.every(
      (cell) =>
        hasLeadingQuantity(cell) && /[a-zа-я]{3}/i.test(cell) && isQuantifiedIngredient(cell),
    )
    ? cells
    : [line];
}

export function splitIntoTextLines(text: string): TextLine[] {
  const lines: TextLine[] = [];
  let startsParagraph = true;
  let hasPendingNumber = false;
  const rawLines = text.normalize('NFC').split(/\r\n|[\n\r\f\u2028\u2029]/);
  for (const rawLine of transposeFactTable(rawLines).flatMap(splitColumns)) {
    const cleanLine = removeDecoration(rawLine);
    if (!cleanLine) startsParagraph = true;
    for (const part of splitRunOnLine(cleanLine, lines.length === 0)) {
      const withoutBullet = part.replace(LEADING_BULLET, '');
      const content = removeStepNumber(withoutBullet);
      hasPendingNumber ||= content !== withoutBullet;
      if (!LETTER_OR_DIGIT.test(content)) continue;
      const bullet = withoutBullet === part ? null : 'bullet';
      lines.push({
        text: content,
        marker: hasPendingNumber ? 'number' : bullet,
        startsParagraph,
        isMarkdownHeading: /^#+ /.test(rawLine),
      });
      startsParagraph = false;
      hasPendingNumber = false;
    }
  }
  return lines;
}
