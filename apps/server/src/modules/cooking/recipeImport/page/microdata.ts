import type { JsonObject } from './embeddedJson';
import { getElementLines, type Page, type PageElement } from './parsePage';

/** Nested properties repeat their text, so their total length needs its own bound. */
const MAX_TOTAL_TEXT_LENGTH = 2_000_000;

const MICROFORMAT_ROOT = /(?:^|\s)h-?recipe(?:\s|$)/i;
/** The class names of hRecipe and h-recipe, and their schema.org properties. */
const MICROFORMAT_PROPERTIES = new Map([
  ['fn', 'name'],
  ['p-name', 'name'],
  ['ingredient', 'recipeIngredient'],
  ['p-ingredient', 'recipeIngredient'],
  ['instructions', 'recipeInstructions'],
  ['e-instructions', 'recipeInstructions'],
  ['yield', 'recipeYield'],
  ['p-yield', 'recipeYield'],
]);

type Item = Map<string, unknown[]>;

function addValue(item: Item, key: string, value: unknown): void {
  const values = item.get(key);
  if (values) values.push(value);
  else item.set(key, [value]);
}

function listPropertyNames({ attributes }: PageElement, isInMicroformat: boolean): string[] {
  const names = (attributes.itemprop ?? attributes.property)?.split(' ', 5);
  const classNames = isInMicroformat ? attributes.class?.split(' ') : undefined;
  return names ?? classNames?.flatMap((name) => MICROFORMAT_PROPERTIES.get(name) ?? []) ?? [];
}

/** Converts the microdata, RDFa and microformat items of `page` to objects in the shape of JSON-LD. */
export function listMicrodataItems(page: Page): JsonObject[] {
  const items: { item: Item; object: JsonObject; element: PageElement }[] = [];
  const enclosingItems = new Map<PageElement | null, Item>();
  const propertyEndOffsets = new Map<string, number>();
  const microformatItems = new Set<Item | undefined>();
  let recipeItem: Item | undefined;
  let remainingLength = MAX_TOTAL_TEXT_LENGTH;

  function readText(element: PageElement): string {
    const { content, datetime, src } = element.attributes;
    remainingLength -= element.endOffset - element.startOffset;
    if (remainingLength < 0) return '';
    return content || datetime || src || getElementLines(page, element).join('\n');
  }

  /** True for a repetition of `key` inside the element that last had it. */
  function isNestedProperty(element: PageElement, key: string): boolean {
    if (element.startOffset < (propertyEndOffsets.get(key) ?? 0)) return true;
    propertyEndOffsets.set(key, element.endOffset);
    return false;
  }

  function createItem(element: PageElement, type: string): { item: Item; object: JsonObject } {
    const entry = { item: new Map([['@type', type.split(' ')]]), object: {}, element };
    items.push(entry);
    if (/\brecipe$/i.test(type)) recipeItem = entry.item;
    return entry;
  }

  for (const element of page.elements) {
    const { attributes, parent } = element;
    const declaredType = attributes.itemtype ?? attributes.typeof;
    const isMicroformat =
      !declaredType && !recipeItem && MICROFORMAT_ROOT.test(attributes.class ?? '');
    const type = isMicroformat ? 'Recipe' : declaredType;
    const ownEntry = type === undefined ? undefined : createItem(element, type.trim());
    const parentItem = enclosingItems.get(parent);
    const enclosingItem = ownEntry?.item ?? parentItem;
    if (enclosingItem) enclosingItems.set(element, enclosingItem);
    if (isMicroformat) microformatItems.add(enclosingItem);

    for (const property of listPropertyNames(element, microformatItems.has(parentItem))) {
      const key = property.replace(/^(schema|v):/, '');
      // Pages often close the recipe's element too early, or never open one.
      const owner = /^(recipe[A-Z]|ingredients$)/.test(key)
        ? (recipeItem ?? createItem(element, 'Recipe').item)
        : parentItem;
      if (!owner || (key.startsWith('recipeIn') && isNestedProperty(element, key))) continue;
      addValue(owner, key, ownEntry?.object ?? readText(element));
    }
  }
  return items.map(({ item, object, element }) => {
    if (element.attributes.itemprop && !item.has('text')) addValue(item, 'text', readText(element));
    return Object.assign(object, Object.fromEntries(item));
  });
}
