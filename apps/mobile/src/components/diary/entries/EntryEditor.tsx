import type { DiaryEntry, DiaryEntryValues } from '@tarelka/core/diary/entries/entry';
import { getEntryTime } from '@tarelka/core/diary/entries/entryTime';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useDayStartHour } from '../../../stores/platform/common/clockStore';
import { deleteRecordsWithUndo, saveRecordEdit } from '../../../stores/platform/sync/recordActions';
import { PortionEntryEditor } from './PortionEntryEditor';
import { QuickEntryEditor } from './QuickEntryEditor';

export function EntryEditor({ entry: storedEntry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation(['diary', 'common']);
  // A derived time is part of the original, so that it is saved only when edited.
  const entry = { ...storedEntry, time: getEntryTime(storedEntry, useDayStartHour()) };
  const currentName = entry.name[useFormatters().language];
  const { portion, nutrients } = entry.content;
  const saveEntry = (values: Partial<DiaryEntryValues>): Promise<void> =>
    saveRecordEdit('diaryEntries', entry, values);
  const deleteEntry = (): Promise<void> =>
    deleteRecordsWithUndo('diaryEntries', [entry.id], t('deleted', { name: currentName }));

  if (portion)
    return (
      <PortionEntryEditor
        entry={entry}
        initialPortion={portion}
        onSubmit={saveEntry}
        onDelete={deleteEntry}
      />
    );
  return (
    <QuickEntryEditor
      title={t('entry.title')}
      initialValues={{
        date: entry.date,
        meal: entry.meal,
        time: entry.time,
        name: currentName,
        nutrients,
      }}
      submitLabel={t('common:actions.save')}
      onSubmit={({ name, nutrients: editedNutrients, ...section }) =>
        saveEntry({
          ...section,
          name: name && name !== currentName ? createUntranslatedText(name) : entry.name,
          content: { portion: null, nutrients: editedNutrients },
        })
      }
      onDelete={deleteEntry}
    />
  );
}
