import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../data');

/** Reads and validates the rows of every pipe-separated file in `data/<directoryName>`. */
export function readDataTables<Row>(directoryName: string, rowSchema: z.ZodType<Row>): Row[] {
  const directory = path.join(DATA_DIRECTORY, directoryName);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.psv'))
    .sort()
    .flatMap((fileName) =>
      parse<Record<string, string>>(readFileSync(path.join(directory, fileName)), {
        delimiter: '|',
        quote: false,
        columns: true,
        bom: true,
        trim: true,
        comment: '#',
        comment_no_infix: true,
        skip_empty_lines: true,
      }).map((row) => {
        const result = rowSchema.safeParse(row);
        if (!result.success)
          throw new Error(
            `${directoryName}/${fileName}, row "${Object.values(row)[0]}": ${z.prettifyError(result.error)}`,
          );
        return result.data;
      }),
    );
}
