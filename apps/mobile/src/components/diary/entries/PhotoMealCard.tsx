import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import { formatPhotoTitle } from '@tarelka/core/diary/entries/photoGroups';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import type { EntrySelection } from '../../../hooks/diary/entries/useEntrySelection';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { MediaImage } from '../../platform/media/MediaImage';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/Layout';
import { Touchable } from '../../ui/Touchable';
import { EntryRow } from './EntryRow';

interface PhotoMealCardProps {
  mediaId: string;
  entries: readonly DiaryEntry[];
  selection: EntrySelection;
}

/** The entries of one photo as a single row, which expands to the photo and each entry. */
export function PhotoMealCard({ mediaId, entries, selection }: PhotoMealCardProps): ReactElement {
  const { t } = useTranslation(['diary', 'capture']);
  const { colors } = useTheme();
  const { language, formatKcal } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const kcal = formatKcal(sumEntryKcal(entries));
  return (
    <View testID="photo-meal" style={[styles.card, { borderColor: colors.border }]}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        onLongPress={() => selection.selectEntries(entries)}
        style={styles.header}
      >
        <MediaImage mediaId={mediaId} style={styles.thumbnail} />
        <Column isFlexible>
          <AppText variant="label" numberOfLines={3}>
            {formatPhotoTitle(entries, language)}
          </AppText>
          <AppText variant="small" color="secondary" isNumeric>
            {t('photoSummary', { count: entries.length, kcal })}
          </AppText>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="tertiary" />
      </Touchable>
      {isExpanded && (
        <>
          <MediaImage mediaId={mediaId} label={t('capture:photo.label')} style={styles.photo} />
          {entries.map((entry) => (
            <EntryRow key={entry.id} entry={entry} selection={selection} />
          ))}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
  photo: { width: '100%', aspectRatio: 16 / 9 },
});
