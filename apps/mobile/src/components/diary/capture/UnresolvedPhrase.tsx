import type { ReviewRow, UnresolvedRow } from '@tarelka/core/diary/capture/reviewRows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSectionFormatter } from '../../../hooks/diary/entries/useSectionFormatter';
import { AppText } from '../../ui/AppText';
import { ListRow } from '../../ui/List';

export function UnresolvedPhrase({
  row,
  onPress,
}: {
  row: UnresolvedRow;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('capture');
  const formatSection = useSectionFormatter();
  return (
    <ListRow
      testID="unrecognized-phrase"
      icon="help"
      iconColor="warning"
      title={t('review.quote', { text: row.text })}
      subtitle={
        row.copiedSection
          ? t('review.nothingToCopy', { section: formatSection(row.copiedSection) })
          : t('review.unrecognized')
      }
      onPress={onPress}
    />
  );
}

/** Stands beside the log button, because the unresolved rows may be scrolled out of view. */
export function UnresolvedCount({ rows }: { rows: readonly ReviewRow[] }): ReactElement | null {
  const { t } = useTranslation('capture');
  const count = rows.filter(({ kind }) => kind === 'unresolved').length;
  if (count === 0) return null;
  return (
    <AppText variant="small" color="warning" align="center">
      {t('review.unresolvedCount', { count })}
    </AppText>
  );
}
