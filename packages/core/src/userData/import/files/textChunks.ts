import { ImportError, type NamedFile } from '../importTypes';
import type { ProgressReporter } from '../progress';

const CHUNK_BYTES = 32 * 1024;

/** Returns the beginning of the file for format detection; invalid bytes become U+FFFD. */
export function decodePrefix({ bytes }: NamedFile): string {
  return new TextDecoder().decode(bytes.subarray(0, CHUNK_BYTES));
}

/** Decodes the file as UTF-8 and passes consecutive parts of its text to `visitChunk`. */
export async function visitTextChunks(
  { name, bytes }: NamedFile,
  reportProgress: ProgressReporter,
  visitChunk: (text: string, isLast: boolean) => void,
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    await reportProgress(start / bytes.length);
    const isLast = start + CHUNK_BYTES >= bytes.length;
    let text: string;
    try {
      text = decoder.decode(bytes.subarray(start, start + CHUNK_BYTES), { stream: !isLast });
    } catch {
      throw new ImportError('data_file_encoding', `${name} is not valid UTF-8`);
    }
    visitChunk(text, isLast);
  }
}
