import { ImportError, type NamedFile } from '../importTypes';
import type { ProgressReporter } from '../progress';
import { visitTextChunks } from './textChunks';

/** The depth of an export's tables, as in `{"records": {"weights": [`. */
const LIST_DEPTH = 3;

/** Parses each item of the arrays at `LIST_DEPTH` as it arrives, and the rest of the text at the end. */
class JsonChunkParser {
  /** The document with `[<index in lists>]` in place of each such array. */
  private outerText = '';
  private readonly lists: unknown[][] = [];
  private openList: unknown[] | null = null;
  private itemText = '';
  private depth = 0;
  private isInString = false;
  private isEscaped = false;

  addChunk(text: string): void {
    let start = 0;
    for (let index = 0; index < text.length; index++) {
      const character = text[index];
      if (this.isEscaped) this.isEscaped = false;
      else if (character === '"') this.isInString = !this.isInString;
      else if (this.isInString) this.isEscaped = character === '\\';
      else if (character === '[' || character === '{') {
        if (++this.depth !== LIST_DEPTH || character !== '[') continue;
        this.outerText += `${text.slice(start, index)}[${this.lists.length}`;
        this.lists.push((this.openList = []));
        start = index + 1;
      } else if (character === ',' || character === ']' || character === '}') {
        const isEnd = character !== ',';
        if (this.openList && this.depth === LIST_DEPTH) {
          const itemText = this.itemText + text.slice(start, index);
          if (!isEnd || this.openList.length > 0 || itemText.trim())
            this.openList.push(JSON.parse(itemText));
          this.itemText = '';
          if (isEnd) this.openList = null;
          start = isEnd ? index : index + 1;
        }
        if (isEnd) this.depth -= 1;
      }
    }
    this[this.openList ? 'itemText' : 'outerText'] += text.slice(start);
  }

  finishDocument(): unknown {
    return this.insertLists(JSON.parse(this.outerText), 1);
  }

  private insertLists(value: unknown, depth: number): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (depth === LIST_DEPTH) return Array.isArray(value) ? this.lists[value[0] as number] : value;
    const convertItem = (item: unknown): unknown => this.insertLists(item, depth + 1);
    return Array.isArray(value)
      ? value.map(convertItem)
      : Object.fromEntries(Object.entries(value).map(([key, item]) => [key, convertItem(item)]));
  }
}

/** Equals `JSON.parse`, which would block the screen for the whole of a large export. */
export async function readJson(
  file: NamedFile,
  reportProgress: ProgressReporter,
): Promise<unknown> {
  const parser = new JsonChunkParser();
  try {
    await visitTextChunks(file, reportProgress, (text) => parser.addChunk(text));
    return parser.finishDocument();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new ImportError('data_file_damaged', `${file.name}: ${String(error)}`);
  }
}
