import { GLASS_ML } from '@tarelka/core/diary/entries/water';
import { MILLILITERS_PER_FLUID_OUNCE } from '@tarelka/core/food/nutrition/conversions';
import type { Language } from '@tarelka/core/platform/common/language';
import { getLocales } from 'expo-localization';
import { i18n } from '../i18n';
import { formattersByLanguage } from '../i18n/formatters';
import { usePreferencesStore } from '../stores/platform/common/preferencesStore';
import type { DayTotals } from './widgetData';

export interface WidgetContent {
  /** Progress toward the target, 0-1. */
  fraction: number;
  value: string;
  caption: string;
  /** The remaining calories, or the label of the water button. */
  footer: string;
  accessibilityLabel: string;
}

/** A headless task starts without the app's startup, so it loads the preference itself. */
export async function readWidgetLanguage(): Promise<Language> {
  if (!usePreferencesStore.persist.hasHydrated()) await usePreferencesStore.persist.rehydrate();
  return (
    usePreferencesStore.getState().language ?? (getLocales()[0].languageCode === 'ru' ? 'ru' : 'en')
  );
}

export function getSignedOutMessage(language: Language): string {
  return i18n.t('widgets:signedOut', { lng: language });
}

function computeFraction(value: number, target: number): number {
  return target > 0 ? Math.min(1, value / target) : 0;
}

export function buildCalorieContent(
  { eatenKcal, targetKcal }: DayTotals,
  language: Language,
): WidgetContent {
  const t = i18n.getFixedT(language, ['widgets', 'common']);
  const { formatNumber, formatKcal } = formattersByLanguage[language];
  return {
    fraction: computeFraction(eatenKcal, targetKcal),
    value: formatNumber(eatenKcal),
    caption: t('common:units.kcal'),
    footer: t(eatenKcal > targetKcal ? 'over' : 'left', {
      amount: formatNumber(Math.abs(targetKcal - eatenKcal)),
    }),
    accessibilityLabel: t('eaten', {
      value: formatNumber(eatenKcal),
      target: formatKcal(targetKcal),
    }),
  };
}

export function buildWaterContent(
  { waterMl, targetWaterMl, unitSystem }: DayTotals,
  language: Language,
): WidgetContent {
  const t = i18n.getFixedT(language, ['widgets', 'common']);
  const { formatNumber } = formattersByLanguage[language];
  const formatVolume = (ml: number): string =>
    unitSystem === 'metric'
      ? `${formatNumber(ml)} ${t('common:units.ml')}`
      : `${formatNumber(ml / MILLILITERS_PER_FLUID_OUNCE)} ${t('common:units.flOz')}`;
  const amounts = { value: formatVolume(waterMl), target: formatVolume(targetWaterMl) };
  return {
    fraction: computeFraction(waterMl, targetWaterMl),
    value: amounts.value,
    caption: t('ofTarget', amounts),
    footer: `+${formatVolume(GLASS_ML[unitSystem])}`,
    accessibilityLabel: t('addGlass', amounts),
  };
}
