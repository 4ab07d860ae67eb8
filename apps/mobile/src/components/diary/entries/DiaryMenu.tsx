import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEntries } from '../../../stores/diary/entries/diaryStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { CopySheet, type CopyDirection } from './CopySheet';
import { NewSavedMealSheet } from './SavedMealSheet';

interface DiaryMenuProps {
  title: string;
  date: LocalDate;
  /** Without a meal the menu applies to the whole day. */
  meal?: Meal;
  entries: readonly DiaryEntry[];
  onSelect: () => void;
  onClose: () => void;
}

export function DiaryMenu({
  title,
  date,
  meal,
  entries,
  onSelect,
  onClose,
}: DiaryMenuProps): ReactElement {
  const { t } = useTranslation('diary');
  const today = useToday();
  const [copyDirection, setCopyDirection] = useState<CopyDirection | null>(null);
  const [isSavingMeal, setIsSavingMeal] = useState(false);

  if (isSavingMeal) return <NewSavedMealSheet entries={entries} onClose={onClose} />;
  if (copyDirection) {
    const destinationDate = date < today ? today : addDays(date, 1);
    return (
      <CopySheet
        direction={copyDirection}
        selection={{ date, meal }}
        initialDate={copyDirection === 'from' ? addDays(date, -1) : destinationDate}
        onClose={onClose}
      />
    );
  }

  const openRoute = (pathname: string) => () => router.push({ pathname, params: { date, meal } });
  const mealItems: MenuItem[] = [
    {
      title: t('savedMeal.create'),
      icon: 'bookmark-outline',
      keepsMenuOpen: true,
      onPress: () => setIsSavingMeal(true),
    },
    { title: t('menu.saveAsRecipe'), icon: 'book-outline', onPress: openRoute('/recipes/new') },
    {
      title: t('menu.shareCard'),
      icon: 'share-social-outline',
      onPress: openRoute('/community/new-post'),
    },
  ];
  const entryItems: MenuItem[] = [
    { title: t('selection.start'), icon: 'checkmark-circle-outline', onPress: onSelect },
    {
      title: t('copy.to'),
      icon: 'copy-outline',
      keepsMenuOpen: true,
      onPress: () => setCopyDirection('to'),
    },
    { title: t('menu.showPlate'), icon: 'pie-chart-outline', onPress: openRoute('/review') },
    ...(meal ? mealItems : []),
    {
      title: t('menu.clear'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteEntries(entries),
    },
  ];
  const items: MenuItem[] = [
    {
      title: t('copy.from'),
      icon: 'repeat-outline',
      keepsMenuOpen: true,
      onPress: () => setCopyDirection('from'),
    },
    ...(entries.length > 0 ? entryItems : []),
  ];
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
