import type { GapNutrient } from '@tarelka/core/diary/review/gaps';
import type { NutrientReport } from '@tarelka/core/diary/review/nutrientLimits';
import type { ColorName } from '../../../constants/theme';
import type { IconName } from '../../ui/Icon';

export const NUTRIENT_APPEARANCES: Record<GapNutrient, { icon: IconName; iconColor: ColorName }> = {
  kcal: { icon: 'flame-outline', iconColor: 'accent' },
  protein: { icon: 'fish-outline', iconColor: 'protein' },
  carbs: { icon: 'nutrition-outline', iconColor: 'carbs' },
  fat: { icon: 'water', iconColor: 'fat' },
  fiber: { icon: 'leaf-outline', iconColor: 'fiber' },
  water: { icon: 'water-outline', iconColor: 'water' },
  sugar: { icon: 'cube-outline', iconColor: 'sugar' },
};

export function getReportColor({ kind, difference, isExceeded }: NutrientReport): ColorName {
  if (isExceeded) return 'warning';
  return kind === 'minimum' && difference !== null && difference >= 0 ? 'success' : 'accent';
}
