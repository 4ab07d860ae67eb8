import { Parser } from 'htmlparser2';
import { createImportError } from '../importErrors';

/** The parser's cost per tag grows with the depth, so deeper documents are refused. */
const MAX_ELEMENT_DEPTH = 2000;
const BLOCK_TAGS = new Set(
  `address article aside blockquote body br caption dd details div dl dt fieldset figcaption figure
  footer form h1 h2 h3 h4 h5 h6 header hr legend li main nav ol p pre section summary table tbody
  thead tr ul`.split(/\s+/),
);
/** Tags that may start or end inside a word. Other inline tags are often spaced by CSS alone. */
const FORMATTING_TAGS = new Set(['a', 'b', 'em', 'font', 'i', 'mark', 'strong', 'sub', 'sup', 'u']);
const NON_CONTENT_TAGS = new Set(
  'audio figcaption iframe nav noscript option script style svg textarea title video'.split(' '),
);

export interface PageElement {
  name: string;
  attributes: Record<string, string | undefined>;
  parent: PageElement | null;
  /** Range of the element's content in `Page.text`. */
  startOffset: number;
  endOffset: number;
}

export interface PageScript {
  attributes: PageElement['attributes'];
  text: string;
}

/** An HTML document as one text with line breaks at block boundaries, and ranges over it. */
export interface Page {
  title: string;
  text: string;
  /** In document order. */
  elements: PageElement[];
  scripts: PageScript[];
  /** The first `content` of each meta `property` or `name`. */
  metadata: Map<string, string>;
}

export function isBlockElement(name: string): boolean {
  return BLOCK_TAGS.has(name);
}

/** The selected option of a menu may be the unit of an amount. */
function isNonContent({ name, attributes }: PageElement): boolean {
  return NON_CONTENT_TAGS.has(name) && !('selected' in attributes);
}

export function parsePage(html: string): Page {
  const page: Page = { title: '', text: '', elements: [], scripts: [], metadata: new Map() };
  const openElements: PageElement[] = [];
  let nonContentDepth = 0;
  let inlineEndOffset = -1;
  let labelEndOffset = -Infinity;
  let lastCharacter = '';

  const parser = new Parser({
    onopentag(name, attributes) {
      if (openElements.length >= MAX_ELEMENT_DEPTH) {
        throw createImportError('import_too_complex', `element depth exceeds ${MAX_ELEMENT_DEPTH}`);
      }
      // Adjacent labels are the entries of a checklist.
      const isNextLabel = name === 'label' && labelEndOffset >= page.text.length - 2;
      if (isBlockElement(name) || isNextLabel) page.text += '\n';
      else if (inlineEndOffset === page.text.length && !FORMATTING_TAGS.has(name)) page.text += ' ';
      const offset = page.text.length;
      const parent = openElements.at(-1) ?? null;
      const element = { name, attributes, parent, startOffset: offset, endOffset: offset };
      openElements.push(element);
      page.elements.push(element);
      if (isNonContent(element)) nonContentDepth += 1;
      if (name === 'script') page.scripts.push({ attributes, text: '' });
      const metadataKey = name === 'meta' && (attributes.property ?? attributes.name);
      if (metadataKey && attributes.content && !page.metadata.has(metadataKey)) {
        page.metadata.set(metadataKey, attributes.content);
      }
    },
    ontext(text) {
      const parentName = openElements.at(-1)?.name;
      const script = page.scripts.at(-1);
      if (nonContentDepth === 0) {
        // An amount in an element of its own is often spaced from the food's name by CSS alone.
        const isAmount =
          inlineEndOffset === page.text.length && /^\p{L}\d/u.test(lastCharacter + text.charAt(0));
        page.text +=
          (isAmount ? ' ' : '') + (parentName === 'pre' ? text : text.replace(/\s+/g, ' '));
        lastCharacter = text.slice(-1);
      } else if (parentName === 'script' && script) script.text += text;
      else if (parentName === 'title' && nonContentDepth === 1) page.title += text;
    },
    onclosetag(name) {
      const element = openElements.pop();
      if (!element) return;
      element.endOffset = page.text.length;
      if (isNonContent(element)) nonContentDepth -= 1;
      if (name === 'label') labelEndOffset = page.text.length;
      if (isBlockElement(name)) page.text += '\n';
      else inlineEndOffset = page.text.length;
    },
  });
  parser.end(html);
  return page;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\u200B\u2060-\u2064]+/g, ' ').trim();
}

/** A key for comparing texts that differ in case, spacing and punctuation. */
export function keepLettersAndDigits(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

export function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the share of the words of `text` that also occur in `reference`. */
export function computeWordOverlap(text: string, reference: string): number {
  const referenceWords = new Set(listWords(reference));
  const words = listWords(text);
  return words.filter((word) => referenceWords.has(word)).length / Math.max(1, words.length);
}

/** True when the texts share a word of four or more letters, in any inflection. */
export function hasCommonWord(text: string, reference: string): boolean {
  const listStems = (source: string): string[] =>
    source.toLowerCase().match(/(?<!\p{L})\p{L}{4}/gu) ?? [];
  const referenceStems = new Set(listStems(reference));
  return listStems(text).some((stem) => referenceStems.has(stem));
}

export function splitTextLines(text: string): string[] {
  return text.split('\n').map(collapseWhitespace).filter(Boolean);
}

export function getElementLines(page: Page, element: PageElement): string[] {
  return splitTextLines(page.text.slice(element.startOffset, element.endOffset));
}

/** Converts a string of structured data, which may hold markup escaped once or twice, to lines. */
export function convertMarkupToLines(markup: string): string[] {
  let text = markup;
  for (let passIndex = 0; passIndex < 3 && /<\/?[a-z][^<>]*>|&#?\w+;/i.test(text); passIndex += 1) {
    text = parsePage(text.replace(/\r?\n/g, '<br>')).text;
  }
  return splitTextLines(text);
}
