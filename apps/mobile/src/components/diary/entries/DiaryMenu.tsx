import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteEntries } from '../../../stores/diary/entries/diaryStore';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { CopySourceSheet } from './CopySourceSheet';
import { DestinationSheet } from './DestinationSheet';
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
  const [sheet, setSheet] = useState<'saveMeal' | 'copyFrom' | 'copyTo' | null>(null);

  if (sheet === 'saveMeal') return <NewSavedMealSheet entries={entries} onClose={onClose} />;
  if (sheet === 'copyFrom')
    return <CopySourceSheet destination={{ date, meal }} onClose={onClose} />;
  if (sheet === 'copyTo')
    return (
      <DestinationSheet
        operation="copy"
        sourceDate={date}
        entries={entries}
        onDone={onClose}
        onClose={onClose}
      />
    );

  const openRoute = (pathname: string) => () => router.push({ pathname, params: { date, meal } });
  const mealItems: MenuItem[] = [
    {
      title: t('savedMeal.create'),
      icon: 'bookmark-outline',
      keepsMenuOpen: true,
      onPress: () => setSheet('saveMeal'),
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
      onPress: () => setSheet('copyTo'),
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
      onPress: () => setSheet('copyFrom'),
    },
    ...(entries.length > 0 ? entryItems : []),
  ];
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
