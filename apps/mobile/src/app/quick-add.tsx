import { buildRecord } from '@tarelka/core/platform/common/collections';
import { LANGUAGES } from '@tarelka/core/platform/common/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuickEntryEditor, type QuickEntry } from '../components/diary/entries/QuickEntryEditor';
import { useSectionParameters } from '../hooks/diary/entries/useSectionParameters';
import { logEntries } from '../stores/diary/entries/diaryStore';

export default function QuickAddRoute(): ReactElement {
  const { t } = useTranslation(['addFood', 'common']);

  function logQuickEntry({ name, nutrients, ...section }: QuickEntry): Promise<string[]> {
    return logEntries([
      {
        ...section,
        name: buildRecord(LANGUAGES, (lng) => name || t('quickAdd.entryName', { lng })),
        foodId: null,
        content: { portion: null, nutrients },
        inputMethod: 'quickAdd',
        isEstimate: false,
        photoMediaId: null,
      },
    ]);
  }

  return (
    <QuickEntryEditor
      title={t('quickAdd.title')}
      initialValues={useSectionParameters()}
      submitLabel={t('common:actions.add')}
      onSubmit={logQuickEntry}
    />
  );
}
