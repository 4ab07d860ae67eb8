import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { Href } from 'expo-router';

/** The route of the form that saves a custom food under `barcode` and logs it in the section. */
export function getLabelEntryRoute(barcode: string, { date, meal }: DiarySection): Href {
  return { pathname: '/custom-food', params: { barcode, date, meal } };
}
