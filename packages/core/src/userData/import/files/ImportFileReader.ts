import { sumBy } from '../../../platform/common/numbers';
import { parsePhotoPath } from '../../export/ExportArchive';
import {
  isExportDocument,
  parseExportDocument,
  type ExportDocument,
} from '../../export/exportDocument';
import { ImportError, type NamedFile, type SkippedItem, type SourceApp } from '../importTypes';
import { enforceImportLimit, RATIO_EXEMPT_BYTES } from '../limits';
import { scaleProgress, visitInBatches, type ProgressReporter } from '../progress';
import { isMealieRecipe, parseMealieRecipe } from '../recipes/mealie';
import { isPaprikaRecipe, parsePaprikaRecipe } from '../recipes/paprika';
import type { SourceRecipe } from '../recipes/sourceRecipe';
import type { ColumnOverrides } from '../tables/layouts';
import { findSourceByFileName } from '../tables/presets';
import { readTable, type ColumnQuestions, type Table } from '../tables/readTable';
import {
  detectArchiveFormat,
  extractImageUrl,
  extractMember,
  listArchiveMembers,
  type ArchiveMember,
} from './archives';
import { readJson } from './readJson';
import { decodePrefix } from './textChunks';

const DATA_MEMBER = /\.(csv|tsv|txt|json|zip|gz|paprikarecipes?)$/i;
/** Metadata of macOS, and exercise logs, whose columns equal those of a Lose It! food log. */
const IGNORED_MEMBER = /(^|\/)(__MACOSX\/|\.[^/.]|(custom-)?exercise[^/]{0,100}\.csv$)/i;
const WORKBOOK_MEMBER = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
/** Paths of a Mealie recipe's photo relative to its JSON file, the smaller copy first. */
const MEALIE_PHOTO_PATHS = ['images/min-original.webp', 'images/original.webp', 'original.webp'];
const UNKNOWN_CONTENT_CODES = ['data_file_unrecognized', 'data_file_empty', 'data_file_exercise'];
/** The part of a member's work that its extraction takes. */
const EXTRACTION_FRACTION = 0.3;

/** Collects the tables, recipes and Tarelka exports in one file, which may be an archive. */
export class ImportFileReader {
  /** The app of the first recognized content. */
  source: SourceApp | null = null;
  readonly tables: Table[] = [];
  readonly recipes: SourceRecipe[] = [];
  readonly exportDocuments: ExportDocument[] = [];
  /** The photos of a Tarelka export, by media id. */
  readonly photos = new Map<string, ArchiveMember>();
  readonly skippedItems: SkippedItem[] = [];
  private readonly memberErrors: ImportError[] = [];
  private readonly usage = { memberCount: 0, extractedBytes: 0, rowCount: 0, recipeCount: 0 };

  constructor(
    private readonly file: NamedFile,
    private readonly questions: ColumnQuestions,
    private readonly overridesByFile: ReadonlyMap<string, ColumnOverrides>,
  ) {}

  /** Returns the source app, or throws ImportError when nothing in the file is recognized. */
  async readContent(reportProgress: ProgressReporter): Promise<SourceApp> {
    enforceImportLimit('fileBytes', this.file.bytes.length);
    await this.readFile(this.file, 0, reportProgress);
    if (this.source)
      return this.source === 'csv' ? findSourceByFileName(this.file.name) : this.source;
    throw (
      this.memberErrors[0] ??
      new ImportError('data_file_unrecognized', `${this.file.name} has no known content`)
    );
  }

  private addUsage(limit: keyof typeof this.usage, amount: number): void {
    this.usage[limit] += amount;
    enforceImportLimit(limit, this.usage[limit]);
  }

  private reserveExtraction(members: readonly ArchiveMember[]): void {
    for (const { byteCount } of members) enforceImportLimit('fileBytes', byteCount);
    this.addUsage(
      'extractedBytes',
      sumBy(members, ({ byteCount }) => byteCount),
    );
    enforceImportLimit(
      'compressionRatio',
      (this.usage.extractedBytes - RATIO_EXEMPT_BYTES) / this.file.bytes.length,
    );
  }

