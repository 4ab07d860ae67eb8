import type { ExportDocument } from '../export/exportDocument';
import { ImportFileReader } from './files/ImportFileReader';
import type { NamedFile, SourceApp } from './importTypes';
import { scaleProgress, type ProgressReporter } from './progress';
import type { SourceRecipe } from './recipes/sourceRecipe';
import { convertTables, type TableContent } from './tables/convertTables';
import type { ColumnOverrides, TableColumns } from './tables/layouts';
import type { ColumnQuestions } from './tables/readTable';
import type { DateQuestions } from './tables/resolveDates';
import { isSetTable } from './workouts/setColumns';

/** What a file holds, in the terms of the app that wrote it. */
export interface ImportContent extends TableContent {
  source: SourceApp;
  recipes: SourceRecipe[];
  exportDocuments: ExportDocument[];
  photos: ImportFileReader['photos'];
  tableColumns: TableColumns[];
}

/** Recognizes `file` by its content. Throws ImportError when the whole file is unusable. */
export async function readImportContent(
  file: NamedFile,
  questions: ColumnQuestions & DateQuestions,
  reportProgress: ProgressReporter,
  overridesByFile: ReadonlyMap<string, ColumnOverrides> = new Map(),
): Promise<ImportContent> {
  const reader = new ImportFileReader(file, questions, overridesByFile);
  const source = await reader.readContent(scaleProgress(reportProgress, 0, 0.5));
  const { tables, recipes, exportDocuments, skippedItems } = reader;
  const content = await convertTables(tables, questions, scaleProgress(reportProgress, 0.5, 1));
  return {
    ...content,
    source,
    recipes,
    exportDocuments,
    photos: reader.photos,
    tableColumns: tables.filter((table) => !isSetTable(table)).map(({ rows, ...layout }) => layout),
    skippedItems: skippedItems.concat(content.skippedItems),
  };
}
