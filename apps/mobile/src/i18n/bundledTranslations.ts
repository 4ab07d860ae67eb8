import type { Resource } from 'i18next';
import { english } from './en';
import { russian } from './ru';

export const bundledTranslations: Resource = { en: english, ru: russian };
