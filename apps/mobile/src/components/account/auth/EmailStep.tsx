import { emailSchema } from '@tarelka/core/account/auth/endpoints';
import {
  buildLegalPath,
  LEGAL_DOCUMENT_NAMES,
  type LegalDocumentName,
} from '@tarelka/core/account/legal/legalDocument';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useAction } from '../../../hooks/platform/common/useAction';
import { getLanguage } from '../../../i18n';
import { translateError } from '../../../i18n/translateError';
import { requestSignInCode } from '../../../stores/account/auth/signInActions';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Logo } from '../../ui/Logo';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { LegalLinks } from '../legal/LegalLinks';
import { LegalScreen } from '../legal/LegalScreen';
import { LanguageControl } from '../profile/LanguageControl';

interface EmailStepProps {
  email: string;
  isSessionExpired: boolean;
  onChangeEmail: (email: string) => void;
  onCodeSent: () => void;
  onRateLimited: () => void;
}

export function EmailStep({
  email,
  isSessionExpired,
  onChangeEmail,
  onCodeSent,
  onRateLimited,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [error, setError] = useState<string | null>(null);
  const [documentName, setDocumentName] = useState<LegalDocumentName>();
  const pathname = usePathname();
  // Health Connect links to the privacy policy whether or not anyone is signed in.
  useEffect(
    () => setDocumentName(LEGAL_DOCUMENT_NAMES.find((name) => buildLegalPath(name) === pathname)),
    [pathname],
  );
  const sendCode = useAction(
    async () => {
      if (!emailSchema.safeParse(email).success) return setError(t('invalidEmail'));
      setError(null);
      await requestSignInCode(email, getLanguage());
      onCodeSent();
    },
    (cause) =>
      getErrorCode(cause) === 'rate_limited' ? onRateLimited() : setError(translateError(cause)),
  );

  if (documentName)
    return <LegalScreen name={documentName} onBack={() => setDocumentName(undefined)} />;
  return (
    <Screen
      footer={<Button label={t('sendCode')} isBusy={sendCode.isPending} onPress={sendCode.run} />}
    >
      <Column style={styles.language}>
        <LanguageControl />
      </Column>
      <Column gap="md" align="center" justify="center" style={styles.introduction}>
        <Logo size={104} />
        <AppText role="heading" variant="metric">
          {t('common:appName')}
        </AppText>
        <AppText variant="bodyLarge" color="secondary" align="center">
          {t('tagline')}
        </AppText>
      </Column>
      {isSessionExpired && <Notice message={t('sessionExpired')} />}
      <TextField
        label={t('email')}
        hint={t('emailHint')}
        value={email}
        error={error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onChangeEmail}
        onSubmitEditing={() => sendCode.run()}
      />
      <LegalLinks onOpen={setDocumentName} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', width: 180, marginTop: spacing.md },
  introduction: { flexGrow: 1, paddingVertical: spacing.xl },
});
