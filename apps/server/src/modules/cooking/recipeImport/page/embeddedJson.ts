import { jsonrepair } from 'jsonrepair';
import type { Page, PageScript } from './parsePage';

const MAX_REPAIR_LENGTH = 200_000;
const MAX_LITERAL_COUNT = 50;
const MAX_REFERENCE_COUNT = 1000;

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function convertToArray(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return value === undefined || value === null ? [] : [value];
}

/** Returns undefined when `text` is not valid JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Also accepts comments, trailing commas, raw line breaks and unescaped quotes. */
function parseMalformedJson(text: string): unknown {
  const value = parseJson(text);
  if (value !== undefined || text.length > MAX_REPAIR_LENGTH) return value;
  try {
    return JSON.parse(jsonrepair(text.trim().replace(/;$/, '')));
  } catch {
    return undefined;
  }
}

/** Lists every object under `root` breadth first, without recursion. */
function listJsonObjects(root: unknown): JsonObject[] {
  const queue = [root];
  for (const value of queue) {
    if (typeof value !== 'object' || value === null) continue;
    for (const child of Object.values(value)) {
      if (typeof child === 'object') queue.push(child);
      // Frameworks pass JSON-LD to their components as a string.
      else if (typeof child === 'string' && child.startsWith('{"@')) queue.push(parseJson(child));
    }
  }
  return queue.filter(isJsonObject);
}

/** Returns the target of a JSON-LD `{"@id"}` or a GraphQL cache `{"__ref"}` object. */
function getReferenceId(object: JsonObject): unknown {
  const id = object['@id'] ?? object.__ref;
  return id && Object.keys(object).every((key) => /^(@|__)/.test(key)) ? id : undefined;
}

/** Copies the scalar properties of each target into its references, which creates no cycle. */
function resolveReferences(objects: JsonObject[]): JsonObject[] {
  const references = objects.filter(getReferenceId).slice(0, MAX_REFERENCE_COUNT);
  if (references.length === 0) return objects;
  const targets = new Map<unknown, JsonObject>();
  for (const object of objects) {
    if (!getReferenceId(object)) targets.set(object['@id'], object);
    for (const [key, value] of Object.entries(object))
      if (isJsonObject(value)) targets.set(key, value);
  }
  for (const reference of references) {
    for (const [key, value] of Object.entries(targets.get(getReferenceId(reference)) ?? {}))
      if (typeof value !== 'object') reference[key] = value;
  }
  return objects;
}

/** Returns the offset after the object, array or string literal that starts at `startOffset`. */
function findLiteralEnd(source: string, startOffset: number): number {
  let depth = 0;
  let isInString = false;
  for (let offset = startOffset; offset < source.length; offset += 1) {
    const character = source[offset];
    if (character === '"') isInString = !isInString;
    else if (isInString) offset += character === '\\' ? 1 : 0;
    else if (character === '{' || character === '[') depth += 1;
    else if (character === '}' || character === ']') depth -= 1;
    if (depth === 0 && !isInString) return offset + 1;
  }
  return source.length;
}

function parseLiterals(
  source: string,
  prefix: RegExp,
  maxCount: number,
  parseLiteral = parseJson,
): unknown[] {
  const values: unknown[] = [];
  while (values.length < maxCount && prefix.test(source)) {
    const endOffset = findLiteralEnd(source, prefix.lastIndex);
    const value = parseLiteral(source.slice(prefix.lastIndex, endOffset));
    values.push(typeof value === 'string' ? parseJson(value) : value);
    prefix.lastIndex = endOffset;
  }
  return values;
}

/** Parses each property after the `Recipe` type separately, so that a syntax error loses only its own. */
function recoverRecipeProperties(source: string): JsonObject {
  const properties = new Map<string, unknown>();
  const keyPattern = /"(@?\w{1,30})"\s*:\s*(?=["[{])/g;
  keyPattern.lastIndex = source.search(/"@type"\s*:[\s[]*"Recipe"|$/);
  for (let count = 0; count < MAX_LITERAL_COUNT; count += 1) {
    const key = keyPattern.exec(source)?.[1];
    if (!key) break;
    const endOffset = findLiteralEnd(source, keyPattern.lastIndex);
    if (!properties.has(key))
      properties.set(key, parseMalformedJson(source.slice(keyPattern.lastIndex, endOffset)));
    keyPattern.lastIndex = endOffset;
  }
  return Object.fromEntries(properties);
}

/** Lists the objects of the JSON-LD scripts that mention a recipe. */
export function listJsonLdObjects({ scripts }: Page): JsonObject[] {
  const values = scripts
    .filter(
      ({ attributes, text }) => /ld\+json/i.test(attributes.type ?? '') && /recipe/i.test(text),
    )
    .map(
      ({ text }) => parseJson(text) ?? [parseMalformedJson(text), recoverRecipeProperties(text)],
    );
  return resolveReferences(listJsonObjects(values));
}

/** React Server Components arrive as `id:JSON` rows, split across string chunks in many scripts. */
function joinServerComponentChunks(scripts: readonly PageScript[]): string {
  return scripts
    .map(({ text }) => /^self\.__next_f\.push\(\[1,(".*")\]\);?$/s.exec(text.trim())?.[1])
    .map((literal) => (literal ? parseJson(literal) : ''))
    .join('');
}

/** Lists the objects of the JSON in scripts and attributes whose text matches `keyword`. */
export function listEmbeddedObjects({ scripts, elements }: Page, keyword: RegExp): JsonObject[] {
  const values = scripts
    .filter(({ text }) => keyword.test(text))
    .map(({ attributes, text }) =>
      attributes.type?.includes('json')
        ? parseJson(text)
        : [
            parseLiterals(text, /[=(,:]\s*(?=\[?\{\s*")|JSON\.parse\((?=")/g, MAX_LITERAL_COUNT),
            parseLiterals(
              text,
              /\bwindow\.\w+ ?= ?(?=\{\s*\w+:)/g,
              MAX_LITERAL_COUNT,
              parseMalformedJson,
            ),
          ],
    );
  for (const { attributes } of elements) {
    for (const value of Object.values(attributes)) {
      if (value?.startsWith('{"') && keyword.test(value)) values.push(parseJson(value));
    }
  }
  const componentRows = joinServerComponentChunks(scripts);
  if (keyword.test(componentRows)) {
    values.push(parseLiterals(componentRows, /[\da-f]:(?:T[\da-f]+,)?(?=[[{]["[{])/g, Infinity));
  }
  return resolveReferences(listJsonObjects(values));
}
