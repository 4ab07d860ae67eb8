import { extractGiftCode } from '@tarelka/core/account/gifts/gift';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

/** For a link that cannot open the app, such as one received on another device. */
export function GiftCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['gifts', 'common']);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const code = extractGiftCode(text);

  function openGift(): void {
    setIsSubmitted(true);
    if (!code) return;
    onClose();
    router.push(`/link/gift/${code}`);
  }

  return (
    <Sheet title={t('code.title')} onClose={onClose}>
      <TextField
        label={t('code.label')}
        value={text}
        error={isSubmitted && !code ? t('code.invalid') : null}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setText}
        onSubmitEditing={openGift}
      />
      <Button label={t('common:actions.continue')} onPress={openGift} />
    </Sheet>
  );
}
