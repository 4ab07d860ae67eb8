import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckIn } from '../../../../hooks/diary/progress/useCheckIn';
import { ListGroup, ListRow } from '../../../ui/List';

/** Renders nothing unless a check-in is due. */
export function CheckInBanner(): ReactElement | null {
  const { t } = useTranslation('progress');
  if (!useCheckIn().data?.isDue) return null;
  return (
    <ListGroup testID="check-in-banner">
      <ListRow
        icon="speedometer-outline"
        iconColor="success"
        title={t('checkIn.ready')}
        subtitle={t('checkIn.readySubtitle')}
        onPress={() => router.push('/progress/check-in')}
      />
    </ListGroup>
  );
}
