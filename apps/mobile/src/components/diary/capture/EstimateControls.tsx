import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MealCapture } from '../../../hooks/diary/capture/useMealCapture';
import { translateErrorCode } from '../../../i18n/translateError';
import { AiConsentRow } from '../../account/ai/AiConsentRow';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { Button } from '../../ui/Button';
import { ListGroup } from '../../ui/List';
import { Notice } from '../../ui/Notice';

export function EstimateFooter({
  capture,
  isDisabled,
}: {
  capture: MealCapture;
  isDisabled?: boolean;
}): ReactElement {
  const { t } = useTranslation('capture');
  const { run, isPending } = capture.submission;
  return (
    <>
      <AiQuotaCounter />
      <Button
        icon="sparkles"
        label={t(isPending ? 'estimating' : 'estimate')}
        isBusy={isPending}
        isDisabled={isDisabled}
        onPress={run}
      />
    </>
  );
}

export function EstimateError({ errorCode }: { errorCode: string | null }): ReactElement | null {
  const { t } = useTranslation('capture');
  if (errorCode === null) return null;
  if (errorCode !== 'ai_consent_required')
    return <Notice tone="error" message={translateErrorCode(errorCode)} />;
  return (
    <Notice message={t('photo.consentRequired')}>
      <ListGroup>
        <AiConsentRow />
      </ListGroup>
    </Notice>
  );
}
