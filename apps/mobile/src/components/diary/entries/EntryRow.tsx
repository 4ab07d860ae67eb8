import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { MediaImage } from '../../platform/media/MediaImage';
import { ListRow } from '../../ui/List';

export function EntryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const { language, formatAmount, formatKcal } = useFormatters();
  const { portion, nutrients } = entry.content;
  return (
    <ListRow
      testID="diary-entry"
      leading={
        entry.photoMediaId && <MediaImage mediaId={entry.photoMediaId} style={styles.photo} />
      }
      title={entry.name[language]}
      subtitle={[portion && formatAmount(portion.amount), entry.isEstimate && t('estimate')]
        .filter(Boolean)
        .join(' · ')}
      value={formatKcal(nutrients.kcal)}
      trailing={null}
      onPress={() => router.push(`/entry/${entry.id}`)}
    />
  );
}

const styles = StyleSheet.create({ photo: { width: 40, height: 40, borderRadius: radii.control } });
