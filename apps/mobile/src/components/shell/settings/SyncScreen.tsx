import { localizedNameSchema } from '@tarelka/core/platform/common/language';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../hooks/platform/common/useAction';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useSyncStatus } from '../../../hooks/shell/settings/useSyncStatus';
import { translateErrorCode } from '../../../i18n/translateError';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import {
  discardRejectedRecord,
  retryRejectedRecord,
  syncNow,
  useRejectedRecords,
  useSyncStore,
  type RejectedRecord,
} from '../../../stores/platform/sync/syncStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';

const VISIBLE_RECORD_COUNT = 30;

function RejectedRecordCard({ record }: { record: RejectedRecord }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { language } = useFormatters();
  const name = record.values.name ?? record.values.title;

  async function discardRecord(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await discardRejectedRecord(record);
  }

  return (
    <Card>
      <AppText variant="subtitle">
        {typeof name === 'string'
          ? name
          : (localizedNameSchema.safeParse(name).data?.[language] ?? t('sync.unnamedRecord'))}
      </AppText>
      <AppText color="secondary">
        {translateErrorCode(record.rejectionCode ?? 'unexpected')}
      </AppText>
      <Row>
        <Button
          variant="secondary"
          isFlexible
          label={t('common:actions.retry')}
          onPress={() => retryRejectedRecord(record)}
        />
        <Button
          variant="destructive"
          isFlexible
          label={t('common:discard.confirm')}
          onPress={discardRecord}
        />
      </Row>
    </Card>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTime } = useFormatters();
  const { icon, color, label } = useSyncStatus();
  const lastSyncTimeMs = useSyncStore((state) => state.lastSyncTimeMs);
  const sync = useAction(syncNow);
  return (
    <Screen
      title={t('sync.title')}
      footer={<Button label={t('sync.syncNow')} isBusy={sync.isPending} onPress={sync.run} />}
    >
      <ListGroup>
        <ListRow
          icon={icon}
          iconColor={color}
          title={label}
          subtitle={
            lastSyncTimeMs
              ? t('sync.lastSync', { time: formatTime(lastSyncTimeMs, 'lll') })
              : undefined
          }
        />
      </ListGroup>
      <AppText color="secondary">{t('sync.explanation')}</AppText>
      <QueryView query={useRejectedRecords()} skeletonHeights={[72]}>
        {(records) =>
          records
            .slice(0, VISIBLE_RECORD_COUNT)
            .map((record) => <RejectedRecordCard key={record.id} record={record} />)
        }
      </QueryView>
    </Screen>
  );
}
