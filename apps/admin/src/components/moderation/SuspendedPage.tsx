import {
  listSuspendedEndpoint,
  reinstateUserEndpoint,
} from '@tarelka/core/community/moderation/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { callEndpoint } from '../../api/client';
import { useFormatters } from '../../i18n/useFormatters';
import { DialogButton } from '../ui/DialogButton';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { PageHeading } from '../ui/PageHeading';

export function SuspendedPage(): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  return (
    <>
      <PageHeading title={t('pages.suspended')} />
      <PagedList
        cacheKey="suspended"
        fetchPage={(query) => callEndpoint(listSuspendedEndpoint, { query })}
        emptyState={
          <EmptyState title={t('suspended.emptyTitle')} message={t('suspended.emptyMessage')} />
        }
      >
        {(member) => (
          <article key={member.id} className="card">
            <div className="row">
              <h2 className="flexible">{formatName(member)}</h2>
              <DialogButton
                label={t('suspended.reinstate')}
                onSubmit={() => callEndpoint(reinstateUserEndpoint, { params: member })}
              >
                <p className="secondary">{t('suspended.effect', { name: formatName(member) })}</p>
              </DialogButton>
            </div>
          </article>
        )}
      </PagedList>
    </>
  );
}