  private async readFile(
    file: NamedFile,
    depth: number,
    reportProgress: ProgressReporter,
  ): Promise<void> {
    if (detectArchiveFormat(file.bytes)) return this.readArchive(file, depth + 1, reportProgress);
    const prefix = decodePrefix(file);
    if (/^\s*(\[\s*)?\{/.test(prefix) || (/\.json$/i.test(file.name) && prefix.trim()))
      return this.readDocument(file, reportProgress);
    const table = await readTable(
      file,
      this.questions,
      reportProgress,
      this.overridesByFile.get(file.name),
    );
    this.addUsage('rowCount', table.rows.length);
    if (this.source === null || this.source === 'csv') this.source = table.source;
    this.tables.push(table);
  }

  private async readDocument(file: NamedFile, reportProgress: ProgressReporter): Promise<void> {
    const document = await readJson(file, reportProgress);
    if (isExportDocument(document)) {
      const exportDocument = parseExportDocument(document);
      this.addUsage(
        'rowCount',
        sumBy(Object.values(exportDocument.records), ({ length }) => length),
      );
      this.source ??= 'tarelka';
      this.exportDocuments.push(exportDocument);
      return;
    }
    const items = [document]
      .flat()
      .filter((item): item is object => typeof item === 'object' && item !== null);
    const firstRecipe = items.find((item) => isPaprikaRecipe(item) || isMealieRecipe(item));
    if (!firstRecipe)
      throw new ImportError('data_file_unrecognized', `${file.name} is not a known JSON export`);
    this.addUsage('recipeCount', items.length);
    const isPaprika = isPaprikaRecipe(firstRecipe);
    this.source ??= isPaprika ? 'paprika' : 'mealie';
    await visitInBatches(items, scaleProgress(reportProgress, 1, 1), (item) => {
      const recipe = isPaprika ? parsePaprikaRecipe(item) : parseMealieRecipe(item);
      if (recipe?.title) this.recipes.push(recipe);
      else
        this.skippedItems.push({
          reason: recipe ? 'missingValue' : 'invalidRecord',
          text: file.name,
        });
    });
  }

  private async readArchive(
    file: NamedFile,
    depth: number,
    reportProgress: ProgressReporter,
  ): Promise<void> {
    enforceImportLimit('archiveDepth', depth);
    const allMembers = listArchiveMembers(file);
    this.addUsage('memberCount', allMembers.length);
    if (allMembers.some(({ name }) => WORKBOOK_MEMBER.test(name)))
      throw new ImportError('data_file_workbook', `${file.name} is a spreadsheet workbook`);
    const membersByName = new Map(allMembers.map((member) => [member.name, member]));
    const members = allMembers.filter(
      ({ name, method }) =>
        method === 'gzip' || (DATA_MEMBER.test(name) && !IGNORED_MEMBER.test(name)),
    );
    this.reserveExtraction(members);
    for (const member of allMembers) {
      const mediaId = parsePhotoPath(member.name);
      if (!mediaId) continue;
      this.reserveExtraction([member]);
      this.photos.set(mediaId, member);
    }
    for (const [index, member] of members.entries()) {
      const reportMember = scaleProgress(
        reportProgress,
        index / members.length,
        (index + 1) / members.length,
      );
      const recipeIndex = this.recipes.length;
      try {
        const memberFile = await extractMember(
          member,
          scaleProgress(reportMember, 0, EXTRACTION_FRACTION),
        );
        await this.readFile(memberFile, depth, scaleProgress(reportMember, EXTRACTION_FRACTION, 1));
        const directory = member.name.slice(0, member.name.lastIndexOf('/') + 1);
        const [photo] = MEALIE_PHOTO_PATHS.flatMap(
          (path) => membersByName.get(directory + path) ?? [],
        );
        const recipe = this.recipes[recipeIndex];
        if (photo && recipe)
          recipe.imageUrl ??= await this.readPhoto(photo, scaleProgress(reportMember, 1, 1));
      } catch (error) {
        this.skipMember(member.name, error);
      }
    }
  }

  private readPhoto(member: ArchiveMember, reportProgress: ProgressReporter): Promise<string> {
    this.reserveExtraction([member]);
    return extractImageUrl(member, reportProgress);
  }

  /** One unreadable member does not fail its archive, but an exceeded limit does. */
  private skipMember(name: string, error: unknown): void {
    if (!(error instanceof ImportError) || error.code === 'data_file_too_large') throw error;
    const isUnknown = UNKNOWN_CONTENT_CODES.includes(error.code);
    if (!isUnknown) this.memberErrors.push(error);
    this.skippedItems.push({ reason: isUnknown ? 'unknownFile' : 'unreadableFile', text: name });
  }
}
