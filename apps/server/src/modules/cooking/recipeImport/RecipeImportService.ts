import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import type { Attachment } from '@tarelka/core/account/ai/aiService';
import {
  MAX_IMPORT_TEXT_LENGTH,
  type ImportRequest,
  type ImportResult,
} from '@tarelka/core/cooking/recipeImport/endpoints';
import {
  hasRecipeContent,
  isCompleteRecipe,
  mergeRecipes,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { createImportDraft, sanitizeText } from '@tarelka/core/cooking/recipeImport/importDraft';
import { findUrl } from '@tarelka/core/cooking/recipeImport/links';
import {
  convertModelRecipe,
  readRecipeTextTask,
  readRecipeVideoTask,
} from '@tarelka/core/cooking/recipeImport/modelTasks';
import { sourceUrlSchema, type RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { MINUTE_MS, SECOND_MS } from '@tarelka/core/platform/common/clock';
import type { Language } from '@tarelka/core/platform/common/language';
import type { ServerContext } from '../../../serverModule';
import type { FallbackModel } from '../../account/ai/fallbackModel';
import { reencodeImage } from '../../platform/media/contentValidation';
import { getOwnMedia, readMediaBytes, saveImage } from '../../platform/media/service';
import type { MediaRow } from '../../platform/media/tables';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { WorkerProcess, type WorkerLimits } from '../../platform/workers/WorkerProcess';
import { extractAudioTrack } from './audioTrack';
import { extractFromLink, ignoreApiError } from './extractFromLink';
import type { Extraction } from './extraction';

import { createImportError } from './importErrors';
import type { FetchedLink } from './linkFetcher';
import type { ImportTasks } from './recipeImport.worker';
import { parseWebUrl } from './webUrl';

const PHOTO_TIMEOUT_MS = 5 * SECOND_MS;
const TEXT_WORKER_LIMITS: WorkerLimits = {
  maxTaskCount: 64,
  timeoutMs: 20 * SECOND_MS,
  maxResidentMebibytes: 350,
  idleTimeoutMs: 15 * SECOND_MS,
};
export const DOCUMENT_WORKER_LIMITS: WorkerLimits = {
  maxTaskCount: 10,
  timeoutMs: 1.5 * MINUTE_MS,
  maxResidentMebibytes: 900,
  idleTimeoutMs: 0,
};

interface ImportCall {
  input: ImportRequest;
  user: SessionUser;
  model: FallbackModel;
}

function createJpegAttachment(bytes: Uint8Array): Attachment {
  return { mimeType: 'image/jpeg', bytes };
}

/** Hands an incomplete or poorly recognized result to the model, and keeps it if that fails. */
async function refineExtractionWithModel(
  extraction: Extraction,
  model: FallbackModel,
): Promise<Extraction> {
  const { recipe, sourceText: text, lowConfidenceImages = [] } = extraction;
  const images = lowConfidenceImages.map(createJpegAttachment);
  if (images.length === 0 && (isCompleteRecipe(recipe) || !text)) return extraction;
  const reply = await model.runOptionalTask(readRecipeTextTask, { text, images });
  const modelRecipe = reply && convertModelRecipe(reply);
  if (!modelRecipe || !hasRecipeContent(modelRecipe)) return extraction;
  return { ...extraction, recipe: mergeRecipes(modelRecipe, recipe), method: 'model' };
}

function createResult(extraction: Extraction, values: Partial<RecipeContent> = {}): ImportResult {
  if (!hasRecipeContent(extraction.recipe)) {
    throw createImportError('recipe_not_found', 'source has neither ingredients nor steps');
  }
  const { recipe, warnings } = createImportDraft(extraction, loadCatalog());
  return {
    recipe: { ...recipe, ...values },
    method: extraction.method,
    doubtfulAmounts: extraction.method === 'ocr' ? extraction.doubtfulAmounts : undefined,
    sourceText: sanitizeText(extraction.sourceText, MAX_IMPORT_TEXT_LENGTH),
    warnings,
  };
}

/** PDFs and photos have their own process, so that links and texts never wait for OCR. */
export class RecipeImportService {
  private readonly textWorker: WorkerProcess<ImportTasks>;
  private readonly documentWorker: WorkerProcess<ImportTasks>;

  constructor(private readonly context: ServerContext) {
    this.textWorker = new WorkerProcess(context.importWorkerPath, TEXT_WORKER_LIMITS, 'import');
    this.documentWorker = new WorkerProcess(
      context.importWorkerPath,
      DOCUMENT_WORKER_LIMITS,
      'import',
    );
  }

  async importRecipe(call: ImportCall): Promise<ImportResult> {
    const { url, mediaId, text = '' } = call.input;
    if (url) return this.importLink(url, call);
    if (mediaId) return this.importMedia(await getOwnMedia(this.context, call.user, mediaId), call);
    return createResult(
      await refineExtractionWithModel(
        await this.textWorker.runTask('extractFromText', text, call.user.id),
        call.model,
      ),
    );
  }

  stopWorkers(): void {
    this.textWorker.stopProcess();
    this.documentWorker.stopProcess();
  }

  private async importLink(
    text: string,
    { input, user, model }: ImportCall,
  ): Promise<ImportResult> {
    const url = parseWebUrl(findUrl(text) ?? '')?.href;
    if (!url) throw createImportError('link_invalid', 'url is not an HTTP or HTTPS URL');
    const linkExtraction = await extractFromLink(url, this.context.fetchLink, (response) =>
      this.extractFromContent(response, user.id, input.language),
    );
    const extraction = await refineExtractionWithModel(linkExtraction, model);
    const sourceUrl = sourceUrlSchema.safeParse(extraction.sourceUrl ?? url).data ?? null;
    const result = createResult(extraction, { sourceUrl });
    const { imageUrl } = extraction.recipe;
    const photoMediaId = imageUrl && (await this.savePhoto(imageUrl, user).catch(ignoreApiError));
    return photoMediaId
      ? { ...result, recipe: { ...result.recipe, photoMediaIds: [photoMediaId] } }
      : result;
  }

  private async extractFromContent(
    response: FetchedLink,
    userId: string,
    language?: Language,
  ): Promise<Extraction> {
    const { bytes, contentType } = response;
    if (Buffer.from(bytes.subarray(0, 5)).toString() === '%PDF-') {
      return this.extractFromDocument('pdf', bytes, userId, language);
    }
    if (!contentType.startsWith('image/'))
      return this.textWorker.runTask('extractFromResponse', response, userId);
    const image = (await reencodeImage(bytes, userId)).openContent() as Uint8Array;
    return this.extractFromDocument('image', image, userId, language);
  }

  /** Rendering and OCR are separate tasks, so that their memory use does not add up. */
  private async extractFromDocument(
    kind: 'pdf' | 'image',
    bytes: Uint8Array,
    userId: string,
    language: Language = 'en',
  ): Promise<Extraction> {
    const content =
      kind === 'pdf'
        ? await this.documentWorker.runTask('extractFromPdf', bytes, userId)
        : { pageImages: [bytes], pageCount: 1 };
    return 'pageImages' in content
      ? this.documentWorker.runTask('extractFromImages', { ...content, language }, userId)
      : content;
  }

  private async savePhoto(url: string, user: SessionUser): Promise<string> {
    const { bytes } = await this.context.fetchLink(url, AbortSignal.timeout(PHOTO_TIMEOUT_MS));
    return saveImage(this.context, user.id, bytes);
  }

  private async importMedia(media: MediaRow, call: ImportCall): Promise<ImportResult> {
    if (media.kind === 'video') return this.importVideo(media, call);
    const bytes = await readMediaBytes(this.context, media);
    const extraction = await this.extractFromDocument(
      media.kind,
      bytes,
      call.user.id,
      call.input.language,
    );
    return createResult(await refineExtractionWithModel(extraction, call.model));
  }

  private async importVideo(
    video: MediaRow,
    { input, user, model }: ImportCall,
  ): Promise<ImportResult> {
    const { frameMediaIds = [] } = input;
    const frames = await Promise.all(frameMediaIds.map((id) => this.readFrame(id, user)));
    const audio = await extractAudioTrack(this.context, video).catch((error: unknown) => {
      throw new ApiError(415, 'media_unsupported', `audio track is unreadable: ${String(error)}`);
    });
    if (frames.length === 0 && !audio) {
      throw createImportError('recipe_not_found', 'video has no audio track and no frameMediaIds');
    }
    const recipe = convertModelRecipe(await model.runTask(readRecipeVideoTask, { frames, audio }));
    return createResult(
      { recipe, method: 'model', sourceText: '' },
      // The finished dish is usually shown last.
      { videoMediaId: video.id, photoMediaIds: frameMediaIds.slice(-1) },
    );
  }

  private async readFrame(id: string, user: SessionUser): Promise<Attachment> {
    const frame = await getOwnMedia(this.context, user, id);
    if (frame.kind !== 'image') {
      throw new ApiError(400, 'invalid_request', `frameMediaIds: media ${id} is not an image`);
    }
    return createJpegAttachment(await readMediaBytes(this.context, frame));
  }
}
