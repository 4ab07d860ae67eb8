import { readImportContent } from '@tarelka/core/userData/import/readImportContent';
import type { DateOrder } from '@tarelka/core/userData/import/tables/dateCells';

export const ignoreProgress = async () => undefined;

/** Without `dateOrder`, a question about dates fails the test. */
export function readSample(content: string | Uint8Array, dateOrder?: DateOrder) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const askDateOrder = async (example: string) =>
    dateOrder ?? Promise.reject(new Error(`asked about ${example}`));
  return readImportContent({ name: 'export', bytes }, askDateOrder, ignoreProgress);
}
