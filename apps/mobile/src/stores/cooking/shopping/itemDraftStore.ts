import { parseTypedItems } from '@tarelka/core/cooking/shopping/typedItems';
import { create } from 'zustand';
import { i18n } from '../../../i18n';
import { getCatalog } from '../../food/catalog/catalogStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession, observeSessions } from '../../platform/sessions/sessionStore';

/** The text of the list's input field; it survives a switch to another view of the Plan tab. */
export const useItemDraftStore = create(() => ({ text: '' }));

observeSessions(() => () => useItemDraftStore.setState({ text: '' }));

/** Adds the typed items. The text stays in the field if they cannot be saved. */
export async function submitItemDraft(): Promise<void> {
  const { records } = getSession();
  const { text } = useItemDraftStore.getState();
  const sources = parseTypedItems(text, await getCatalog()).map((content) => ({ content }));
  const ids = await records.runWrite((writer) => writer.saveRecords('shoppingSources', sources));
  useItemDraftStore.setState((draft) => ({ text: draft.text.replace(text, '') }));
  if (ids.length === 0) return;
  showToast({
    message:
      ids.length === 1
        ? i18n.t('shopping:addedItem', { name: text.trim() })
        : i18n.t('shopping:addedItems', { count: ids.length }),
    onUndo: () => records.runWrite((writer) => writer.deleteRecords('shoppingSources', ids)),
  });
}
