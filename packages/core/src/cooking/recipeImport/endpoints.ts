import { z } from 'zod';
import { defineEndpointTask } from '../../account/ai/aiService';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { recipeDraftSchema } from '../recipes/recipe';

const MAX_IMPORT_URL_LENGTH = 2000;
export const MAX_IMPORT_TEXT_LENGTH = 50_000;
export const MAX_DOUBTFUL_AMOUNT_COUNT = 20;
export const VIDEO_FRAME_COUNT = 6;

export const importTextSchema = createTextSchema(MAX_IMPORT_TEXT_LENGTH);

const importRequestSchema = z
  .object({
    url: createTextSchema(MAX_IMPORT_URL_LENGTH),
    text: importTextSchema,
    /** An uploaded photo, PDF or video. */
    mediaId: z.uuid(),
    /** Uploaded frames of the video `mediaId`, in playback order. */
    frameMediaIds: z.array(z.uuid()).max(VIDEO_FRAME_COUNT),
    /** The language that OCR tries first. */
    language: languageSchema,
  })
  .partial()
  .refine(
    ({ url, text, mediaId }) => [url, text, mediaId].filter(Boolean).length === 1,
    'exactly one of url, text and mediaId is required',
  );
export type ImportRequest = z.infer<typeof importRequestSchema>;

/** A line of a picture whose amount may be misread, with that part of the picture as a data URI. */
const doubtfulAmountSchema = z.object({
  line: z.string(),
  cropUri: z.string(),
  aspectRatio: z.number(),
});
export type DoubtfulAmount = z.infer<typeof doubtfulAmountSchema>;

const importResultSchema = z.object({
  recipe: recipeDraftSchema,
  /** What produced `recipe`. */
  method: z.enum(['page', 'caption', 'text', 'ocr', 'model']),
  /** The text that `recipe` was read from; empty for a video. */
  sourceText: z.string(),
  doubtfulAmounts: z.array(doubtfulAmountSchema).optional(),
  /** `truncated`: the source has more pages, ingredients or steps than were imported. */
  warnings: z.array(
    z.enum([
      'missingIngredients',
      'ingredientsFromSteps',
      'scaledAmounts',
      'missingSteps',
      'missingServings',
      'servingsRange',
      'truncated',
    ]),
  ),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const importRecipeTask = defineEndpointTask({
  name: 'import-recipe',
  summary: 'Read a recipe draft from a link, a text, or an uploaded photo, PDF or video',
  input: importRequestSchema,
  output: importResultSchema,
});
