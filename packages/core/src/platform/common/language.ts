import { z } from 'zod';
import { createTextSchema } from './text';

export const LANGUAGES = ['en', 'ru'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const MAX_NAME_LENGTH = 200;
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const localizedNameSchema = z.object({ en: nameSchema, ru: nameSchema });
export type LocalizedText = Record<Language, string>;

/** Wraps text that has no translation, such as a name that the user typed. */
export function createUntranslatedText(text: string): LocalizedText {
  return { en: text, ru: text };
}
