import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import type { Href } from 'expo-router';
import type { LabelParameters } from '../../../stores/diary/scanning/labelStore';

/** The route of the form that saves a custom food and logs it in the section. */
export function getLabelEntryRoute(
  { date, meal }: DiarySection,
  parameters: LabelParameters,
): Href {
  return { pathname: '/custom-food', params: { ...parameters, date, meal } };
}
