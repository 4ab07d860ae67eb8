import type { QuestionName } from '@tarelka/core/health/findings/findings';
import type { Appearance } from '../metrics/healthAppearance';

export const QUESTION_APPEARANCES: Record<QuestionName, Appearance> = {
  lateMeal: { icon: 'restaurant-outline', color: 'fiber' },
  alcohol: { icon: 'wine-outline', color: 'sugar' },
  caffeine: { icon: 'cafe-outline', color: 'fat' },
  shortSleep: { icon: 'moon-outline', color: 'water' },
  weekend: { icon: 'calendar-outline', color: 'carbs' },
};
