import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../stores/platform/common/clockStore';
import { useFormatters } from '../../platform/common/useFormatters';

/** Returns a formatter of titles such as "Dinner · Yesterday". */
export function useSectionFormatter(): (section: DiarySection) => string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();
  return ({ date, meal }) => `${t(`meals.${meal}`)} · ${formatDay(date, today)}`;
}
