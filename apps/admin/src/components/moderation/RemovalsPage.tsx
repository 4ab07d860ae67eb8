import {
  listRemovalsEndpoint,
  undoRemovalEndpoint,
} from '@tarelka/core/community/moderation/endpoints';
import { REMOVAL_RETENTION_DAY_COUNT } from '@tarelka/core/community/moderation/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useFormatters } from '../../i18n/useFormatters';
import { DialogButton } from '../ui/DialogButton';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { PageHeading } from '../ui/PageHeading';
import { SnapshotView } from './SnapshotView';

export function RemovalsPage(): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatInstant } = useFormatters();
  return (
    <>
      <PageHeading title={t('pages.removals')} />
      <PagedList
        cacheKey="removals"
        fetchPage={(query) => callEndpoint(listRemovalsEndpoint, { query })}
        emptyState={
          <EmptyState
            title={t('removals.emptyTitle')}
            message={t('removals.emptyMessage', { days: REMOVAL_RETENTION_DAY_COUNT })}
          />
        }
      >
        {({ id, targetType, author, snapshot, reason, expiresAt }) => (
          <article key={id} className="card">
            <div className="row">
              <h2 className="flexible">{`${t(`targets.${targetType}`)} · ${formatName(author)}`}</h2>
              <span className="tag secondary">{t(`reports.reasons.${reason}`)}</span>
            </div>
            <SnapshotView snapshot={snapshot} />
            <div className="row">
              <p className="secondary small flexible">
                {t('removals.expiry', { time: formatInstant(expiresAt) })}
              </p>
              <DialogButton
                label={t('removals.undo')}
                onSubmit={() => callEndpoint(undoRemovalEndpoint, { params: { id } })}
              >
                <p className="secondary">{t('removals.effect')}</p>
              </DialogButton>
            </div>
          </article>
        )}
      </PagedList>
    </>
  );
}
