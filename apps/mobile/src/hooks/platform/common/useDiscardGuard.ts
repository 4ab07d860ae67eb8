import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';

/**
 * Asks before a screen with unsaved input closes, by any gesture or button. Call the returned
 * function after a successful save, before navigating away.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isReleased.current) return navigation.dispatch(data.action);
    void requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isReleased.current = true;
  };
}
