import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { EstimateRequest } from '../../../hooks/diary/capture/useEstimateRequest';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { translateErrorCode } from '../../../i18n/translateError';
import { AiConsentRow } from '../../account/ai/AiConsentRow';
import { AiQuotaCounter } from '../../account/ai/AiQuotaCounter';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { Notice } from '../../ui/Notice';

interface EstimateFooterProps {
  request: EstimateRequest;
  isDisabled?: boolean;
  onSubmit: () => void;
}

export function EstimateFooter({
  request,
  isDisabled,
  onSubmit,
}: EstimateFooterProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const { isPending, cancelRequest } = request;
  return (
    <>
      {isPending ? (
        <Button variant="text" label={t('common:actions.cancel')} onPress={cancelRequest} />
      ) : (
        <AiQuotaCounter />
      )}
      <Button
        icon="sparkles"
        label={t(isPending ? 'estimating' : 'estimate')}
        isBusy={isPending}
        isDisabled={isDisabled}
        onPress={onSubmit}
      />
    </>
  );
}

/** Reports a request that runs while the review list is already usable. */
export function RequestStatus({
  request,
  label,
}: {
  request: EstimateRequest;
  label: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (request.errorCode)
    return <Notice tone="warning" message={translateErrorCode(request.errorCode)} />;
  if (!request.isPending) return null;
  return (
    <Row testID="request-status">
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <AppText aria-live="polite" variant="small" color="secondary" isFlexible>
        {label}
      </AppText>
      <Button variant="text" label={t('actions.cancel')} onPress={request.cancelRequest} />
    </Row>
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
