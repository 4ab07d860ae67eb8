import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryEditor } from '../../components/diary/entries/EntryEditor';
import { QueryScreen } from '../../components/ui/QueryView';
import { useFirstResult } from '../../hooks/platform/common/useFirstResult';
import { useDiaryEntry } from '../../stores/diary/entries/diaryStore';

export default function EntryRoute(): ReactElement {
  const { t } = useTranslation('diary');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('entry.title')} query={useFirstResult(useDiaryEntry(id))}>
      {(entry) => <EntryEditor entry={entry} />}
    </QueryScreen>
  );
}
