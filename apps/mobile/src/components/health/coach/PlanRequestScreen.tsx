import { MAX_PREFERENCE_LENGTH } from '@tarelka/core/health/coach/endpoints';
import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../../hooks/platform/common/navigation';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useDiscardGuard } from '../../../hooks/platform/common/useDiscardGuard';
import { translateError } from '../../../i18n/translateError';
import { useAiStatus } from '../../../stores/account/ai/aiStatusStore';
import { requestAnotherPlan, type CoachPlan } from '../../../stores/health/coach/coachStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';

export function PlanRequestScreen({ plan }: { plan: CoachPlan }): ReactElement {
  const { t } = useTranslation('coach');
  const navigation = useNavigation();
  const [preference, setPreference] = useState('');
  const [error, setError] = useState<unknown>(null);
  const isModelConfigured = useAiStatus()?.isModelConfigured;
  const releaseGuard = useDiscardGuard(preference.trim() !== '');
  const planRequest = useAction(async () => {
    setError(null);
    if (!(await requestAnotherPlan(plan, preference))) return;
    showToast({ message: t('request.done') });
    releaseGuard();
    if (navigation.isFocused()) navigateBack();
  }, setError);

  return (
    <Screen
      title={t('request.title')}
      footer={
        <>
          <AiQuotaCounter />
          <Button
            icon="sparkles-outline"
            label={t('request.submit')}
            isBusy={planRequest.isPending}
            onPress={planRequest.run}
          />
        </>
      }
    >
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile name="sparkles-outline" />
          <AppText isFlexible>{t('request.explanation')}</AppText>
        </Row>
      </Card>
      {error !== null && <Notice tone="error" message={translateError(error)} />}
      {isModelConfigured && (
        <TextField
          multiline
          label={t('request.preference')}
          placeholder={t('request.example')}
          maxLength={MAX_PREFERENCE_LENGTH}
          value={preference}
          onChangeText={setPreference}
        />
      )}
      <AppText variant="small" color="tertiary">
        {t('request.privacy')}
      </AppText>
    </Screen>
  );
}
