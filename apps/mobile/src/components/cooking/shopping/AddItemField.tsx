import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import {
  submitItemDraft,
  useItemDraftStore,
} from '../../../stores/cooking/shopping/itemDraftStore';
import { IconButton } from '../../ui/Button';
import { TextField } from '../../ui/TextField';

export function AddItemField(): ReactElement {
  const { t } = useTranslation('shopping');
  const { text } = useItemDraftStore();
  const submission = useAction(submitItemDraft);
  return (
    <TextField
      isLabelHidden
      label={t('add.field')}
      placeholder={t('add.placeholder')}
      value={text}
      onChangeText={(newText) => useItemDraftStore.setState({ text: newText })}
      enterKeyHint="done"
      submitBehavior="submit"
      onSubmitEditing={() => submission.run()}
      trailing={
        <IconButton
          icon="add-circle"
          label={t('add.confirm')}
          isDisabled={text.trim() === ''}
          onPress={submission.run}
        />
      }
    />
  );
}
