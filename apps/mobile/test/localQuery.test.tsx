import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useFirstResult } from '../src/hooks/platform/common/useFirstResult';
import { useDiaryEntry } from '../src/stores/diary/entries/diaryStore';
import { restoreSession } from '../src/stores/platform/sessions/sessionActions';
import { saveRecordEdit } from '../src/stores/platform/sync/recordActions';
import { openOfflineAccount } from './openOfflineAccount';

async function openEditor(id) {
  const editor = renderHook(() => useFirstResult(useDiaryEntry(id)));
  await waitFor(
    () => expect(editor.result.current).toMatchObject({ data: { id }, isOutdated: false }),
    { timeout: 20_000 },
  );
  return editor;
}

test('an editor opened right after a save starts from the saved values', async () => {
  const { records } = await openOfflineAccount();
  const [id] = await records.runWrite((writer) =>
    writer.saveRecords('diaryEntries', [createSampleEntry()]),
  );
  await restoreSession();

  const firstEditor = await openEditor(id);
  await saveRecordEdit('diaryEntries', { id }, { meal: 'dinner' });
  firstEditor.unmount();
  expect((await openEditor(id)).result.current.data.meal).toBe('dinner');

  // The second editor stays mounted.
  await saveRecordEdit('diaryEntries', { id }, { meal: 'lunch' });
  expect((await openEditor(id)).result.current.data.meal).toBe('lunch');
});
