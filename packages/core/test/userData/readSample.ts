import { readImportContent } from '@tarelka/core/userData/import/readImportContent';
import type { DateOrder } from '@tarelka/core/userData/import/tables/dateCells';

export const ignoreProgress = async () => undefined;

/** Without `dateOrder`, a question about it fails the test. A missing year is 2025, and a guessed column is confirmed. */
export function readSample(content: string | Uint8Array, dateOrder?: DateOrder, name = 'export') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const askDateOrder = async (example: string) =>
    dateOrder ?? Promise.reject(new Error(`asked about ${example}`));
  return readImportContent(
    { name, bytes },
    { askDateOrder, askYear: async () => 2025, confirmColumn: async () => true },
    ignoreProgress,
  );
}
