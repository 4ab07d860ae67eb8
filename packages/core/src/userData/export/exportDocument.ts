import { z } from 'zod';
import { formatValidationError } from '../../platform/api/errors';
import { ImportError } from '../import/importTypes';

const EXPORT_FORMAT = 'tarelka-export';
/**
 * A new table or a field with a default needs no new version. Any other change of a record does,
 * together with a conversion of the earlier versions in `parseExportDocument`. Version 2 is in a
 * ZIP file beside its photos; its records need no conversion from version 1.
 */
const EXPORT_VERSION = 2;

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int().min(1) });

/** Records are validated one by one on import, so that an invalid one does not fail the file. */
const exportDocumentSchema = z.object({
  account: z.object({ id: z.string() }),
  records: z.record(z.string(), z.custom<unknown[]>(Array.isArray)),
});
export type ExportDocument = z.infer<typeof exportDocumentSchema>;

export function isExportDocument(document: unknown): document is z.infer<typeof headerSchema> {
  return headerSchema.safeParse(document).success;
}

export function parseExportDocument(document: z.infer<typeof headerSchema>): ExportDocument {
  if (document.version > EXPORT_VERSION) {
    throw new ImportError(
      'data_file_too_new',
      `version is ${document.version}; this release reads up to ${EXPORT_VERSION}`,
      'tarelka',
    );
  }
  const result = exportDocumentSchema.safeParse(document);
  if (result.success) return result.data;
  throw new ImportError('data_file_damaged', formatValidationError(result.error), 'tarelka');
}

/** Serializes a non-empty page of a list, one item per line. */
export function serializePage(items: readonly unknown[]): string {
  return items.map((item) => `\n${JSON.stringify(item)}`).join(',');
}

/** The results of `serializePage`, by list name. */
type SerializedLists = Record<string, readonly string[]>;

function joinLists(lists: SerializedLists): string[] {
  return Object.entries(lists).flatMap(([name, pages], listIndex) => [
    `${listIndex > 0 ? ',' : ''}\n${JSON.stringify(name)}:[`,
    ...pages.map((page, pageIndex) => (pageIndex > 0 ? `,${page}` : page)),
    ']',
  ]);
}

export interface ExportParts {
  exportedAt: string;
  account: ExportDocument['account'];
  /** The synced tables, which an import restores. */
  records: SerializedLists;
  /** Lists that an import ignores, such as posts and points. */
  readOnly: SerializedLists;
}

/** Returns the JSON text in parts, so that it never exists as one string. */
export function serializeExportDocument({ records, readOnly, ...metadata }: ExportParts): string[] {
  const header = JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, ...metadata });
  return [
    `${header.slice(0, -1)},\n"records":{`,
    ...joinLists(records),
    '},\n"readOnly":{',
    ...joinLists(readOnly),
    '}}\n',
  ];
}
